import { type QueryWord, readWord, unlikelihoodOf } from './spelling';
import type { Vocabulary } from './vocabulary';

const SHORTEST_HALF = 2;
const READINGS_TRIED = 3;
/** Every word of a query has to be paid for, or two short ones would always beat one long one. */
const PER_WORD = 2.5;
const UNKNOWN_WORD = 6;
/** A reading this much less likely than the typed one is still worth a look. */
const BENEFIT_OF_DOUBT = 1;

const unlikelihoodOfAll = (words: QueryWord[]): number =>
  words.reduce(
    (sum, { spellings }) =>
      sum + PER_WORD + Math.min(UNKNOWN_WORD, ...spellings.slice(0, 2).map(unlikelihoodOf)),
    0,
  );

/** The likeliest readings of a query with one space put in or taken out. */
export function respacings(vocabulary: Vocabulary, words: QueryWord[]): QueryWord[][] {
  const read = (text: string, isOpen: boolean): QueryWord =>
    readWord(vocabulary, text, isOpen, 'quick');
  const readings: QueryWord[][] = [];
  words.forEach(({ typed, isOpen }, i) => {
    const next = words.at(i + 1);
    if (next) readings.push(words.toSpliced(i, 2, read(typed + next.typed, next.isOpen)));
    for (let at = SHORTEST_HALF; at <= typed.length - SHORTEST_HALF; at++) {
      const [head, tail] = [typed.slice(0, at), typed.slice(at)];
      if (!vocabulary.find(head) && !vocabulary.find(tail)) continue;
      readings.push(words.toSpliced(i, 1, read(head, false), read(tail, isOpen)));
    }
  });
  const asTyped = unlikelihoodOfAll(words);
  return readings
    .filter((reading) => reading.every(({ spellings }) => spellings.length > 0))
    .map((reading) => ({ reading, unlikelihood: unlikelihoodOfAll(reading) }))
    .filter(({ unlikelihood }) => unlikelihood < asTyped + BENEFIT_OF_DOUBT)
    .sort((a, b) => a.unlikelihood - b.unlikelihood)
    .slice(0, READINGS_TRIED)
    .map(({ reading }) => reading);
}
