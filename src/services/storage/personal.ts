import {bookmarkKey, bookmarkSchema, type Bookmark} from '../../model/bookmark';
import {placesSchema, type Place} from '../../model/place';
import {readingKey, readingSchema, type Reading} from '../../model/reading';
import {reminderSchema, type Reminder} from '../../model/reminderPlan';
import {
  defaultSettings,
  settingsSchema,
  type Settings,
} from '../../model/settings';
import {
  counterSchema,
  tasbihSessionSchema,
  USUAL_TARGETS,
  type Counter,
  type TasbihSession,
} from '../../model/tasbih';
import {createCollection, type Collection} from './collection';
import type {Records} from './records';
import {createSavedValue, type SavedValue} from './savedValue';

/** What the user made. None of it leaves the phone. */
export type Personal = {
  settings: SavedValue<Settings>;
  places: SavedValue<Place[]>;
  counter: SavedValue<Counter>;
  sessions: Collection<TasbihSession>;
  reminders: Collection<Reminder>;
  bookmarks: Collection<Bookmark>;
  readings: Collection<Reading>;
};

export const createPersonal = (records: Records): Personal => ({
  settings: createSavedValue(
    records,
    'settings',
    settingsSchema,
    defaultSettings,
  ),
  places: createSavedValue(records, 'places', placesSchema, []),
  counter: createSavedValue(records, 'counter', counterSchema, {
    count: 0,
    target: USUAL_TARGETS[0],
  }),
  sessions: createCollection(
    records,
    'tasbih:',
    tasbihSessionSchema,
    ({id}) => id,
  ),
  reminders: createCollection(
    records,
    'reminder:',
    reminderSchema,
    ({prayer}) => prayer,
  ),
  bookmarks: createCollection(
    records,
    'bookmark:',
    bookmarkSchema,
    bookmarkKey,
  ),
  readings: createCollection(records, 'reading:', readingSchema, readingKey),
});
