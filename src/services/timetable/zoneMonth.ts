import {z} from 'zod';
import type {IsoMonth} from '../../model/calendar';
import type {PrayerDay} from '../../model/prayerDay';
import {soundDays} from '../../model/timetable';
import {lifeKey, type ZoneLife} from '../../model/zone';
import type {Clock} from '../../types/device';
import type {Api, Reply} from '../api/client';
import type {Records} from '../storage/records';
import {ignore} from '../tasks';

export const TIMES_PREFIX = 'times:';

export const monthKey = (life: ZoneLife, month: IsoMonth): string =>
  `${TIMES_PREFIX}${lifeKey(life)}:${month}`;

const storedSchema = z.object({
  days: z.array(z.unknown()),
  fetchedAt: z.number().optional(),
  etag: z.string().optional(),
  isRecalled: z.boolean().optional(),
});

export type MonthCopy = Omit<z.infer<typeof storedSchema>, 'days'> & {
  days: PrayerDay[];
};

/** One month of one life of a zone: its stored copy and its last request. */
export interface ZoneMonth {
  copy: MonthCopy;
  /** How the last request ended. Undefined until one has. */
  outcome?: 'answered' | 'failed';
  /** The request under way. */
  request?: Promise<void>;
  restore(): Promise<void>;
  revalidate(): Promise<void>;
}

interface Parts {
  api: Api;
  records: Records;
  clock: Clock;
  onDays(days: PrayerDay[]): void;
  onRequest(): void;
}

export function createZoneMonth(
  life: ZoneLife,
  month: IsoMonth,
  {api, records, clock, onDays, onRequest}: Parts,
): ZoneMonth {
  const key = monthKey(life, month);
  let restored: Promise<void> | undefined;

  /** Only a recall takes times away with nothing in their place. */
  function afterReply(known: MonthCopy, reply: Reply): MonthCopy {
    const fetchedAt = clock.now();
    if (reply.status === 'missing') {
      throw new Error(`The service does not know ${life.code}.`);
    }
    if (reply.status !== 'fresh') {
      return reply.status === 'gone'
        ? {days: [], fetchedAt, isRecalled: true}
        : {...known, fetchedAt};
    }
    if (reply.records.length === 0) {
      return known.days.length > 0 ? known : {days: [], fetchedAt};
    }
    const days = soundDays(reply.records, life.code, month);
    if (days.length === 0) {
      throw new Error(`No day of ${key} could be read.`);
    }
    if (days.length === reply.records.length) {
      return {days, fetchedAt, etag: reply.etag};
    }
    const kept = known.days.filter(
      ({date}) => !days.some(day => day.date === date),
    );
    return {days: [...days, ...kept], fetchedAt};
  }

  function adopt(copy: MonthCopy): void {
    const isSame = JSON.stringify(copy.days) === JSON.stringify(self.copy.days);
    self.copy = isSame ? {...copy, days: self.copy.days} : copy;
    if (!isSame) {
      onDays(copy.days);
    }
  }

  async function ask(): Promise<void> {
    await self.restore();
    try {
      const reply = await api.get(
        {path: '/prayer-times', params: {zone: life.code, month}},
        self.copy.etag,
      );
      adopt(afterReply(self.copy, reply));
      self.outcome = 'answered';
      await records.write(key, self.copy).catch(ignore);
    } catch {
      self.outcome = 'failed';
    }
    self.request = undefined;
    onRequest();
  }

  const self: ZoneMonth = {
    copy: {days: []},
    restore() {
      restored ??= records.read(key, storedSchema).then(stored => {
        if (stored) {
          adopt({...stored, days: soundDays(stored.days, life.code, month)});
        }
      });
      return restored;
    },
    revalidate() {
      self.request ??= ask();
      onRequest();
      return self.request;
    },
  };
  return self;
}
