import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOffMalaysianTime} from '../../hooks/useClock';
import {useDayStatus, useRetryTimes} from '../../hooks/useTimetable';
import type {IsoDate} from '../../model/calendar';
import {AppText} from '../AppText';
import {OfflineBadge} from '../OfflineBadge';

/** What a reader of these times must know: that they are cached, or not local. */
export function TimesNotes({date}: {date: IsoDate}): ReactNode {
  const {t} = useTranslation();
  const {isOffline, fetchedAt} = useDayStatus(date);
  const retry = useRetryTimes(date);
  const isAbroad = useIsOffMalaysianTime();
  return (
    <>
      {isOffline && <OfflineBadge fetchedAt={fetchedAt} onRetry={retry} />}
      {isAbroad && (
        <AppText variant="caption" tone="muted" centred>
          {t('times.malaysianTime')}
        </AppText>
      )}
    </>
  );
}
