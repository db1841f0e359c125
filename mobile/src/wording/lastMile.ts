import {
  MILD_STUB_MAX_M,
  roundDistance,
  type Burden,
  type LastMile,
  type PlannedRoute,
  type Units,
} from '@wide-berth/core';
import { t } from 'i18next';

import { describeHazardCounts } from './hazards';
import { burdenInWords, distanceInWords } from './quantities';
import { roadInSentence, spaced } from './roadNames';

function widthFacts({ lengthM, mileage, passingPlaceCount }: LastMile, units: Units): string[] {
  const { singleTrack, narrow, unknown, restricted } = mileage;
  const isAll = (metres: number): boolean => lengthM - metres < 1;
  const part = (road: Burden['road'], metres: number): string | false =>
    metres >= 1 && burdenInWords({ road, metres }, units);
  return [
    restricted > 0 && t('routes:briefing.lastMile.restricted'),
    isAll(singleTrack)
      ? t('routes:briefing.lastMile.allSingleTrack')
      : part('singleTrack', singleTrack),
    singleTrack >= MILD_STUB_MAX_M &&
      t('routes:briefing.lastMile.passingPlaces', { count: passingPlaceCount }),
    part('narrow', narrow - singleTrack),
    isAll(unknown) ? t('routes:briefing.lastMile.allUnknown') : part('unknown', unknown),
  ].filter((fact) => fact !== false);
}

/** A main road may be single track, so the sentence gives its name instead of its class. */
function describeArrival({ roads, lastSegment }: LastMile, route: PlannedRoute): string | null {
  const road = route.segments[lastSegment];
  if (roads !== 'mainRoad' || !(road.name || road.ref)) return null;
  return t('routes:briefing.lastMile.arrival', { road: roadInSentence(road) });
}

/** `The last 1.2 miles are lanes: 0.4 miles of single track, 3 passing places mapped, one ford.` */
export function describeLastMile(lastMile: LastMile, route: PlannedRoute, units: Units): string {
  const { value, unit } = roundDistance(lastMile.lengthM, units);
  const singularKey = unit === 'mi' ? 'mile' : 'kilometre';
  const distanceKey = value === 1 ? singularKey : 'several';
  const opening = t(`routes:briefing.lastMile.${lastMile.roads}.${distanceKey}`, {
    distance: distanceInWords(lastMile.lengthM, units),
  });
  const facts = [...widthFacts(lastMile, units), ...describeHazardCounts(lastMile.hazards)].join(
    ', ',
  );
  const summary = t('routes:briefing.lastMile.sentence', {
    opening,
    facts: facts || t('routes:briefing.lastMile.nothing'),
  });
  return spaced(describeArrival(lastMile, route), summary);
}
