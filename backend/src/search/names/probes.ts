import { LONGEST_PREFIX, SHORTEST_PREFIX, term } from '../gazetteer';
import { isFiller, isGeneric } from './abbreviations';
import type { QueryWord, Spelling } from './spelling';

/** One look-up in the index: places that have some term from every group. */
export interface Probe {
  groups: string[][];
  /** At most how many places its narrowest group matches. */
  breadth: number;
  /** Every match has a name, or a word in one, that starts like one of these. */
  starts: string[];
}

interface Group {
  terms: string[];
  breadth: number;
  /** Present if the group matches only names. */
  starts?: string[];
}

const WHOLE_NAMES_TRIED = 40;
/** Such as "road". Where two other groups narrow a probe, checking these is left to the scoring. */
const EVERYDAY_BREADTH = 100_000;

function probeOf(all: Group[]): Probe[] {
  if (all.length === 0 || all.some(({ terms }) => terms.length === 0)) return [];
  const byBreadth = all.toSorted((a, b) => a.breadth - b.breadth);
  const groups = byBreadth.filter(({ breadth }, i) => i < 2 || breadth < EVERYDAY_BREADTH);
  const starts = byBreadth.find((group) => group.starts)?.starts ?? [];
  return [{ groups: groups.map(({ terms }) => terms), breadth: groups[0].breadth, starts }];
}

const total = (spellings: Spelling[], field: 'inNames' | 'inContexts'): number =>
  spellings.reduce((sum, spelling) => sum + spelling[field], 0);

function inName({ typed, isOpen, spellings, stemUses }: QueryWord): Group {
  const byPrefix = isOpen && typed.length >= SHORTEST_PREFIX && typed.length <= LONGEST_PREFIX;
  const listed = spellings.filter(
    ({ word, inNames }) => inNames > 0 && !(byPrefix && word.startsWith(typed)),
  );
  const words = listed.map(({ word }) => word);
  const prefixes = byPrefix ? [typed] : [];
  return {
    terms: [...words.map(term.nameWord), ...prefixes.map(term.prefix)],
    breadth: total(listed, 'inNames') + (byPrefix ? stemUses : 0),
    starts: [...words, ...prefixes],
  };
}

const inContext = ({ spellings }: QueryWord): Group => ({
  terms: spellings
    .filter(({ inContexts }) => inContexts > 0)
    .map(({ word }) => term.contextWord(word)),
  breadth: total(spellings, 'inContexts'),
});

const anyOf = (groups: Group[]): Group => ({
  terms: groups.flatMap(({ terms }) => terms),
  breadth: groups.reduce((sum, { breadth }) => sum + breadth, 0),
});

/** The likeliest whole names that these words spell. Spaces are ignored, so "sea view" is "seaview". */
function asWholeName(words: QueryWord[]): Group {
  let names = [{ key: '', cost: 0 }];
  for (const { typed, spellings } of words) {
    const others = spellings.filter(({ word }) => word !== typed);
    const options = [{ word: typed, cost: others.length < spellings.length ? 0 : 1 }, ...others];
    if (isFiller(typed)) options.push({ word: '', cost: 0 });
    names = names
      .flatMap((name) =>
        options.map(({ word, cost }) => ({ key: name.key + word, cost: name.cost + cost })),
      )
      .sort((a, b) => a.cost - b.cost)
      .slice(0, WHOLE_NAMES_TRIED);
  }
  const keys = [words.map(({ typed }) => typed).join(''), ...names.map(({ key }) => key)];
  const withArticle = keys.slice(0, 3).map((key) => `the${key}`);
  const starts = [...new Set([...keys, ...withArticle])];
  return { terms: starts.map(term.wholeName), breadth: 0, starts };
}

/** Fillers and single letters are left to the scoring, unless there is nothing else. */
function telling(words: QueryWord[]): QueryWord[] {
  const kept = words.filter(({ typed }) => !isFiller(typed) && !/^\D$/.test(typed));
  return kept.length > 0 ? kept : words;
}

/** The ways to read a query as a name, with where it is before or after. */
function splitsOf(words: QueryWord[]): [name: QueryWord[], where: QueryWord[]][] {
  return words.flatMap((_, i): [QueryWord[], QueryWord[]][] => {
    const [head, tail] = [words.slice(0, i + 1), words.slice(i + 1)];
    return tail.length === 0
      ? [[head, tail]]
      : [
          [head, tail],
          [tail, head],
        ];
  });
}

function partOfName(words: QueryWord[]): Probe[] {
  const named = words.map(inName);
  if (words.length < 2) return probeOf(named);
  const anywhere = words.map((word, i) => anyOf([named[i], inContext(word)]));
  const someInName = { ...anyOf(named), starts: named.flatMap(({ starts = [] }) => starts) };
  return [...probeOf(named), ...probeOf([...anywhere, someInName])];
}

export const wholeNameProbes = (words: QueryWord[]): Probe[] => probeOf([asWholeName(words)]);

/** Looks for places that account for every word. */
export const strictProbes = (words: QueryWord[]): Probe[] => [
  ...splitsOf(words)
    .filter(([, where]) => where.length !== 1 || !isGeneric(where[0].typed))
    .flatMap(([name, where]) => probeOf([asWholeName(name), ...telling(where).map(inContext)])),
  ...partOfName(telling(words)),
];

/** For a query with words that the map does not hold, such as an old county or a flat's name. */
export function forgivingProbes(words: QueryWord[]): Probe[] {
  const known = telling(words).filter(({ spellings }) => spellings.length > 0);
  const lessOne = known.map((left) => known.filter((word) => word !== left));
  return [
    ...splitsOf(words).flatMap(([name, where]) => [
      ...probeOf([asWholeName(name), anyOf(telling(where).map(inContext))]),
      ...(name.length >= where.length ? wholeNameProbes(name) : []),
    ]),
    ...(known.length < telling(words).length ? [known] : lessOne).flatMap((some) =>
      partOfName(some).slice(-1),
    ),
  ];
}
