import {
  roundDistance,
  type Burden,
  type HazardKind,
  type LastMile,
  type Units,
} from '@wide-berth/core';
import { t } from 'i18next';

import { burdenInWords, distanceInWords } from './quantities';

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
    singleTrack > 0 && t('routes:briefing.lastMile.passingPlaces', { count: passingPlaceCount }),
    part('narrow', narrow - singleTrack),
    isAll(unknown) ? t('routes:briefing.lastMile.allUnknown') : part('unknown', unknown),
  ].filter((fact) => fact !== false);
}

function hazardFacts({ hazards }: LastMile): string[] {
  const counts = new Map<HazardKind, number>();
  for (const { kind } of hazards) counts.set(kind, (counts.get(kind) ?? 0) + 1);
  return [...counts].map(([kind, count]) =>
    t(`routes:briefing.lastMile.hazards.${kind}`, { count }),
  );
}

/** `The last 1.2 miles are lanes: 0.4 miles of single track, 3 passing places mapped, one ford.` */
export function lastMileSentence(lastMile: LastMile, units: Units): string {
  const { value, unit } = roundDistance(lastMile.lengthM, units);
  const { roads } = lastMile;
  const opening =
    value === 1
      ? t(`routes:briefing.lastMile.${roads}.${unit === 'mi' ? 'mile' : 'kilometre'}`)
      : t(`routes:briefing.lastMile.${roads}.several`, {
          distance: distanceInWords(lastMile.lengthM, units),
        });
  const facts = [...widthFacts(lastMile, units), ...hazardFacts(lastMile)].join(', ');
  return t('routes:briefing.lastMile.sentence', {
    opening,
    facts: facts || t('routes:briefing.lastMile.nothing'),
  });
}
