import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useClock} from '../hooks/useClock';
import {MINUTE_MS} from '../model/calendar';
import {countdownText} from '../model/nextPrayer';
import {AppText, type AppTextProps} from './AppText';

/** The only thing that renders each second. Its spoken name changes by the minute. */
export function Countdown({
  until,
  ...look
}: AppTextProps & {until: number}): ReactNode {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const text = useClock(now =>
    countdownText(until, isFocused ? now : now - (now % MINUTE_MS)),
  );
  const [hours, minutes] = text.split(':').map(Number);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('home.timeLeft', {hours, minutes})}>
      <AppText aria-hidden tone="primary" style={styles.digits} {...look}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({digits: {fontVariant: ['tabular-nums']}});
