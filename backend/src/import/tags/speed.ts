import { CLASS_SPEED_LIMITS, type Nation, type TravelDirection } from '@wide-berth/core';

import type { Tags } from '../osm/elements';
import { memoise } from './memoise';
import { isYes, listOf } from './values';

export interface PostedSpeeds {
  forward: number | null;
  backward: number | null;
}

const MPH = /^(\d{1,2})\s*mph$/i;
const NATIONAL = CLASS_SPEED_LIMITS.car;
const LIT_STREET_MPH = 30;
const WELSH_LIT_STREET_MPH = 20;

const lowestMph = memoise((text: string): number | null => {
  const lowest = Math.min(...listOf(text).map((item) => Number(MPH.exec(item)?.[1])));
  return lowest > 0 && lowest <= NATIONAL.motorway ? lowest : null;
});

/** A bare number means km/h to the map and mph to most who typed it, so it gives nothing. */
export const readMph = (text: string | undefined): number | null =>
  text === undefined ? null : lowestMph(text);

const impliedMph = memoise((type: string, nation: string): number | null => {
  const [, region, kind] = /^(?:gb|uk)(-\w+)?[:_](.+)$/.exec(type.toLowerCase()) ?? [];
  if (!kind) return null;
  if (kind.startsWith('zone')) return readMph(`${kind.replace(/\D/g, '')} mph`);
  if (/restricted|urban/.test(kind)) {
    return region === '-wls' || nation === 'wales' ? WELSH_LIT_STREET_MPH : LIT_STREET_MPH;
  }
  const carriageway = /single|dual|motorway/.exec(kind)?.[0] as keyof typeof NATIONAL | undefined;
  return carriageway ? NATIONAL[carriageway] : null;
});

const typeOf = (tags: Tags): string | undefined => tags['maxspeed:type'] ?? tags['source:maxspeed'];

/** Only where the map says so: the lower, single-carriageway limits apply in doubt. */
export const isDualCarriageway = (tags: Tags): boolean =>
  isYes(tags.dual_carriageway) ||
  (isYes(tags.oneway) && (isYes(tags.expressway) || readMph(tags.maxspeed) === NATIONAL.dual)) ||
  (typeOf(tags) ?? tags.maxspeed ?? '').endsWith('dual');

function bothWaysMph(tags: Tags, nation?: Nation): number | null {
  const posted = readMph(tags.maxspeed);
  const type = typeOf(tags) ?? tags.maxspeed;
  if (posted !== null || type === undefined) return posted;
  if (!/^((gb|uk):)?(national|nsl)$/i.test(type)) return impliedMph(type, nation ?? '');
  return tags.highway === 'motorway' || isDualCarriageway(tags) ? NATIONAL.dual : NATIONAL.single;
}

export function readPostedSpeeds(
  tags: Tags,
  oneWay: TravelDirection | undefined,
  nation?: Nation,
): PostedSpeeds {
  const bothWays = bothWaysMph(tags, nation);
  const speeds = {
    forward: readMph(tags['maxspeed:forward']) ?? bothWays,
    backward: readMph(tags['maxspeed:backward']) ?? bothWays,
  };
  if (oneWay) return { forward: speeds[oneWay], backward: speeds[oneWay] };
  // A road's one limit is shown both ways, so a limit known only forwards is left out.
  return speeds.backward === null ? { forward: null, backward: null } : speeds;
}

/** The speed that mappers or an advisory sign say the road allows. */
export const readPracticalMph = (tags: Tags): number | null =>
  readMph(tags['maxspeed:practical'] ?? tags['maxspeed:advisory'] ?? tags['maxspeed:advised']);

export const isAverageSpeedZone = (tags: Tags): boolean =>
  (tags['maxspeed:enforcement'] ?? tags.enforcement ?? '').startsWith('average');
