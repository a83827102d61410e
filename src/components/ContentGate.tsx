import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isConclusive, type ListResult} from '../hooks/useContent';
import {EmptyState, Loading} from './EmptyState';
import {OfflineBadge} from './OfflineBadge';
import {Page} from './Page';

interface Props<T> {
  result: ListResult<T>;
  /** What it means when the service has answered and there are no items. */
  whenEmpty?: 'empty' | 'gone' | 'noVerses';
}

export function MissingContent({
  result,
  whenEmpty = 'empty',
}: Props<unknown>): ReactNode {
  const {t} = useTranslation();
  if (result.isFetching) {
    return <Loading />;
  }
  const state = isConclusive(result) ? whenEmpty : 'failed';
  return (
    <Page onRefresh={result.refresh}>
      <EmptyState
        icon={state === 'failed' ? 'cloud-off-outline' : 'inbox-outline'}
        title={t(`state.${state}`)}
        body={t(`state.${state}Body`)}
        action={
          state === 'gone'
            ? undefined
            : {label: t('common.retry'), onPress: result.refresh}
        }
      />
    </Page>
  );
}

/** The loading, empty, offline and failed states of everything that is fetched. */
export function ContentGate<T>({
  children,
  ...props
}: Props<T> & {children(items: T[]): ReactNode}): ReactNode {
  const {items, isOffline, fetchedAt, refresh} = props.result;
  return items?.length ? (
    <>
      {isOffline && <OfflineBadge fetchedAt={fetchedAt} onRetry={refresh} />}
      {children(items)}
    </>
  ) : (
    <MissingContent {...props} />
  );
}
