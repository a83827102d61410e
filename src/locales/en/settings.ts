import type {settings as malay} from '../ms/settings';

export const settings: typeof malay = {
  settings: {
    zone: 'Prayer zone',
    language: 'Language',
    timeFormat: 'Time format',
    hours12: '12-hour',
    hours24: '24-hour',
    textSize: 'Text size',
    hijriOffset: 'Hijri offset (days)',
    hijriOffsetNote:
      'Changes only the date shown. The fast and the occasions follow the official date.',
    officialDate: 'Official date',
  },
  about: {
    title: 'About Serambi',
    summary: 'Version, privacy and credits',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    statement:
      'Serambi collects no data about you. It has no accounts, adverts, analytics or tracking.\nYour settings, bookmarks, tasbih counts, searches and downloads stay on this phone.\nThe app contacts only the publisher’s content service and radio stream, over encrypted connections. To find mosques, it sends a position rounded to about 1 km, which is not recorded. Your exact location never leaves the phone.',
    credits: 'Credits',
    use: {
      quran: 'Quran text',
      map: 'Map and zone centres',
      towns: 'Town names and positions',
      fonts: 'Fonts',
      icons: 'Icons',
      pdf: 'PDF viewer',
    },
  },
};
