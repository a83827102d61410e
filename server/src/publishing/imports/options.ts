import type {Language} from '../../../../src/model/fields';

export interface ImportOptions {
  lang?: Language;
  /** The zone of a timetable that names none. */
  zone?: string;
  /** Zones whose doubtful values the authority has confirmed. */
  accept?: string[];
}
