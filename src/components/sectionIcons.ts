import type {IconName} from './Icon';

/** The app's sections by route, in the order of Home's tiles. */
export const sectionIcons = {
  PrayerTimes: 'calendar-clock',
  Qibla: 'compass',
  Mosques: 'mosque',
  Books: 'bookshelf',
  Questions: 'chat-question',
  Glossary: 'sign-language',
  Supplications: 'hand-heart',
  Surahs: 'book-open-page-variant',
  Infographics: 'image-multiple',
  Tasbih: 'dots-circle',
  Activities: 'newspaper-variant',
  Apps: 'apps',
  Radio: 'radio',
  Settings: 'cog',
} satisfies Record<string, IconName>;

export type Section = keyof typeof sectionIcons;
