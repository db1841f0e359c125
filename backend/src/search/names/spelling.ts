import { sql } from 'kysely';

import { SHORTEST_PREFIX, soundOf } from '../gazetteer';
import type { PlaceIndex } from '../placeIndex';
import { otherFormsOf } from './abbreviations';

/** A word in the index, and how many places have it in a name or in their context. */
interface KnownWord {
  word: string;
  inNames: number;
  inContexts: number;
}

export interface Spelling extends KnownWord {
  /** What it costs a match to have been meant by the typed word. */
  cost: number;
  /** Worth looking up at the first attempt. */
  likely: boolean;
}

export interface QueryWord {
  typed: string;
  /** The last word, which may be only half typed. */
  isOpen: boolean;
  /** The likeliest first. */
  spellings: Spelling[];
}

export const COST = { otherForm: 0.1, plural: 0.7, completion: 0.6, slip: 2, byEar: 2.8 };

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const CORRECTABLE = /^[a-z]{3,20}$/;
const SHORTEST_BY_EAR = 5;
const COMPLETIONS = 16;
const SOUND_ALIKES = 6;
/** A word this much rarer than a near neighbour may be a slip that a mapper made too. */
const SUSPICIOUSLY_RARE = 50;

/** Every word one dropped, added, changed or swapped letter away. */
export function slipsOf(word: string): Set<string> {
  const slips = new Set<string>();
  if (!CORRECTABLE.test(word)) return slips;
  for (let i = 0; i <= word.length; i++) {
    const [head, tail] = [word.slice(0, i), word.slice(i)];
    slips.add(head + tail.slice(1)).add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of LETTERS)
      slips.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  slips.delete(word);
  return slips;
}

const usesOf = ({ inNames, inContexts }: KnownWord): number => inNames + inContexts;

function costOf(word: string, typed: string, isOpen: boolean, slips: Set<string>): number {
  if (word === typed) return 0;
  if (otherFormsOf(typed).includes(word)) return COST.otherForm;
  if (isOpen && word.startsWith(typed)) return COST.completion;
  if (word === `${typed}s` || `${word}s` === typed) return COST.plural;
  return slips.has(word) ? COST.slip : COST.byEar;
}

const wordColumns = sql`word, in_names AS "inNames", in_contexts AS "inContexts"`;

/** For a half-typed word with a slip in it. */
const completionsOfAny = (index: PlaceIndex, stems: string[]): Promise<KnownWord[]> =>
  index.rows(sql<KnownWord>`
    SELECT DISTINCT found.* FROM unnest(${stems}::text[]) AS stem, LATERAL (
      SELECT ${wordColumns} FROM ${index.table('place_word')}
      WHERE word > stem AND word < stem || '{' ORDER BY word LIMIT 3
    ) AS found
    ORDER BY "inContexts" DESC, "inNames" DESC, word LIMIT ${COMPLETIONS}`);

async function readWord(index: PlaceIndex, typed: string, isOpen: boolean): Promise<QueryWord> {
  const slips = slipsOf(typed);
  const guesses = [typed, `${typed}s`, ...otherFormsOf(typed), ...slips];
  const isLong = slips.size > 0 && typed.length >= SHORTEST_BY_EAR;
  const stem = isOpen && typed.length >= SHORTEST_PREFIX ? typed : null;
  const from = sql`SELECT ${wordColumns} FROM ${index.table('place_word')}`;
  let known = await index.rows(sql<KnownWord>`
    ${from} WHERE word = ANY((SELECT string_to_array(${guesses.join(' ')}, ' '))::text[])
    UNION (${from} WHERE sound = ${isLong ? soundOf(typed) : null}
      ORDER BY in_names + in_contexts DESC LIMIT ${SOUND_ALIKES})
    UNION (${from} WHERE word > ${stem} AND word < ${stem} || '{'
      ORDER BY in_names + in_contexts DESC LIMIT ${COMPLETIONS})`);
  const isClose = ({ word }: KnownWord): boolean => costOf(word, typed, isOpen, slips) < COST.slip;
  if (isOpen && isLong && !known.some(isClose)) {
    const further = await completionsOfAny(index, [...slips]);
    known = [...new Map([...known, ...further].map((found) => [found.word, found])).values()];
  }

  const closeUses = Math.max(0, ...known.filter(isClose).map(usesOf));
  const spellings = known
    .map((found) => ({
      ...found,
      cost: costOf(found.word, typed, isOpen, slips),
      likely: isClose(found) || usesOf(found) > closeUses * SUSPICIOUSLY_RARE,
    }))
    .sort((a, b) => a.cost - b.cost || usesOf(b) - usesOf(a) || (a.word < b.word ? -1 : 1));
  return { typed, isOpen, spellings };
}

/** Finds the indexed words that each typed word may stand for. */
export async function readWords(index: PlaceIndex, typed: string[]): Promise<QueryWord[]> {
  const words: QueryWord[] = [];
  for (const [i, word] of typed.entries()) {
    words.push(await readWord(index, word, i === typed.length - 1));
  }
  return words;
}
