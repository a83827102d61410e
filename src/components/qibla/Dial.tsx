import {useEffect, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../contexts/ThemeContext';
import {unwrap} from '../../model/qibla';
import type {Store} from '../../services/store';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {layout} from '../Layout';
import {DialFace} from './DialFace';

const LARGEST = 330;
/** Where each letter stands, across and down the dial. */
const CARDINALS = [
  ['n', '50%', '14%'],
  ['e', '86%', '50%'],
  ['s', '50%', '86%'],
  ['w', '14%', '50%'],
] as const;

interface Props extends ComponentProps<typeof DialFace> {
  heading: Store<number>;
  /** Without a compass the dial is a chart with north up, and has no pointer. */
  isLive: boolean;
}

export function Dial({heading, isLive, ...face}: Props): ReactNode {
  const {t} = useTranslation();
  const size = Math.min(LARGEST, useTheme().width - 2 * spacing.md);
  const angle = useSharedValue(0);
  const turning = useAnimatedStyle(() => ({
    transform: [{rotate: `${-angle.get()}deg`}],
  }));

  const upright = useAnimatedStyle(() => ({
    transform: [{rotate: `${angle.get()}deg`}],
  }));

  useEffect(() => {
    let target = 0;
    const follow = (): void => {
      target = unwrap(target, heading.get());
      angle.set(
        withTiming(target, {duration: 150, easing: Easing.out(Easing.quad)}),
      );
    };
    follow();
    return heading.subscribe(follow);
  }, [heading, angle]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('qibla.dial')}
      style={styles.dial}>
      <View style={!isLive && styles.hidden}>
        <Icon name="triangle-down" size={18} tone="time" />
      </View>
      <Animated.View style={[{width: size, height: size}, turning]}>
        <DialFace {...face} />
        {CARDINALS.map(([point, left, top]) => (
          <Animated.View
            key={point}
            style={[layout.centre, styles.letter, {left, top}, upright]}>
            <AppText
              variant="subtitle"
              tone={point === 'n' ? 'error' : 'time'}
              maxScale={1}>
              {t(`direction.${point}`).charAt(0)}
            </AppText>
          </Animated.View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {alignItems: 'center', overflow: 'hidden', pointerEvents: 'none'},
  hidden: {opacity: 0},
  letter: {position: 'absolute', width: 24, height: 24, margin: -12},
});
