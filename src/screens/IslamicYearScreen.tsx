import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {EmptyState} from '../components/EmptyState';
import {List} from '../components/List';
import {Screen} from '../components/Screen';
import {MissingTimes} from '../components/times/MissingTimes';
import {OccasionCard} from '../components/times/OccasionCard';
import {TimesNotes} from '../components/times/TimesNotes';
import {useToday} from '../hooks/useClock';
import {useOccasions, useRetryTimes, useTimetable} from '../hooks/useTimetable';
import type {ScreenProps} from '../types/navigation';

export function IslamicYearScreen({
  navigation,
}: ScreenProps<'IslamicYear'>): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const hasToday = useTimetable().has(today);
  return (
    <Screen title={t('year.title')}>
      {hasToday && <TimesNotes date={today} />}
      <List
        items={useOccasions()}
        keyOf={({day}) => day.date}
        onRefresh={useRetryTimes(today)}
        initialNumToRender={12}
        ListEmptyComponent={
          hasToday ? (
            <EmptyState icon="calendar-star" title={t('year.none')} />
          ) : (
            <MissingTimes date={today} />
          )
        }
        ListFooterComponent={
          <AppText variant="caption" tone="muted" centred>
            {t('year.source')}
          </AppText>
        }>
        {occasion => (
          <OccasionCard
            occasion={occasion}
            onPress={() =>
              navigation.navigate('Day', {date: occasion.day.date})
            }
          />
        )}
      </List>
    </Screen>
  );
}
