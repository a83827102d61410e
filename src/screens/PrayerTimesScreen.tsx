import {useNavigation, useNavigationState} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton';
import {Page} from '../components/Page';
import {Screen} from '../components/Screen';
import {MissingTimes} from '../components/times/MissingTimes';
import {MonthSwitcher} from '../components/times/MonthSwitcher';
import {MonthTable} from '../components/times/MonthTable';
import {useToday} from '../hooks/useClock';
import {useReminders} from '../hooks/useReminders';
import {useMonth} from '../hooks/useTimetable';
import {monthOf, type IsoMonth} from '../model/calendar';

function RemindersButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {reminders, isBlocked} = useReminders();
  const isOn = reminders.some(({enabled}) => enabled);
  const idle = isBlocked ? 'bell-off-outline' : 'bell-outline';
  return (
    <IconButton
      icon={isOn ? 'bell-ring' : idle}
      tone={isOn ? 'primary' : 'title'}
      label={t('reminders.title')}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}

export function PrayerTimesScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isOpenTab = useNavigationState(
    ({routes, index}) => routes[index].name === 'PrayerTimes',
  );
  const [other, setOther] = useState<IsoMonth>();
  // Whoever comes back later expects this month, and could misread another for it.
  useEffect(() => setOther(undefined), [today, isOpenTab]);
  const month = other ?? monthOf(today);
  const days = useMonth(month);
  const date = other ? (days[0]?.date ?? `${month}-01`) : today;

  return (
    <Screen
      title={t('section.PrayerTimes')}
      leading={
        <IconButton
          icon="calendar-star"
          label={t('year.title')}
          onPress={() => navigation.navigate('IslamicYear')}
        />
      }
      actions={<RemindersButton />}>
      <MonthSwitcher
        date={date}
        days={days}
        onChange={wanted =>
          setOther(wanted === monthOf(today) ? undefined : wanted)
        }
      />
      {days.length > 0 ? (
        <MonthTable key={month + today} days={days} />
      ) : (
        <Page>
          <MissingTimes date={date} />
        </Page>
      )}
    </Screen>
  );
}
