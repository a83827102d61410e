import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlaces} from '../../hooks/usePlace';
import {useDayStatus, useRetryTimes} from '../../hooks/useTimetable';
import type {IsoDate} from '../../model/calendar';
import {pendingChange} from '../../model/place';
import {EmptyState, Loading} from '../EmptyState';

/** Says why a day has no times, and what to do about it. */
export function MissingTimes({date}: {date: IsoDate}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {absence} = useDayStatus(date);
  const change = pendingChange(usePlaces());
  const retry = {label: t('common.retry'), onPress: useRetryTimes(date)};
  if (absence === 'loading') {
    return <Loading />;
  }
  const actions = {
    failed: retry,
    unpublished: retry,
    recalled: retry,
    beforeZone: undefined,
    zoneEnded: change && {
      label: t('zones.chooseNew'),
      onPress: () => navigation.navigate('ZonePicker', {from: change.from}),
    },
  };
  return (
    <EmptyState
      icon={
        absence === 'failed' ? 'cloud-off-outline' : 'calendar-blank-outline'
      }
      title={t(`absence.${absence}`)}
      body={t(`absence.${absence}Body`)}
      action={actions[absence]}
    />
  );
}
