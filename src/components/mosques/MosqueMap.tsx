import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import {useCore} from '../../contexts/CoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useZones} from '../../hooks/usePlace';
import type {Position} from '../../model/geo';
import {
  fitRadius,
  LABEL_SIZE,
  layOutMap,
  PIN_RADIUS,
} from '../../model/mapLayout';
import {RADII_M} from '../../model/mosqueSearch';
import {spacing, TOUCH_SIZE} from '../../utils/theme';
import {fonts} from '../../utils/typography';
import {AppText} from '../AppText';

const HEIGHT = 290;

interface Props {
  origin: Position;
  radiusM: number;
  mosques: Position[];
  /** The number on the first mosque's pin. */
  firstNumber?: number;
  onPick?(index: number): void;
}

/** The phone's base map, under our own rings, names and markers. */
export function MosqueMap({
  origin: {lat, lon},
  radiusM,
  mosques,
  firstNumber = 1,
  onPick,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {colors, width} = useTheme();
  const {MapView} = useCore().device.views;
  const {zones} = useZones();
  const viewport = useMemo(
    () => fitRadius({lat, lon}, radiusM, width, HEIGHT),
    [lat, lon, radiusM, width],
  );
  const {pins, dots, rings, labels} = useMemo(
    () =>
      layOutMap(
        viewport,
        mosques,
        zones.flatMap(zone => zone.towns ?? []),
        RADII_M.filter(ring => ring <= radiusM),
      ),
    [viewport, mosques, zones, radiusM],
  );
  const middle = {cx: width / 2, cy: HEIGHT / 2};

  return (
    <View
      accessible
      role="img"
      aria-label={t('mosques.map', {radius: radiusM / 1000})}
      style={[styles.map, {width, backgroundColor: colors.surface}]}>
      <View style={StyleSheet.absoluteFill}>
        <MapView viewport={viewport} />
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={HEIGHT}>
          <Circle
            {...middle}
            r={rings.at(-1)}
            fill={colors.ring}
            fillOpacity={0.07}
            stroke={colors.ring}
          />
          {rings.slice(0, -1).map(radius => (
            <Circle
              key={radius}
              {...middle}
              r={radius}
              fill="none"
              stroke={colors.ring}
              strokeDasharray="4 4"
            />
          ))}
          <Path
            d={dots
              .map(({x, y}) => `M${x.toFixed(1)} ${y.toFixed(1)}h.1`)
              .join('')}
            stroke={colors.ring}
            strokeOpacity={0.6}
            strokeWidth={5}
            strokeLinecap="round"
          />
          {labels.map(({text, x, y}) => (
            <G
              key={`${x},${y}`}
              fontFamily={fonts.medium}
              fontSize={LABEL_SIZE}
              textAnchor="middle">
              <Text
                x={x}
                y={y + 4}
                stroke={colors.surface}
                strokeWidth={3}
                strokeLinejoin="round">
                {text}
              </Text>
              <Text x={x} y={y + 4} fill={colors.body}>
                {text}
              </Text>
            </G>
          ))}
          <Circle
            {...middle}
            r={PIN_RADIUS + 2}
            fill={colors.time}
            fillOpacity={0.18}
          />
          <Path
            d={pins
              .map(({x, y, spot}) => `M${x} ${y}L${spot.x} ${spot.y}`)
              .join('')}
            stroke={colors.primary}
            strokeWidth={1.5}
          />
          {pins.map(({x, y, index}) => (
            <G key={index}>
              <Circle
                cx={x}
                cy={y}
                r={PIN_RADIUS - 1}
                fill={colors.primary}
                stroke={colors.background}
                strokeWidth={2}
              />
              <Text
                x={x}
                y={y + 4}
                textAnchor="middle"
                fontFamily={fonts.bold}
                fontSize={LABEL_SIZE}
                fill={colors.onPrimary}>
                {index + firstNumber}
              </Text>
            </G>
          ))}
          <Circle
            {...middle}
            r={5}
            fill={colors.time}
            stroke={colors.background}
            strokeWidth={2}
          />
        </Svg>
        {onPick &&
          pins.map(({x, y, index}) => (
            <Pressable
              key={index}
              tabIndex={-1}
              hitSlop={TOUCH_SIZE / 2 - PIN_RADIUS}
              onPress={() => onPick(index)}
              style={[styles.pin, {left: x - PIN_RADIUS, top: y - PIN_RADIUS}]}
            />
          ))}
        <AppText variant="caption" maxScale={0.8} style={styles.credit}>
          © OpenStreetMap
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {height: HEIGHT, alignSelf: 'center', overflow: 'hidden'},
  pin: {position: 'absolute', width: 2 * PIN_RADIUS, height: 2 * PIN_RADIUS},
  credit: {position: 'absolute', right: spacing.sm, bottom: spacing.xs},
});
