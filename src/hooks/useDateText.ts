import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../contexts/SettingsContext';
import {daysBetween, malaysiaDate} from '../model/calendar';
import {dateTextFor, type DateText} from '../model/dateText';
import {useToday} from './useClock';

export function useDateText(): DateText {
  const {language, use24h} = useSettings();
  return useMemo(() => dateTextFor(language, use24h), [language, use24h]);
}

/** Words a past instant as "today", "yesterday" or its date. */
export function usePastDayText(): (instant: number) => string {
  const {t} = useTranslation();
  const text = useDateText();
  const today = useToday();
  return instant => {
    const date = malaysiaDate(instant);
    return (
      [t('common.today'), t('common.yesterday')][daysBetween(date, today)] ??
      text.shortDate(date)
    );
  };
}
