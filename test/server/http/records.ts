import type {Published} from '../../../server/src/source';
import {datesOfMonth} from '../../../src/model/calendar';
import {CONTENT_KINDS} from '../../../src/model/content';
import type {PrayerDay} from '../../../src/model/prayerDay';

export const KUALA_LUMPUR = {
  code: 'WLY01',
  state: 'Wilayah Persekutuan',
  name: 'Kuala Lumpur, Putrajaya',
  centreLat: 3.139,
  centreLon: 101.6869,
};
export const OLD_KUCHING = {
  code: 'SWK08',
  state: 'Sarawak',
  name: 'Kuching',
  centreLat: 1.5661,
  centreLon: 110.3189,
};
export const KUCHING = {...OLD_KUCHING, code: 'SWK12', validFrom: '2027-01-01'};
export const SIBU = {...OLD_KUCHING, name: 'Sibu', validFrom: '2027-01-01'};

/** Kuala Lumpur on 7 January 2027, but for the changes. */
export const day = (changes: Partial<PrayerDay> = {}): PrayerDay => ({
  zoneCode: 'WLY01',
  date: '2027-01-07',
  hijri: '1448-07-28',
  imsak: '05:57',
  subuh: '06:07',
  syuruk: '07:20',
  zohor: '13:22',
  asar: '16:45',
  maghrib: '19:19',
  isyak: '20:34',
  ...changes,
});

export const wholeMonth = (month: string, changes: Partial<PrayerDay> = {}) =>
  datesOfMonth(month).map(date => day({...changes, date}));

export const content = (lists: Partial<Published['content']>) =>
  ({
    ...Object.fromEntries(CONTENT_KINDS.map(kind => [kind, {ms: [], en: []}])),
    ...lists,
  }) as Published['content'];

export const published = (records: Partial<Published> = {}): Published => ({
  zones: [KUALA_LUMPUR],
  towns: [],
  prayerDays: [day()],
  recalledMonths: [],
  mosques: [],
  content: content({}),
  quran: {},
  ...records,
});

export const JANUARY = '/prayer-times?zone=WLY01&month=2027-01';
