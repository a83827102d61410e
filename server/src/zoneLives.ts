import {addDays} from '../../src/model/calendar';
import type {ZoneLife} from '../../src/model/zone';

/** Ends each life no later than the day before the next life of its code. */
export function closeLives<Life extends ZoneLife>(lives: Life[]): Life[] {
  return lives.map(life => {
    const [nextFrom] = lives
      .filter(other => other.code === life.code)
      .map(other => other.validFrom ?? '')
      .filter(from => from > (life.validFrom ?? ''))
      .sort();
    return !nextFrom || (life.validTo && life.validTo < nextFrom)
      ? life
      : {...life, validTo: addDays(nextFrom, -1)};
  });
}
