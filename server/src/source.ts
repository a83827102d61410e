import type {IsoDate, IsoMonth} from '../../src/model/calendar';
import type {ContentKind, ContentRecords} from '../../src/model/content';
import type {Language} from '../../src/model/fields';
import type {Mosque} from '../../src/model/mosque';
import type {PrayerDay} from '../../src/model/prayerDay';
import type {Town, Zone} from '../../src/model/zone';

export interface TownRecord extends Town {
  zoneCode: string;
  validFrom?: IsoDate;
}

/** The Arabic text, or one translation. */
export interface QuranEdition {
  credit?: string;
  /** All 114, in order. */
  surahs: {verses: string[]; basmala?: string}[];
}

/**
 * Plain records, as editors published them. A media field holds a path inside
 * the media folder, and an English record only what was translated.
 */
export interface Published {
  /** Every life of every code. `validTo` is there only if an editor gave it. */
  zones: Omit<Zone, 'towns'>[];
  towns: TownRecord[];
  prayerDays: PrayerDay[];
  /** Months that once had published days and now have none. */
  recalledMonths: {zoneCode: string; month: IsoMonth}[];
  mosques: Mosque[];
  content: {
    [K in ContentKind]: {
      ms: ContentRecords[K][];
      en: Partial<ContentRecords[K]>[];
    };
  };
  quran: Partial<Record<'ar' | Language, QuranEdition>>;
}

/** Where the HTTP layer gets its records. Either call may reject for a while. */
export interface Source {
  /** Cheap to ask, and different after every publication. */
  version(): Promise<string>;
  /** Everything as of one moment, never parts of two publications. */
  load(): Promise<Published>;
}
