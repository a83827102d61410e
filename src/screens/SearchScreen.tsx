import {useDeferredValue, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Loading, NoMatches} from '../components/EmptyState';
import {Hint} from '../components/Hint';
import {SearchResults} from '../components/library/SearchResults';
import {OfflineBadge} from '../components/OfflineBadge';
import {Page} from '../components/Page';
import {Screen} from '../components/Screen';
import {SearchField} from '../components/SearchField';
import {Toolbar} from '../components/Toolbar';
import {useEverythingSearch} from '../hooks/useEverythingSearch';

export function SearchScreen(): ReactNode {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const {groups, isLoading, isOffline, isIncomplete, refresh} =
    useEverythingSearch(query);
  const nothing = isLoading ? <Loading /> : <NoMatches />;
  return (
    <Screen title={t('search.title')}>
      <Toolbar>
        <SearchField
          autoFocus
          label={t('search.field')}
          value={typed}
          onChange={setTyped}
        />
        {isIncomplete ? (
          <Hint
            icon="cloud-off-outline"
            message={t('search.incomplete')}
            action={{label: t('common.retry'), onPress: refresh}}
          />
        ) : (
          isOffline && <OfflineBadge onRetry={refresh} />
        )}
      </Toolbar>
      {groups.length > 0 ? (
        <SearchResults
          key={query}
          groups={groups}
          query={query}
          onRefresh={refresh}
        />
      ) : (
        <Page>
          {query.trim() ? (
            nothing
          ) : (
            <EmptyState
              icon="text-search"
              title={t('search.intro')}
              body={t('search.introBody')}
            />
          )}
        </Page>
      )}
    </Screen>
  );
}
