import { isLink, type RoadFacts, type TravelDirection, type TurnDirection } from '@wide-berth/core';
import type { SignsByDirection, WaySigns } from '@wide-berth/router';

import type { Tags } from '../osm/elements';
import { listOf } from './values';

const ARROWS: ReadonlyMap<string, TurnDirection> = new Map([
  ['left', 'left'],
  ['slight_left', 'slight_left'],
  ['sharp_left', 'sharp_left'],
  ['right', 'right'],
  ['slight_right', 'slight_right'],
  ['sharp_right', 'sharp_right'],
  ['reverse', 'uturn'],
]);

const ROAD_NUMBER = /\b[MAB]\d{1,4}\b(?:\(M\))?/g;

const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

/** A lane that has no arrow, or merges, runs straight on. */
const readTurnLanes = (text: string): TurnDirection[][] =>
  text
    .split('|')
    .map((lane) =>
      distinct(lane.split(';').map((arrow) => ARROWS.get(arrow.trim()) ?? 'straight')),
    );

function signsFacing(tags: Tags, direction: TravelDirection, oneWay: boolean): WaySigns {
  // On a two-way road, a key with no direction could be meant for either.
  const read = (key: string): string | undefined =>
    tags[`${key}:${direction}`] ?? (oneWay ? tags[key] : undefined);
  const destinations = distinct(listOf(read('destination') ?? read('destination:lang:en')));
  const destinationRefs = distinct(listOf(read('destination:ref')));
  const junctionRef = tags['junction:ref'];
  const turnLanes = read('turn:lanes');
  return {
    ...(destinations.length > 0 && { destinations }),
    ...(destinationRefs.length > 0 && { destinationRefs }),
    ...(junctionRef && { junctionRef }),
    ...(turnLanes && { turnLanes: readTurnLanes(turnLanes) }),
  };
}

function hasSignKey(tags: Tags): boolean {
  for (const key in tags) {
    if (key.startsWith('destination') || key.startsWith('turn:') || key === 'junction:ref')
      return true;
  }
  return false;
}

/** Older mapping puts a slip road's sign on its first node, as `exit_to=A48 Newport;A467 Risca`. */
export function withExitSign(road: RoadFacts, tags: Tags, firstNode: Tags | undefined): Tags {
  const sign = firstNode?.exit_to;
  if (!sign || !isLink(road) || road.oneWay !== 'forward') return tags;
  const destination = sign.replace(ROAD_NUMBER, '').replace(/[,/]/g, ';');
  return { destination, 'destination:ref': sign.match(ROAD_NUMBER)?.join(';'), ...tags };
}

/** Signed destinations, junction numbers and lane arrows. */
export function readSigns(tags: Tags, oneWay?: TravelDirection): SignsByDirection | undefined {
  if (!hasSignKey(tags)) return undefined;
  let byDirection: SignsByDirection | undefined;
  for (const direction of oneWay ? [oneWay] : (['forward', 'backward'] as const)) {
    const signs = signsFacing(tags, direction, oneWay !== undefined);
    if (Object.keys(signs).length > 0) (byDirection ??= {})[direction] = signs;
  }
  return byDirection;
}
