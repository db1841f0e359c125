import { type LonLat, toLonLat } from '@wide-berth/core';

import type { PlaceIndex } from '../placeIndex';
import { Attempts, GOOD_ENOUGH, matchEveryWord } from './attempts';
import { UNMATCHED } from './matching';
import { forgivingProbes, wholeNameProbes } from './probes';
import { type Found, rank } from './ranking';
import { type QueryWord, readWord } from './spelling';

/** For a match that is only somewhere around the settlement that was asked for. */
const OUTSIDE_SETTLEMENT = 2;

async function settlementCalled(
  index: PlaceIndex,
  name: QueryWord[],
  near?: LonLat,
): Promise<LonLat | undefined> {
  const attempts = new Attempts(index, near);
  await attempts.make(name, wholeNameProbes);
  const settlement = rank([...attempts.found.values()], near).find(
    ({ place, complete }) => complete && place.kind === 'settlement',
  );
  return settlement && toLonLat(settlement.place);
}

/** A settlement named by a query's last words or its first, and the words left over. */
async function splitOffSettlement(
  index: PlaceIndex,
  words: QueryWord[],
  near?: LonLat,
): Promise<{ point: LonLat; rest: QueryWord[] } | null> {
  for (const name of [words.slice(-2), words.slice(-1), words.slice(0, 1)]) {
    if (name.length === words.length) continue;
    const point = await settlementCalled(index, name, near);
    if (point) return { point, rest: words.filter((word) => !name.includes(word)) };
  }
  return null;
}

const readWords = ({ vocabulary }: PlaceIndex, typed: string[]): QueryWord[] =>
  typed.map((word, i) => readWord(vocabulary, word, i === typed.length - 1, 'quick'));

export const findSettlement = (
  index: PlaceIndex,
  typed: string[],
  near?: LonLat,
): Promise<LonLat | undefined> => settlementCalled(index, readWords(index, typed), near);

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
