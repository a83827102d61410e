import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState';
import {Footnote} from '../components/Footnote';
import {BookmarkRow} from '../components/library/BookmarkRow';
import {List} from '../components/List';
import {Screen} from '../components/Screen';
import {useBookmarkList} from '../hooks/useBookmarks';

export function BookmarksScreen(): ReactNode {
  const {t} = useTranslation();
  const {entries, remove, refresh} = useBookmarkList();
  return (
    <Screen title={t('section.Bookmarks')}>
      <List
        items={entries}
        keyOf={({bookmark}) => bookmark.id}
        onRefresh={refresh}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title={t('bookmarks.none')}
            body={t('bookmarks.noneBody')}
          />
        }
        ListFooterComponent={
          entries.length > 0 ? (
            <Footnote>{t('bookmarks.swipe')}</Footnote>
          ) : null
        }>
        {entry => (
          <BookmarkRow {...entry} onDelete={() => remove(entry.bookmark)} />
        )}
      </List>
    </Screen>
  );
}
