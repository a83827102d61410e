import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useMinute} from '../../hooks/useClock';
import {
  useDayStatus,
  useRetryTimes,
  useTimetable,
} from '../../hooks/useTimetable';
import {addDays, malaysiaDate, type IsoDate} from '../../model/calendar';
import {fastAt} from '../../model/fast';
import {nextPrayer} from '../../model/nextPrayer';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {MissingTimes} from '../times/MissingTimes';
import {TimesNotes} from '../times/TimesNotes';
import {CountdownCard} from './CountdownCard';
import {FastCard} from './FastCard';
import {TimesCard} from './TimesCard';

function MissingTomorrow({date}: {date: IsoDate}): ReactNode {
  const {t} = useTranslation();
  const {absence} = useDayStatus(date);
  const retry = useRetryTimes(date);
  return (
    <Card kind="tinted">
      <AppText variant="label" tone="primary" centred>
        {t('home.tomorrow')}
      </AppText>
      <AppText variant="subtitle" tone="title" centred>
        {t(absence === 'loading' ? 'common.loading' : `absence.${absence}`)}
      </AppText>
      {absence === 'failed' && (
        <Button label={t('common.retry')} onPress={retry} />
      )}
    </Card>
  );
}

/** Today's six times, the countdown, and in Ramadan the fast. */
export function TodayCards(): ReactNode {
  const now = useMinute();
  const timetable = useTimetable();
  const today = malaysiaDate(now);
  const day = timetable.get(today);
  if (!day) {
    return (
      <Card>
        <MissingTimes date={today} />
      </Card>
    );
  }
  const next = nextPrayer(timetable, now);
  const fast = fastAt(timetable, now);
  return (
    <>
      <TimesCard
        day={day}
        next={next?.date === today ? next.prayer : undefined}
      />
      <TimesNotes date={today} />
      {next ? (
        <CountdownCard next={next} isTomorrow={next.date !== today} />
      ) : (
        <MissingTomorrow date={addDays(today, 1)} />
      )}
      {fast && <FastCard fast={fast} isTomorrow={fast.day.date !== today} />}
    </>
  );
}
