import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSettings} from '../../contexts/SettingsContext';
import {useDateText} from '../../hooks/useDateText';
import {usePlace} from '../../hooks/usePlace';
import {useTimetable} from '../../hooks/useTimetable';
import {
  addMonths,
  monthOf,
  type IsoDate,
  type IsoMonth,
} from '../../model/calendar';
import type {PrayerDay} from '../../model/prayerDay';
import {shownHijri, signed} from '../../model/timetable';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {layout} from '../Layout';
import {TimesNotes} from './TimesNotes';

interface Props {
  /** A day of the month shown. */
  date: IsoDate;
  days: PrayerDay[];
  onChange(month: IsoMonth): void;
}

export function MonthSwitcher({date, days, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  const timetable = useTimetable();
  const {hijriOffset} = useSettings();
  const {code} = usePlace(date).zone;
  const month = monthOf(date);
  const hijri = days.map(day => shownHijri(timetable, day, hijriOffset).hijri);
  const details =
    days.length > 0
      ? [
          text.hijriSpan(hijri[0], hijri[hijri.length - 1]),
          ...new Set(days.map(day => day.zoneCode)),
        ]
      : [code];

  return (
    <View style={[layout.column, styles.switcher]}>
      <View style={layout.row}>
        <IconButton
          kind="plain"
          tone="primary"
          icon="chevron-left"
          label={t('times.previousMonth')}
          onPress={() => onChange(addMonths(month, -1))}
        />
        <View aria-live="polite" style={layout.fill}>
          <AppText variant="subtitle" tone="title" centred>
            {text.month(month)}
          </AppText>
          <AppText variant="caption" tone="muted" centred>
            {details.join(' · ')}
          </AppText>
        </View>
        <IconButton
          kind="plain"
          tone="primary"
          icon="chevron-right"
          label={t('times.nextMonth')}
          onPress={() => onChange(addMonths(month, 1))}
        />
      </View>
      {days.length > 0 && <TimesNotes date={date} />}
      {days.length > 0 && hijriOffset !== 0 && (
        <AppText variant="caption" tone="muted" centred>
          {t('times.hijriShifted', {shift: signed(hijriOffset)})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({switcher: {padding: spacing.sm}});
