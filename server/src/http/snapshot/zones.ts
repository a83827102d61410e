import {addDays, type IsoDate} from '../../../../src/model/calendar';
import {groupBy, sortBy} from '../../../../src/model/lists';
import {isInForce, lifeKey, type Zone} from '../../../../src/model/zone';
import {closeLives} from '../../zoneLives';
import type {Published} from '../../source';
import type {Prepared, PrepareList} from '../prepared';

export type ZonesOn = (date: IsoDate) => Prepared;

const FIRST_DAY = '0000-01-01';

/** The list changes only on the days when a zone begins or ends. */
export async function prepareZones(
  {zones, towns}: Pick<Published, 'zones' | 'towns'>,
  prepareList: PrepareList,
): Promise<ZonesOn> {
  const townsOf = groupBy(towns, ({zoneCode, validFrom}) =>
    lifeKey({code: zoneCode, validFrom}),
  );
  const lives = sortBy(closeLives(zones), zone => zone.code).map(
    (zone): Zone => ({
      ...zone,
      towns: townsOf
        .get(lifeKey(zone))
        ?.map(({name, lat, lon}) => ({name, lat, lon})),
    }),
  );

  const changes = new Set([FIRST_DAY]);
  for (const {validFrom, validTo} of lives) {
    changes.add(validFrom ?? FIRST_DAY);
    changes.add(validTo ? addDays(validTo, 1) : FIRST_DAY);
  }
  const starts = [...changes].sort();
  const lists: Prepared[] = [];
  for (const start of starts) {
    lists.push(await prepareList(lives.filter(life => isInForce(life, start))));
  }
  return date => lists[starts.findLastIndex(start => start <= date)];
}
