import type { RoadBan, TravelDirection } from '@wide-berth/core';

import type { Tags } from '../osm/elements';
import { readConditional } from './conditions';
import { hoursScope } from './hours';
import { isNo, isYes } from './values';

export const opposite = (direction: TravelDirection): TravelDirection =>
  direction === 'forward' ? 'backward' : 'forward';

function flowOf(value: string | undefined): TravelDirection | undefined {
  if (isYes(value)) return 'forward';
  return value === '-1' || value === 'reverse' ? 'backward' : undefined;
}

export const isCircular = ({ junction }: Tags): boolean =>
  junction === 'roundabout' || junction === 'circular';

export function readOneWay(tags: Tags): TravelDirection | undefined {
  const value = tags['oneway:motor_vehicle'] ?? tags['oneway:vehicle'] ?? tags.oneway;
  if (isNo(value)) return undefined;
  return flowOf(value) ?? (isCircular(tags) || tags.highway === 'motorway' ? 'forward' : undefined);
}

/** A road that is one-way only for lorries, or at certain hours, is a two-way road with a ban. */
export function readOneWayBans(tags: Tags, mapDate: string): RoadBan[] {
  const bans: RoadBan[] = [];
  const forLorries = flowOf(tags['oneway:hgv']);
  if (forLorries) bans.push({ appliesTo: 'hgv', direction: opposite(forLorries) });
  const timed = tags['oneway:conditional'];
  for (const { value, condition, signed } of timed ? readConditional(timed, mapDate) : []) {
    const flow = flowOf(value);
    if (flow) {
      bans.push({ direction: opposite(flow), signed, ...hoursScope(condition.timetable?.ever) });
    }
  }
  return bans;
}
