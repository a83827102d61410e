import {useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {themed} from '../contexts/ThemeContext';
import {radii, TOUCH_SIZE} from '../utils/theme';

const THUMB = 16;

interface Props {
  label: string;
  value: number;
  valueText: string;
  max: number;
  /** How far a screen reader's swipe moves it. */
  step: number;
  onChange(value: number): void;
}

/** Tap or drag along it. It reports once the finger lifts. */
export function Slider({
  label,
  value,
  valueText,
  max,
  step,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  const track = useRef({left: 0, width: 1}).current;
  const [dragged, setDragged] = useState<number>();
  const within = (wanted: number): number => Math.max(0, Math.min(max, wanted));
  const valueAt = ({nativeEvent}: GestureResponderEvent): number =>
    within(((nativeEvent.pageX - track.left) / track.width) * max);
  const filled =
    `${max > 0 ? (within(dragged ?? value) / max) * 100 : 0}%` as const;

  return (
    <View
      accessible
      // Unlike `role`, this gives VoiceOver its swipe up and down.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(within(value))}
      aria-valuetext={valueText}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent}) =>
        onChange(
          within(
            value + (nativeEvent.actionName === 'increment' ? step : -step),
          ),
        )
      }
      onLayout={({nativeEvent}) => (track.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => max > 0}
      onResponderGrant={event => {
        track.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        setDragged(valueAt(event));
      }}
      onResponderMove={event => setDragged(valueAt(event))}
      onResponderRelease={event => {
        setDragged(undefined);
        onChange(valueAt(event));
      }}
      onResponderTerminate={() => setDragged(undefined)}
      style={styles.target}>
      <View style={styles.track}>
        <View style={[styles.filled, {width: filled}]} />
      </View>
      {max > 0 && <View style={[styles.thumb, {left: filled}]} />}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    target: {
      flexGrow: 1,
      height: TOUCH_SIZE,
      justifyContent: 'center',
      marginHorizontal: THUMB / 2,
      pointerEvents: 'box-only',
    },
    track: {
      height: 6,
      borderRadius: radii.pill,
      overflow: 'hidden',
      backgroundColor: colors.tintBorder,
    },
    filled: {height: '100%', backgroundColor: colors.primary},
    thumb: {
      position: 'absolute',
      width: THUMB,
      height: THUMB,
      marginLeft: -THUMB / 2,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  }),
);
