import type { LonLat } from '@wide-berth/core';

import type { PlaceIndex } from '../placeIndex';
import { findCandidates } from './candidates';
import { matcherFor, RESPACED } from './matching';
import { type Probe, strictProbes } from './probes';
import type { Found } from './ranking';
import { respacings } from './spacing';
import { COST, type QueryWord, readWord } from './spelling';

const SLIPS_TRIED = 14;
/** A match that costs no more than this ends the search. */
export const GOOD_ENOUGH = 2.2;
/** A short query is easily misread, so a guess at one needs this many results to stand alone. */
const SHORT_LIST = 5;
const SHORT_QUERY_WORDS = 2;

const likeliest = (words: QueryWord[]): QueryWord[] =>
  words.map((word) => {
    const slips = word.spellings.filter(({ cost }) => cost > COST.plural).slice(0, SLIPS_TRIED);
    return {
      ...word,
      spellings: [...word.spellings.filter(({ cost }) => cost <= COST.plural), ...slips],
    };
  });

/** The best match so far for each place, over ever looser attempts at one query. */
export class Attempts {
  readonly found = new Map<number, Found>();
  lowestCost = Infinity;

  constructor(
    private readonly index: PlaceIndex,
    private readonly near?: LonLat,
  ) {}

  async make(
    words: QueryWord[],
    probesOf: (words: QueryWord[]) => Probe[],
    extraCost = 0,
  ): Promise<void> {
    const matchOf = matcherFor(words);
    for (const place of await findCandidates(this.index, probesOf(likeliest(words)), this.near)) {
      const { cost, complete } = matchOf(place);
      this.offer({ place, cost: cost + extraCost, complete });
    }
  }

  offer(match: Found): void {
    if (match.cost >= (this.found.get(match.place.id)?.cost ?? Infinity)) return;
    this.found.set(match.place.id, match);
    if (match.complete) this.lowestCost = Math.min(this.lowestCost, match.cost);
  }
}

/** As typed, then with other spacings, then allowing a second slip. */
export async function matchEveryWord(
  index: PlaceIndex,
  words: QueryWord[],
  near?: LonLat,
): Promise<Attempts> {
  const { vocabulary } = index;
  const attempts = new Attempts(index, near);
  const isInDoubt = (): boolean =>
    attempts.lowestCost > GOOD_ENOUGH ||
    (attempts.lowestCost >= COST.completion &&
      words.length <= SHORT_QUERY_WORDS &&
      attempts.found.size < SHORT_LIST);

  await attempts.make(words, strictProbes);
  for (const respaced of isInDoubt() ? respacings(vocabulary, words) : []) {
    await attempts.make(respaced, strictProbes, RESPACED);
  }
  if (isInDoubt()) {
    const reread = words.map(({ typed, isOpen }) =>
      readWord(vocabulary, typed, isOpen, 'thorough'),
    );
    await attempts.make(reread, strictProbes);
  }
  return attempts;
}
