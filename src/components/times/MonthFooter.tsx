import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/useClock';
import {useDateText} from '../../hooks/useDateText';
import {useLinks} from '../../hooks/useLinks';
import {useSheetLink} from '../../hooks/useSheetLink';
import {monthOf} from '../../model/calendar';
import {occasionOn} from '../../model/occasions';
import type {PrayerDay} from '../../model/prayerDay';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Column, layout, Row} from '../Layout';

/** Under the table: what its stars mark, and the month as a sheet to print. */
export function MonthFooter({days}: {days: PrayerDay[]}): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  const links = useLinks();
  const today = useToday();
  const {zoneCode, date} = days.find(day => day.date >= today) ?? days[0];
  const month = monthOf(date);
  const sheet = useSheetLink(zoneCode, month);

  return (
    <Column style={layout.page}>
      {days.map(day => {
        const occasion = occasionOn(day);
        return (
          occasion && (
            <Row key={day.date}>
              <Icon name="star" size={16} tone="onNotice" />
              <AppText
                variant="detail"
                style={
                  layout.fill
                }>{`${text.shortDate(day.date)} · ${t(`occasion.${occasion}`)}`}</AppText>
            </Row>
          )
        );
      })}
      {sheet && (
        <Card>
          <AppText role="heading" variant="strong" tone="title">
            {t('times.sheet')}
          </AppText>
          <AppText variant="detail" tone="muted">
            {t('times.sheetBody')}
          </AppText>
          <Row wraps>
            <Button
              icon="printer-outline"
              label={t('times.openSheet')}
              onPress={() => links.open(sheet)}
              style={layout.grow}
            />
            <Button
              kind="tinted"
              icon="share-variant-outline"
              label={t('times.shareSheet')}
              onPress={() =>
                links.share(
                  `${t('times.heading', {place: zoneCode})}, ${text.month(month)}\n${sheet}`,
                )
              }
              style={layout.grow}
            />
          </Row>
        </Card>
      )}
    </Column>
  );
}
