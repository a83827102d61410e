import {storeContext} from './storeContext';

export const [BookmarksProvider, useSavedBookmarks] = storeContext(
  'Bookmarks',
  core => core.personal.bookmarks,
);
