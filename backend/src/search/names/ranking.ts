import { distanceM, type LonLat, toLonLat } from '@wide-berth/core';

import type { PlaceRow } from '../gazetteer';
import type { Match } from './matching';

export interface Found extends Match {
  place: PlaceRow;
}

/** In the units of a match's cost: what the greatest city, and being next door, are worth. */
const IMPORTANCE_WORTH = 3;
const NEARNESS_WORTH = 2.2;
const HALF_AS_NEAR_M = 20_000;
/** Each namesake adds this share to a match's cost, so that one doubtful guess cannot fill the list. */
const PER_NAMESAKE = 0.25;
/** Anything that scores this much below the best is noise. */
const ALSO_RAN = 4;

function scoreOf({ place, cost }: Found, near?: LonLat): number {
  const nearness = near
    ? 1 / (1 + Math.sqrt(distanceM(near, toLonLat(place)) / HALF_AS_NEAR_M))
    : 0;
  return (IMPORTANCE_WORTH * place.importance) / 100 + NEARNESS_WORTH * nearness - cost;
}

export function rank(matches: Found[], near?: LonLat): Found[] {
  const scored = matches
    .map((found) => ({ found, score: scoreOf(found, near) }))
    .sort((a, b) => b.score - a.score || a.found.place.id - b.found.place.id);
  const contenders = scored.filter(({ score }) => score > scored[0].score - ALSO_RAN);
  const namesakesAbove = new Map<string, number>();
  for (const contender of contenders) {
    const { place, cost } = contender.found;
    const above = namesakesAbove.get(place.label) ?? 0;
    namesakesAbove.set(place.label, above + 1);
    contender.score -= above * PER_NAMESAKE * cost;
  }
  return contenders.sort((a, b) => b.score - a.score).map(({ found }) => found);
}
