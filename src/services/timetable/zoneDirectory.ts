import {z} from 'zod';
import {malaysiaDate, type IsoDate} from '../../model/calendar';
import {isoDateSchema} from '../../model/fields';
import {
  hasEnded,
  isSameZone,
  pendingChange,
  reconcile,
  type Place,
} from '../../model/place';
import {zoneSchema, type Zone} from '../../model/zone';
import type {Clock} from '../../types/device';
import type {Api} from '../api/client';
import type {Records} from '../storage/records';
import {createSavedValue, type SavedValue} from '../storage/savedValue';
import {createStore, type Store} from '../store';
import {coalesce, ignore} from '../tasks';

const zoneListSchema = z.object({
  // All or nothing: a zone missing from the list is taken to have ended.
  zones: z.array(zoneSchema).min(1),
  etag: z.string().optional(),
  date: isoDateSchema.optional(),
});
type ZoneList = z.infer<typeof zoneListSchema>;

const zoneListsSchema = z.object({
  current: zoneListSchema.optional(),
  /** The zones from the day that the user's own ends. */
  upcoming: zoneListSchema.optional(),
});
type ZoneLists = z.infer<typeof zoneListsSchema>;

export interface KnownZones {
  zones: Zone[];
  /** False when zones have ended and their successors are not known. */
  isComplete: boolean;
}

export function zonesOn(
  {current, upcoming}: ZoneLists,
  places: Place[],
  date: IsoDate,
): KnownZones {
  // A saved place may know of an end that the cached list does not.
  const ended = places.filter(({zone}) => hasEnded(zone, date));
  const lives = (zone: Zone): boolean =>
    !hasEnded(zone, date) && !ended.some(place => isSameZone(place.zone, zone));
  const isOutdated = !current?.zones.every(lives);
  const list =
    isOutdated && upcoming?.date && upcoming.date <= date ? upcoming : current;
  const zones = list?.zones.filter(lives) ?? [];
  return {zones, isComplete: zones.length === list?.zones.length};
}

export interface ZoneDirectory {
  lists: Store<ZoneLists>;
  request: Store<'loading' | 'done' | 'failed'>;
  /** Revalidates the zones, and brings the saved places in line with them. */
  refresh(): Promise<void>;
}

interface Parts {
  api: Api;
  records: Records;
  places: SavedValue<Place[]>;
  clock: Clock;
}

export function createZoneDirectory({
  api,
  records,
  places,
  clock,
}: Parts): ZoneDirectory {
  const lists = createSavedValue(records, 'zones', zoneListsSchema, {});
  const request = createStore<'loading' | 'done' | 'failed'>('loading');
  let restored: Promise<void> | undefined;

  async function revalidate(
    which: keyof ZoneLists,
    date?: IsoDate,
  ): Promise<ZoneList> {
    const known = lists.get()[which];
    const etag = known?.date === date ? known?.etag : undefined;
    const reply = await api.get({path: '/zones', params: {date}}, etag);
    if (reply.status === 'unchanged' && known) {
      return known;
    }
    const list = zoneListSchema.parse(
      reply.status === 'fresh' && {
        zones: reply.records,
        etag: reply.etag,
        date,
      },
    );
    lists.save({...lists.get(), [which]: list}).catch(ignore);
    return list;
  }

  const refresh = coalesce(async () => {
    request.set('loading');
    restored ??= lists.load();
    await restored;
    try {
      const {zones} = await revalidate('current');
      const today = malaysiaDate(clock.now());
      const reconciled = reconcile(places.get(), zones, today);
      if (JSON.stringify(reconciled) !== JSON.stringify(places.get())) {
        await places.save(reconciled).catch(ignore);
      }
      const from = pendingChange(places.get())?.from;
      if (from && zones.some(zone => hasEnded(zone, from))) {
        await revalidate('upcoming', from);
      }
      request.set('done');
    } catch {
      request.set('failed');
    }
  });

  return {lists, request, refresh};
}
