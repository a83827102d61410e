import type {sheet as malay} from '../ms/sheet';

export const sheet: typeof malay = {
  title: 'Prayer Times',
  zone: 'Zone',
  date: 'Date',
  hijri: 'Hijri',
  print: 'Print',
  fast: 'Imsak and breaking the fast',
  issuedBy: 'Published by',
  clockNote: 'Malaysian time (UTC+8). Syuruk is the end of Subuh.',
  moonNote:
    'The first days of Ramadan, Syawal and Zulhijah await the official announcement.',
  unknownZone: {
    title: 'This zone was not found',
    advice: 'Check the link, or open the timetable again from the Serambi app.',
  },
  unpublished: {
    title: 'This month’s times are not published yet',
    advice: 'Try this link again nearer the month.',
  },
  recalled: {
    title: 'This month’s times have been recalled',
    advice:
      'Do not use any printed copy. The corrected timetable will appear here once it is published.',
  },
};
