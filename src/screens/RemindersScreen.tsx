import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Page} from '../components/Page';
import {ReminderCard} from '../components/reminders/ReminderCard';
import {ReminderHints} from '../components/reminders/ReminderHints';
import {Screen} from '../components/Screen';
import {useToday} from '../hooks/useClock';
import {useDateText} from '../hooks/useDateText';
import {useReminders} from '../hooks/useReminders';
import {useTimetable} from '../hooks/useTimetable';

export function RemindersScreen(): ReactNode {
  const {t} = useTranslation();
  const text = useDateText();
  const state = useReminders();
  const day = useTimetable().get(useToday());
  const {reminders, until} = state;
  const idle =
    reminders.some(({enabled}) => enabled) && !day
      ? 'reminders.noTimes'
      : 'reminders.intro';
  return (
    <Screen title={t('reminders.title')}>
      <ReminderHints state={state} />
      <Page>
        <AppText aria-live="polite" variant="detail">
          {until ? t('reminders.until', {date: text.fullDate(until)}) : t(idle)}
        </AppText>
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
