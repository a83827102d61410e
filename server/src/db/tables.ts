import type {Kysely} from 'kysely';
import type {IsoDate} from '../../../src/model/calendar';
import type {ContentKind, ContentRecords} from '../../../src/model/content';
import type {Mosque} from '../../../src/model/mosque';
import type {PrayerDay} from '../../../src/model/prayerDay';
import type {Zone} from '../../../src/model/zone';
import type {QuranEdition, TownRecord} from '../source';

/** What each collection of the `records` table holds. */
export type Collections = {
  /** Keyed `SWK08`, or `SWK08@2027-01-01` for a life with a first day. */
  zones: Zone;
  /** Keyed by the zone's key and the name: `SWK08@2027-01-01/Sibu`. */
  towns: TownRecord;
  /** Keyed `WLY01/2027-01-07`. */
  'prayer-times': PrayerDay;
  /** First days that an editor set, which outrank any file. Keyed `1448-10`. */
  'hijri-months': {
    firstDay: IsoDate;
    /** Where the month began before a change to an earlier one pushed it. */
    pushedFrom?: IsoDate;
  };
  mosques: Mosque;
  /** Keyed `ar`, `ms` and `en`. */
  quran: QuranEdition;
} & ContentRecords & {
    [K in ContentKind as `${K}:en`]: Partial<ContentRecords[K]>;
  };
export type Collection = keyof Collections;

interface Publication {
  id: number;
  published_at: Date;
  editor: string;
  /** What was asked, such as `import zones zones.csv`. */
  action: string;
  /** What came of it, such as `zones: 69 added`. */
  summary: string;
}

/** One version of one record. Versions are kept, so that any can come back. */
interface RecordVersion {
  collection: Collection;
  key: string;
  /** The record's place in its list. */
  position: number;
  data: unknown;
  published_in: number;
  /** Null while this is the published version. */
  replaced_in: number | null;
}

export interface Tables {
  publications: Publication;
  records: RecordVersion;
}

export type Database = Kysely<Tables>;
