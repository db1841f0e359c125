import fc from 'fast-check';

import { SlipTable } from './slips';
import { Vocabulary } from './vocabulary';

const check = (property) => fc.assert(property, { seed: 20_270_107, numRuns: 300 });

const word = fc.string({ unit: fc.constantFrom(...'aekls1'), minLength: 1, maxLength: 6 });
const wordList = fc.uniqueArray(word, { maxLength: 60, size: 'max' }).map((words) => words.sort());

function slipsBetween(typed: string, meant: string) {
  const table = new SlipTable(typed, meant.length);
  [...meant].forEach((letter, i) => table.extend(i + 1, letter.charCodeAt(0)));
  return table.costAt(meant.length);
}

it('charges least for the commonest slips', () => {
  const costs = ['road', 'roaad', 'raod', 'roed', 'rosd', 'roxad', 'roam'].map((typed) =>
    slipsBetween(typed, 'road'),
  );
  expect(costs[0]).toBe(0);
  expect(costs).toEqual([...new Set(costs)].sort((a, b) => a - b));
});

it('finds exactly the words that comparing with each one finds', () => {
  check(
    fc.property(wordList, word, fc.integer({ min: 24, max: 45 }), (words, typed, budget) => {
      const found = new Vocabulary(words).near(typed, budget).map((near) => near.word);
      expect(found).toEqual(words.filter((meant) => slipsBetween(typed, meant) <= budget));
    }),
  );
});

it('knows its own words, and completes a stem with the most used', () => {
  check(
    fc.property(wordList, word, (words, stem) => {
      const vocabulary = new Vocabulary(
        words,
        words.flatMap((_, i) => [1, i]),
      );
      const longer = words.filter((each) => each.startsWith(stem));
      expect(vocabulary.find(stem)?.word).toBe(words.find((each) => each === stem));
      expect(vocabulary.usesOfStem(stem)).toBe(longer.length);
      expect(vocabulary.completions(stem, 3).map((known) => known.word)).toEqual(
        longer.toReversed().slice(0, 3),
      );
    }),
  );
});
