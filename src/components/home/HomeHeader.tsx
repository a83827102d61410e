import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import Mosque from '../../assets/images/mosque.svg';
import {useSettings} from '../../contexts/SettingsContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useToday} from '../../hooks/useClock';
import {useDateText} from '../../hooks/useDateText';
import {usePlace} from '../../hooks/usePlace';
import {useTimetable} from '../../hooks/useTimetable';
import {labelOf} from '../../model/place';
import {shownHijri, signed} from '../../model/timetable';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {layout, Row} from '../Layout';
import {Touchable} from '../Touchable';

/** How far the times card reaches up into the header. */
export const OVERLAP = 56;

/** On less, the dates run over the artwork. */
const SIDE_BY_SIDE_WIDTH = 340;

export function HomeHeader(): ReactNode {
  const {t} = useTranslation();
  const {colors, width, scale} = useTheme();
  const navigation = useNavigation();
  const text = useDateText();
  const today = useToday();
  const place = usePlace();
  const timetable = useTimetable();
  const {hijriOffset} = useSettings();
  const day = timetable.get(today);
  const shown = day && shownHijri(timetable, day, hijriOffset);

  return (
    <View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id="dusk" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.headerTop} />
              <Stop offset="1" stopColor={colors.headerBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill="url(#dusk)" />
          <Path
            d="M0 72Q20 62 44 70T100 66V100H0Z"
            fill={colors.ring}
            opacity={0.22}
          />
        </Svg>
      </View>
      <View style={[layout.column, styles.content]}>
        <View
          aria-hidden
          style={[
            styles.artwork,
            width < SIDE_BY_SIDE_WIDTH * scale && styles.faint,
          ]}>
          <Mosque width={156} height={110} />
        </View>
        <Row style={layout.apart}>
          <Touchable
            aria-label={t('home.changeZone', {place: labelOf(place)})}
            onPress={() => navigation.navigate('ZonePicker')}
            style={[layout.row, layout.shrink, styles.place]}>
            <Icon name="map-marker" size={18} tone="onHeader" />
            <AppText variant="strong" tone="onHeader" style={layout.shrink}>
              {labelOf(place)}
            </AppText>
            <Icon name="chevron-down" size={18} tone="onHeader" />
          </Touchable>
          <IconButton
            kind="plain"
            icon="magnify"
            tone="onHeader"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
        </Row>
        <AppText
          role="heading"
          variant="headline"
          tone="onHeader"
          style={styles.date}>
          {shown ? text.hijri(shown.hijri) : t('common.appName')}
        </AppText>
        <AppText variant="detail" tone="onHeaderSoft">
          {text.fullDate(today)}
        </AppText>
        {shown?.shift ? (
          <AppText variant="caption" tone="onHeaderSoft">
            {t('times.hijriShifted', {shift: signed(shown.shift)})}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: 14,
    paddingLeft: 20,
    paddingRight: spacing.sm,
    paddingBottom: OVERLAP + spacing.lg,
  },
  artwork: {position: 'absolute', right: spacing.sm, bottom: OVERLAP - 6},
  faint: {opacity: 0.35},
  place: {gap: 6},
  date: {marginTop: 12},
});
