import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSavedBookmarks} from '../contexts/BookmarksContext';
import {useCore} from '../contexts/CoreContext';
import {useToast} from '../contexts/ToastContext';
import {
  bookmarkKey,
  type Bookmark,
  type BookmarkTarget,
} from '../model/bookmark';
import {titleOf} from '../model/contentText';
import {sortBy} from '../model/lists';
import {uuid} from '../model/uuid';
import {useAttempt} from './useAttempt';
import {isConclusive, useContent} from './useContent';

export function useBookmark(target: BookmarkTarget): {
  isSaved: boolean;
  toggle(): void;
} {
  const {personal, device} = useCore();
  const attempt = useAttempt();
  const saved = useSavedBookmarks().find(
    each => bookmarkKey(each) === bookmarkKey(target),
  );
  return {
    isSaved: Boolean(saved),
    toggle: () =>
      attempt(
        saved
          ? personal.bookmarks.remove(saved)
          : personal.bookmarks.put({
              ...target,
              id: uuid(),
              createdAt: device.clock.now(),
            }),
      ),
  };
}

export interface BookmarkEntry {
  bookmark: Bookmark;
  title: string;
  isGone: boolean;
}

interface BookmarkList {
  /** Newest first. */
  entries: BookmarkEntry[];
  /** Offers to undo. */
  remove(bookmark: Bookmark): Promise<void>;
  refresh(): Promise<unknown>;
}

export function useBookmarkList(): BookmarkList {
  const {t} = useTranslation();
  const {bookmarks} = useCore().personal;
  const toast = useToast();
  const attempt = useAttempt();
  const saved = useSavedBookmarks();
  const isFocused = useIsFocused();
  const ifAny = (kind: Bookmark['kind']): {enabled: boolean} => ({
    enabled: isFocused && saved.some(each => each.kind === kind),
  });
  const sources = {
    qa: useContent('qa', ifAny('qa')),
    supplication: useContent('supplications', ifAny('supplication')),
    book: useContent('books', ifAny('book')),
  };

  return {
    entries: sortBy(saved, ({createdAt}) => -createdAt).map(bookmark => {
      const source = sources[bookmark.kind];
      const item = source.items?.find(({id}) => id === bookmark.refId);
      return {
        bookmark,
        title: item ? titleOf(item) : bookmark.title,
        isGone: !item && isConclusive(source),
      };
    }),
    async remove(bookmark) {
      if (await attempt(bookmarks.remove(bookmark))) {
        toast.set({
          message: t('bookmarks.removed'),
          onUndo: () => attempt(bookmarks.put(bookmark)),
        });
      }
    },
    refresh: () => Promise.all(saved.map(({kind}) => sources[kind].refresh())),
  };
}
