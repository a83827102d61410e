import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {useCore} from '../../contexts/CoreContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useAttempt} from '../../hooks/useAttempt';
import {MAX_COUNT, type Counter} from '../../model/tasbih';
import {AppText} from '../AppText';
import {ProgressRing} from '../ProgressRing';

/** The ring, and the whole width around it as the tap area. */
export function Beads({count, target}: Counter): ReactNode {
  const {t} = useTranslation();
  const {tasbih} = useCore();
  const attempt = useAttempt();
  const {width} = useTheme();
  const tap = (): unknown => attempt(tasbih.tap());
  // Two thumbs that overlap make one press, so each is counted as it lifts.
  const overlaps = useRef(false);
  const outOf = t('tasbih.outOf', {target});
  return (
    <Pressable
      role="button"
      aria-label={`${t('tasbih.count')}: ${count} ${outOf}`}
      onTouchStart={({nativeEvent}) =>
        (overlaps.current = nativeEvent.touches.length > 1)
      }
      onTouchEnd={() => overlaps.current && tap()}
      onPress={event =>
        (overlaps.current && event.nativeEvent.touches) || tap()
      }
      style={({pressed}) => [styles.area, pressed && styles.pressed]}>
      <ProgressRing
        size={Math.min(280, width - 56)}
        thickness={16}
        progress={count / target}>
        <AppText
          variant="counter"
          tone="primary"
          maxScale={1.1}
          selectable={false}>
          {count}
        </AppText>
        <AppText tone="muted" maxScale={1.4} selectable={false}>
          {outOf}
        </AppText>
        {count >= target && (
          <AppText
            variant="label"
            tone="primary"
            maxScale={1.3}
            selectable={false}>
            {t(count === MAX_COUNT ? 'tasbih.capped' : 'tasbih.reached')}
          </AppText>
        )}
      </ProgressRing>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: {alignItems: 'center', paddingVertical: 8},
  pressed: {transform: [{scale: 0.98}]},
});
