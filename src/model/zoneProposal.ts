import {distanceBetween, type Position} from './geo';
import {positionOf, type Place} from './place';
import type {Zone} from './zone';

const MAX_DISTANCE_M = 75_000;
const PROPOSALS = 3;

export interface Proposal extends Place {
  distanceM: number;
}

function nearestCentre(zone: Zone, position: Position): Proposal {
  return [...(zone.towns ?? []), undefined]
    .map(town => ({
      zone,
      town,
      distanceM: distanceBetween(position, positionOf({zone, town})),
    }))
    .reduce((best, next) => (next.distanceM < best.distanceM ? next : best));
}

/**
 * The nearest zone and the next two, where a zone's centres are its own and its
 * towns'. None, when even the nearest is too far to be the user's.
 */
export function proposeZones(zones: Zone[], position: Position): Proposal[] {
  const nearest = zones
    .map(zone => nearestCentre(zone, position))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, PROPOSALS);
  return nearest[0]?.distanceM <= MAX_DISTANCE_M ? nearest : [];
}

/** The new zone of a place whose own is ending: its town's, or else its centre's. */
export function proposeSuccessor(
  zones: Zone[],
  ending: Place,
): Place | undefined {
  const proposals = proposeZones(zones, positionOf(ending));
  const sameTown = proposals.find(
    ({town}) => town && town.name === ending.town?.name,
  );
  return sameTown ?? (proposals[0] && {zone: proposals[0].zone});
}
