import { distanceM, type LonLat, toLonLat } from '@wide-berth/core';

import type { PlaceRow } from '../gazetteer';
import type { PlaceIndex } from '../placeIndex';
import { findCandidates } from './candidates';
import { type Match, matcherFor, RESPACED, UNMATCHED } from './matching';
import { forgivingProbes, type Probe, strictProbes } from './probes';
import { respacings } from './spacing';
import { type QueryWord, readWords } from './spelling';

export interface Found extends Match {
  place: PlaceRow;
  score: number;
}

/** In the units of a match's cost: what the greatest city, and being next door, are worth. */
const IMPORTANCE_WORTH = 3;
const NEARNESS_WORTH = 2.2;
const HALF_AS_NEAR_M = 20_000;
const SPELLINGS_TRIED = 20;
/** A match that costs no more than this ends the search. */
const GOOD_ENOUGH = 2.2;
/** Anything that scores this much below the best is noise. */
const ALSO_RAN = 4;

function scoreOf(place: PlaceRow, { cost }: Match, near?: LonLat): number {
  const nearness = near
    ? 1 / (1 + Math.sqrt(distanceM(near, toLonLat(place)) / HALF_AS_NEAR_M))
    : 0;
  return (IMPORTANCE_WORTH * place.importance) / 100 + NEARNESS_WORTH * nearness - cost;
}

const likeliest = (words: QueryWord[]): QueryWord[] =>
  words.map((word) => ({ ...word, spellings: word.spellings.slice(0, SPELLINGS_TRIED) }));

/** Places by name and whereabouts, the best first. Each attempt is looser than the one before. */
export async function findByName(
  index: PlaceIndex,
  typed: string[],
  near?: LonLat,
): Promise<Found[]> {
  const { vocabulary } = index;
  const found = new Map<number, Found>();
  let lowestCost = Infinity;

  async function attempt(
    words: QueryWord[],
    probesOf: (words: QueryWord[]) => Probe[],
    extraCost = 0,
  ): Promise<void> {
    const matchOf = matcherFor(words);
    for (const place of await findCandidates(index, probesOf(likeliest(words)), near)) {
      const match = matchOf(place);
      match.cost += extraCost;
      if (match.cost >= (found.get(place.id)?.cost ?? Infinity)) continue;
      found.set(place.id, { ...match, place, score: scoreOf(place, match, near) });
      if (match.complete) lowestCost = Math.min(lowestCost, match.cost);
    }
  }

  const quick = readWords(vocabulary, typed, 'quick');
  await attempt(quick, strictProbes);
  if (lowestCost > GOOD_ENOUGH) {
    for (const words of respacings(vocabulary, quick)) await attempt(words, strictProbes, RESPACED);
  }
  if (lowestCost > GOOD_ENOUGH)
    await attempt(readWords(vocabulary, typed, 'thorough'), strictProbes);
  if (lowestCost > UNMATCHED && typed.length > 1) await attempt(quick, forgivingProbes);

  const ranked = [...found.values()].sort((a, b) => b.score - a.score || a.place.id - b.place.id);
  return ranked.filter(({ score }) => score > ranked[0].score - ALSO_RAN);
}
