import type { PlaceRow } from '../gazetteer';
import { isFiller } from './abbreviations';
import { COST, type QueryWord } from './spelling';

export interface Match {
  /** 0 for a query that is exactly the place's name, and more the worse it fits. */
  cost: number;
  /** Every telling word of the query is accounted for. */
  complete: boolean;
}

interface Reader {
  typed: string;
  costOf(word: string): number;
}

/** The words for where a place is, and for what it is near. */
type Context = string[][];

const IN_CONTEXT = [0.4, 1.1];
export const UNMATCHED = 5;
const UNMATCHED_FILLER = 0.3;
/** For a name of which nothing was typed, and in proportion for the rest. */
const NAME_LEFT_OUT = 3;
const FILLER_WEIGHT = 0.1;
const OUT_OF_ORDER = 0.5;
const STARTS_MID_NAME = 0.3;
export const RESPACED = 0.3;
const OTHER_NAME = 0.15;
const NO_MATCH: Match = { cost: Infinity, complete: false };

function readerOf({ typed, isOpen, spellings }: QueryWord): Reader {
  const costs = new Map(spellings.map(({ word, cost }) => [word, cost]));
  return {
    typed,
    costOf: (word) =>
      costs.get(word) ?? (isOpen && word.startsWith(typed) ? COST.completion : Infinity),
  };
}

const weightOf = (words: string[]): number =>
  words.reduce((sum, word) => sum + (isFiller(word) ? FILLER_WEIGHT : 1), 0);

/** The cost of typed words that are not in the name. */
function matchContext(readers: Reader[], context: Context): Match {
  const match = { cost: 0, complete: true };
  for (const { typed, costOf } of readers) {
    let cost = isFiller(typed) ? UNMATCHED_FILLER : UNMATCHED;
    context.forEach((words, looseness) => {
      for (const word of words) cost = Math.min(cost, costOf(word) + IN_CONTEXT[looseness]);
    });
    match.cost += cost;
    if (cost === UNMATCHED) match.complete = false;
  }
  return match;
}

const hasDigit = (word: string): boolean => /\d/.test(word);

function matchByWord(readers: Reader[], name: string[], context: Context): Match {
  const pairs = readers
    .flatMap((reader) =>
      name.map((word, position) => ({ reader, position, cost: reader.costOf(word) })),
    )
    .filter(
      ({ reader, cost }) => cost <= COST.plural || cost < matchContext([reader], context).cost,
    )
    .sort((a, b) => a.cost - b.cost);
  const positions = new Map<Reader, number>();
  const taken = new Set<number>();
  let cost = 0;
  for (const pair of pairs) {
    if (positions.has(pair.reader) || taken.has(pair.position)) continue;
    positions.set(pair.reader, pair.position);
    taken.add(pair.position);
    cost += pair.cost;
  }
  if (taken.size === 0) return NO_MATCH;

  const order = readers.flatMap((reader) => positions.get(reader) ?? []);
  if (order.some((position, i) => position < order[i - 1])) cost += OUT_OF_ORDER;
  if (!taken.has(name.findIndex((word) => !isFiller(word)))) cost += STARTS_MID_NAME;
  const untypedWords = name.filter((_, i) => !taken.has(i));
  cost += (NAME_LEFT_OUT * weightOf(untypedWords)) / weightOf(name);
  const unusedReaders = readers.filter((reader) => !positions.has(reader));
  // Junction 27 is not an approximate match for junction 26.
  const unusedNumbers = unusedReaders.filter(({ typed }) => hasDigit(typed));
  if (untypedWords.some(hasDigit) && !matchContext(unusedNumbers, context).complete)
    return NO_MATCH;
  const rest = matchContext(unusedReaders, context);
  return { ...rest, cost: cost + rest.cost };
}

/** Where a run of typed words is the name with its spaces put elsewhere. */
function matchRespaced(readers: Reader[], name: string[], context: Context): Match[] {
  const key = name.join('');
  for (let first = 0; first < readers.length; first++) {
    let run = '';
    for (let last = first; last < readers.length && key.startsWith(run); last++) {
      run += readers[last].typed;
      if (run !== key) continue;
      const rest = matchContext(readers.toSpliced(first, last - first + 1), context);
      return [{ ...rest, cost: RESPACED + rest.cost }];
    }
  }
  return [];
}

/** Gives a function that says how well a place, under the best of its names, fits the query. */
export function matcherFor(words: QueryWord[]): (place: PlaceRow) => Match {
  const readers = words.map(readerOf);
  return (place) => {
    const context = place.context.split('|').map((text) => text.split(' '));
    return place.names
      .split('|')
      .flatMap((text, i) => {
        const name = text.split(' ');
        const matches = [
          matchByWord(readers, name, context),
          ...matchRespaced(readers, name, context),
        ];
        return matches.map((match) => ({ ...match, cost: match.cost + (i > 0 ? OTHER_NAME : 0) }));
      })
      .reduce((best, match) => (match.cost < best.cost ? match : best));
  };
}
