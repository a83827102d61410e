import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDateText} from '../../hooks/useDateText';
import type {Fast} from '../../model/fast';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Countdown} from '../Countdown';
import {Icon} from '../Icon';
import {layout, Row} from '../Layout';
import {ProgressRing} from '../ProgressRing';

interface Props {
  fast: Fast;
  isTomorrow: boolean;
}

export function FastCard({fast, isTomorrow}: Props): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  return (
    <Card>
      <Row gap="md">
        <View style={layout.fill}>
          <AppText role="heading" variant="subtitle" tone="title">
            {t(isTomorrow ? 'fast.tomorrow' : 'fast.today', {
              day:
                fast.number === 1
                  ? t('fast.firstDay')
                  : t('fast.day', {number: fast.number}),
            })}
          </AppText>
          <AppText variant="detail" tone="muted">
            {t(`fast.until.${fast.next}`)}
          </AppText>
          <Countdown until={fast.nextAt} variant="headline" maxScale={1.4} />
        </View>
        <ProgressRing size={68} thickness={7} progress={fast.progress}>
          <Icon name="star-crescent" size={26} />
        </ProgressRing>
      </Row>
      <Row wraps>
        {(['imsak', 'maghrib'] as const).map(edge => (
          <View key={edge} accessible style={styles.edge}>
            <AppText variant="caption" tone="muted">
              {t(`fast.${edge}`)}
            </AppText>
            <AppText variant="subtitle" tone="time">
              {text.time(fast.day[edge])}
            </AppText>
          </View>
        ))}
      </Row>
      {fast.awaitsAnnouncement && (
        <AppText variant="caption" tone="onNotice">
          {t('fast.awaitsAnnouncement')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({edge: {flexGrow: 1, minWidth: '40%'}});
