import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useDateText} from '../../hooks/useDateText';
import type {NextPrayer} from '../../model/nextPrayer';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Countdown} from '../Countdown';

interface Props {
  next: NextPrayer;
  isTomorrow: boolean;
}

export function CountdownCard({next, isTomorrow}: Props): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  const {width} = useTheme();
  const today = next.prayer === 'syuruk' ? 'home.nextSyuruk' : 'home.next';
  return (
    <Card kind="tinted" style={styles.card}>
      <AppText variant="label" tone="primary" centred>
        {t(isTomorrow ? 'home.nextTomorrow' : today, {
          prayer: t(`prayer.${next.prayer}`),
          time: text.time(next.time),
        })}
      </AppText>
      <Countdown until={next.at} variant="display" maxScale={width / 250} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 0, paddingVertical: 12},
});
