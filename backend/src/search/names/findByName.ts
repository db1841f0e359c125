import { distanceM, type LonLat, toLonLat } from '@wide-berth/core';

import type { PlaceRow } from '../gazetteer';
import type { PlaceIndex } from '../placeIndex';
import { findCandidates } from './candidates';
import { type Match, matcherFor } from './matching';
import { forgivingProbes, type Probe, strictProbes } from './probes';
import { COST, type QueryWord, readWords, type Spelling } from './spelling';

export interface Found extends Match {
  place: PlaceRow;
  score: number;
}

/** In the units of a match's cost: what the greatest city, and being next door, are worth. */
const IMPORTANCE_WORTH = 3;
const NEARNESS_WORTH = 1.4;
const HALF_AS_NEAR_M = 20_000;
const SPELLINGS_TRIED = 24;
/** Anything that scores this much below the best is noise. */
const ALSO_RAN = 4;

function scoreOf(place: PlaceRow, { cost }: Match, near?: LonLat): number {
  const nearness = near
    ? 1 / (1 + Math.sqrt(distanceM(near, toLonLat(place)) / HALF_AS_NEAR_M))
    : 0;
  return (IMPORTANCE_WORTH * place.importance) / 100 + NEARNESS_WORTH * nearness - cost;
}

const keeping = (words: QueryWord[], fits: (spelling: Spelling) => boolean): QueryWord[] =>
  words.map((word) => ({
    ...word,
    spellings: word.spellings.filter(fits).slice(0, SPELLINGS_TRIED),
  }));

/** Places by name and whereabouts, the best first. Each attempt is looser than the one before. */
export async function findByName(
  index: PlaceIndex,
  typed: string[],
  near?: LonLat,
): Promise<Found[]> {
  const words = await readWords(index, typed);
  const matchOf = matcherFor(words);
  const found = new Map<number, Found>();
  let lowestCost = Infinity;

  async function attempt(probes: Probe[]): Promise<void> {
    for (const place of await findCandidates(index, probes, near)) {
      if (found.has(place.id)) continue;
      const match = matchOf(place);
      found.set(place.id, { ...match, place, score: scoreOf(place, match, near) });
      if (match.complete) lowestCost = Math.min(lowestCost, match.cost);
    }
  }

  const likely = keeping(words, (spelling) => spelling.likely);
  await attempt(strictProbes(likely));
  const hasOthers = words.some(({ spellings }) => spellings.some((spelling) => !spelling.likely));
  if (lowestCost > COST.slip && hasOthers) await attempt(strictProbes(keeping(words, () => true)));
  if (lowestCost === Infinity && words.length > 1) await attempt(forgivingProbes(likely));

  const ranked = [...found.values()].sort((a, b) => b.score - a.score || a.place.id - b.place.id);
  return ranked.filter(({ score }) => score > ranked[0].score - ALSO_RAN);
}
