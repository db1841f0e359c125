import { SHORTEST_PREFIX } from '../gazetteer';
import { otherFormsOf } from './abbreviations';
import { ONE_SLIP } from './slips';
import { type KnownWord, usesOf, type Vocabulary } from './vocabulary';

export interface Spelling extends KnownWord {
  /** What it costs a match to have been meant by the typed word. */
  cost: number;
}

export interface QueryWord {
  typed: string;
  /** The last word, which may be only half typed. */
  isOpen: boolean;
  /** The likeliest first. */
  spellings: Spelling[];
  /** How many times names use any word that an open one could grow into. */
  stemUses: number;
}

/** `quick` corrects one slip, and only in a word that the map hardly knows. */
export type Effort = 'quick' | 'thorough';

export const COST = { otherForm: 0.1, completion: 0.6, plural: 0.7, slip: ONE_SLIP / 10 };

const COMPLETIONS = 16;
/** By the typed word's length: none, then two light slips, rising to almost any two. */
const SLIP_BUDGETS = [0, 0, 0, 31, 34, 38, 42];
const SHORTEST_MISTYPED_STEM = 4;
/** A word used less than this may be a slip that a mapper made too. */
const FAMILIAR_USES = 20;
const WORTH_OF_TENFOLD_USE = 0.35;

/** The cost, less a little for a common word. It orders guesses and never reaches a score. */
export const unlikelihoodOf = (spelling: Spelling): number =>
  spelling.cost - WORTH_OF_TENFOLD_USE * Math.log10(1 + usesOf(spelling));

/** Finds the indexed words that a typed word may stand for. */
export function readWord(
  vocabulary: Vocabulary,
  typed: string,
  isOpen: boolean,
  effort: Effort,
): QueryWord {
  const cheapest = new Map<string, Spelling>();
  const offer = (known: KnownWord | undefined, cost: number): void => {
    if (known && cost < (cheapest.get(known.word)?.cost ?? Infinity)) {
      cheapest.set(known.word, {
        word: known.word,
        inNames: known.inNames,
        inContexts: known.inContexts,
        cost,
      });
    }
  };
  offer(vocabulary.find(typed), 0);
  for (const form of otherFormsOf(typed)) offer(vocabulary.find(form), COST.otherForm);
  for (const form of [`${typed}s`, typed.replace(/s$/, '')])
    offer(vocabulary.find(form), COST.plural);
  const isCommon = [...cheapest.values()].some((known) => usesOf(known) >= FAMILIAR_USES);
  const isStem = isOpen && typed.length >= SHORTEST_PREFIX;
  const completions = isStem ? vocabulary.completions(typed, COMPLETIONS) : [];
  for (const known of completions) offer(known, COST.completion);

  const isShort = typed.length < SHORTEST_MISTYPED_STEM;
  const isFamiliar = isCommon || (isShort && completions.length > 0);
  const quickBudget = isFamiliar ? 0 : ONE_SLIP;
  const budget = Math.min(
    SLIP_BUDGETS[Math.min(typed.length, SLIP_BUDGETS.length - 1)],
    effort === 'quick' ? quickBudget : Infinity,
  );
  if (budget > 0 && !/\d/.test(typed)) {
    const stemInDoubt = isOpen && !isShort && (effort === 'thorough' || completions.length === 0);
    const stemBudget = stemInDoubt ? ONE_SLIP : 0;
    for (const near of vocabulary.near(typed, budget, stemBudget)) offer(near, near.slips / 10);
  }
  const spellings = [...cheapest.values()]
    .map((spelling) => ({
      spelling,
      order: spelling.cost === 0 ? -Infinity : unlikelihoodOf(spelling),
    }))
    .sort((a, b) => a.order - b.order)
    .map(({ spelling }) => spelling);
  return { typed, isOpen, spellings, stemUses: isStem ? vocabulary.usesOfStem(typed) : 0 };
}
