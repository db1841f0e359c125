import { type LonLat, toLonLat } from '@wide-berth/core';

import type { PlaceRow } from '../gazetteer';
import type { PlaceIndex } from '../placeIndex';
import { Attempts, GOOD_ENOUGH, matchEveryWord } from './attempts';
import { UNMATCHED } from './matching';
import { forgivingProbes, strictProbes, wholeNameProbes } from './probes';
import { type Found, rank } from './ranking';
import { type QueryWord, readWord } from './spelling';

/** For a match that is only somewhere around the settlement that was asked for. */
const OUTSIDE_SETTLEMENT = 2;

export const isSettlement = ({ place }: Found): boolean => place.kind === 'settlement';

async function matchWholeName(
  index: PlaceIndex,
  name: QueryWord[],
  predicate: (found: Found) => boolean,
  near?: LonLat,
): Promise<PlaceRow | undefined> {
  const attempts = new Attempts(index, near);
  await attempts.make(name, wholeNameProbes);
  const ranked = rank([...attempts.found.values()], near);
  return ranked.find((found) => found.complete && predicate(found))?.place;
}

/** A settlement named by a query's last words or its first, and the words left over. */
async function splitOffSettlement(
  index: PlaceIndex,
  words: QueryWord[],
  near?: LonLat,
): Promise<{ point: LonLat; rest: QueryWord[] } | null> {
  for (const name of [words.slice(-2), words.slice(-1), words.slice(0, 1)]) {
    if (name.length === words.length) continue;
    const settlement = await matchWholeName(index, name, isSettlement, near);
    if (!settlement) continue;
    return { point: toLonLat(settlement), rest: words.filter((word) => !name.includes(word)) };
  }
  return null;
}

const readWords = ({ vocabulary }: PlaceIndex, typed: string[]): QueryWord[] =>
  typed.map((word, i) => readWord(vocabulary, word, i === typed.length - 1, 'quick'));

/** Returns the best place that satisfies `predicate` and whose whole name is `typed`. */
export const findByWholeName = (
  index: PlaceIndex,
  typed: string[],
  predicate: (found: Found) => boolean,
  near?: LonLat,
): Promise<PlaceRow | undefined> => matchWholeName(index, readWords(index, typed), predicate, near);

/** Like `findByName` with no fallback passes, for a query that already has another interpretation. */
export async function findByNameStrictly(
  index: PlaceIndex,
  typed: string[],
  near?: LonLat,
): Promise<Found[]> {
  const attempts = new Attempts(index, near);
  await attempts.make(readWords(index, typed), strictProbes);
  return rank([...attempts.found.values()], near);
}

/** Places by name and whereabouts, the best first. */
export async function findByName(
  index: PlaceIndex,
  typed: string[],
  near?: LonLat,
): Promise<Found[]> {
  const words = readWords(index, typed);
  const attempts = await matchEveryWord(index, words, near);
  const isUnexplained = attempts.lowestCost > UNMATCHED && words.length > 1;
  const settlement = isUnexplained ? await splitOffSettlement(index, words, near) : null;
  const around = settlement && (await matchEveryWord(index, settlement.rest, settlement.point));
  for (const { place, cost } of around?.found.values() ?? []) {
    attempts.offer({ place, cost: cost + OUTSIDE_SETTLEMENT, complete: false });
  }
  if (isUnexplained && (around?.lowestCost ?? Infinity) > GOOD_ENOUGH)
    await attempts.make(words, forgivingProbes);
  return rank([...attempts.found.values()], settlement?.point ?? near);
}
