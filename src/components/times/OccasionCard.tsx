import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDateText} from '../../hooks/useDateText';
import type {Occasion} from '../../model/occasions';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {Card} from '../Card';
import {layout, Row} from '../Layout';

interface Props {
  occasion: Occasion;
  onPress(): void;
}

export function OccasionCard({occasion, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  const {name, day, daysLeft, awaitsSighting} = occasion;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Badge of="star-crescent" />
        <View style={layout.fill}>
          <Row wraps gap="xs" style={layout.apart}>
            <AppText variant="subtitle" tone="title" style={layout.shrink}>
              {t(`occasion.${name}`)}
            </AppText>
            <AppText variant="label" tone="primary">
              {[t('year.today'), t('year.tomorrow')][daysLeft] ??
                t('year.daysLeft', {days: daysLeft})}
            </AppText>
          </Row>
          <AppText variant="detail">{text.fullDate(day.date)}</AppText>
          <AppText variant="caption" tone="muted">
            {text.hijri(day.hijri)}
          </AppText>
          {awaitsSighting && (
            <AppText variant="caption" tone="onNotice">
              {t('year.awaitsSighting')}
            </AppText>
          )}
        </View>
      </Row>
    </Card>
  );
}
