import type {Draft} from '../draft';
import {importContent} from '../imports/content';
import type {ImportOptions} from '../imports/options';
import {importMosques, importTowns, importZones} from '../imports/places';
import {importPrayerTimes} from '../imports/prayerTimes';
import {importQuran} from '../imports/quran';
import {isContentKind, type Kind} from '../layouts';

const IMPORTERS = {
  zones: importZones,
  towns: importTowns,
  'prayer-times': importPrayerTimes,
  mosques: importMosques,
  quran: importQuran,
};

export const importFiles = (
  draft: Draft,
  kind: Kind,
  files: string[],
  options: ImportOptions,
): Promise<void> =>
  isContentKind(kind)
    ? importContent(draft, kind, files, options)
    : IMPORTERS[kind](draft, files, options);
