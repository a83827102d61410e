import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Page} from '../components/Page';
import {ReminderCard} from '../components/reminders/ReminderCard';
import {ReminderHints} from '../components/reminders/ReminderHints';
import {Screen} from '../components/Screen';
import {ZoneChangeNotice} from '../components/zones/ZoneChangeNotice';
import {useToday} from '../hooks/useClock';
import {useDateText} from '../hooks/useDateText';
import {useReminders} from '../hooks/useReminders';
import {useTimetable} from '../hooks/useTimetable';
import {addDays} from '../model/calendar';

export function RemindersScreen(): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  const state = useReminders();
  const timetable = useTimetable();
  const today = useToday();
  const day = timetable.get(today);
  const {reminders, until} = state;
  const idle =
    reminders.some(({enabled}) => enabled) && !timetable.has(addDays(today, 1))
      ? 'reminders.noTimes'
      : 'reminders.intro';
  return (
    <Screen title={t('reminders.title')}>
      <ReminderHints state={state} />
      <Page>
        <AppText aria-live="polite" variant="detail">
          {until ? t('reminders.until', {date: text.fullDate(until)}) : t(idle)}
        </AppText>
        <ZoneChangeNotice />
        {reminders.map(reminder => (
          <ReminderCard
            key={reminder.prayer}
            reminder={reminder}
            time={day && text.time(day[reminder.prayer])}
            onChange={change => state.change(reminder.prayer, change)}
          />
        ))}
        <Button
          kind="tinted"
          icon="bell-ring-outline"
          label={t('reminders.test')}
          onPress={state.showTest}
        />
      </Page>
    </Screen>
  );
}
