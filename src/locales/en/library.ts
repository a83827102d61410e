import type {library as malay} from '../ms/library';

export const library: typeof malay = {
  search: {
    title: 'Search',
    field: 'Search Serambi',
    intro: 'One search for everything',
    introBody:
      'Q&A, supplications, books, the glossary and surahs. What you type stays on this phone.',
    incomplete: 'Offline. Only what is already on this phone is searched.',
  },
  bookmarks: {
    add: 'Add bookmark',
    remove: 'Remove bookmark',
    removed: 'Bookmark deleted',
    none: 'No bookmarks yet',
    noneBody:
      'Tap the bookmark on an answer, a supplication or a book to keep it here.',
    swipe: 'Swipe left to delete.',
  },
  downloads: {
    title: 'Downloads',
    start: 'Download',
    running: 'Downloading',
    cancel: 'Cancel download',
    done: 'Downloaded',
    availableOffline: 'Downloaded · plays offline',
    outdated: 'A newer edition is available.',
    failed: 'The download failed. Check your internet connection.',
    storageFull:
      'The phone’s storage is full. Free some space, then try again.',
    delete: 'Delete download',
    clear: 'Clear downloads',
    frees: 'This frees {{size}}. You can download again later.',
    take: 'Books and surahs take up {{size}}.',
    none: 'No books or surahs are downloaded.',
  },
  books: {
    pages: '{{pages}} pages',
    synopsis: 'Synopsis',
    pageOf: 'Page {{page}} of {{pages}}',
    leftOff: 'Last read: page {{page}}',
    unreadable: 'This book could not be opened',
    unreadableBody: 'Go back, delete its download and download it again.',
  },
  qa: {
    search: 'Search questions',
    category: 'Category',
    updated: 'Updated {{date}}',
  },
  glossary: {
    title: 'Disability Glossary',
    jump: 'Jump to a letter',
    earlier: 'Previous letter',
    sign: 'Sign',
    signFor: 'The sign for {{term}}',
    slowDown: 'Slow down',
    normalSpeed: 'Normal speed',
    videoFailed:
      'The video could not be played. Check your internet connection.',
  },
  supplications: {
    occasion: 'Occasion',
    transliteration: 'Transliteration',
    translation: 'Translation',
    source: 'Source',
  },
  zoom: {
    enlarge: 'Enlarge picture {{number}}',
    hint: 'Pinch or double-tap to zoom.',
    failed: 'The picture could not be loaded',
  },
  apps: {
    open: 'Open or install',
  },
};
