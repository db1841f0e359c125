import type { Dimension, VehicleGroup } from '@wide-berth/core';

import { readTimetable, type Timetable } from './hours';
import { readMeasure } from './measures';
import { memoise } from './memoise';
import { GROUP_BY_WORD, isAccessPurpose, isOtherUser } from './roadUsers';

export interface SizeBound {
  dimension: Dimension;
  /** The greatest size on the small side of the bound. */
  value: number;
  signed: string;
}

/** The parts of a condition, all of which must hold. */
export interface Condition {
  forAccess?: true;
  timetable?: Timetable;
  over?: SizeBound;
  upTo?: SizeBound;
  group?: VehicleGroup;
  unreadable?: true;
}

export interface ConditionalValue {
  value: string;
  condition: Condition;
  /** The mapper's text for the condition. */
  signed: string;
}

const COMPARISON = /^(?:max)?(height|width|length|weight)(?:rating)?\s*([<>])(=?)\s*(.+)$/;
const PASSENGER_COUNT = /^(occupan(cy|ts)|seats|passengers)\s*>/;
// Closures that come and go with gates or lights. Read as permanent, they would shut the A9.
const PASSING_EVENT =
  /^(when )?(snow|ice|wet|fog|flood(ed|ing|s)?|(high.?)?(winds?|tides?|water)|(lights? )?flashing|(match|event|race).?(days?|s)?)$/;
const SEMICOLON_OUTSIDE_BRACKETS = /;(?![^(]*\))/;
const SMALLEST_STEP = 0.001;

const unwrap = (text: string): string => text.trim().replace(/^\(\s*(.*?)\s*\)$/s, '$1');

function readComparison([, name, operator, orEqual, signed]: string[]): Condition {
  const dimension = name as Dimension;
  const figure = readMeasure(signed, dimension);
  if (figure === null) return { unreadable: true };
  const figureIsOnLargeSide = (operator === '>') === (orEqual === '=');
  const bound = { dimension, signed, value: figureIsOnLargeSide ? figure - SMALLEST_STEP : figure };
  return operator === '>' ? { over: bound } : { upTo: bound };
}

/** Null for a term that none of our trips meets: other road users, the weather, dates gone by. */
function readTerm(term: string, mapDate: string): Condition | null {
  const lower = term.toLowerCase();
  const words = lower.replaceAll('"', '').split(/\s*(?:[;,]| or )\s*/);
  if (words.some(isAccessPurpose)) return { forAccess: true };
  if (words.every((word) => isOtherUser(word) || PASSING_EVENT.test(word))) return null;
  if (PASSENGER_COUNT.test(lower)) return null;
  const group = GROUP_BY_WORD.get(lower);
  if (group) return { group };
  const comparison = COMPARISON.exec(lower);
  if (comparison) return readComparison(comparison);
  const timetable = readTimetable(term, mapDate);
  if (!timetable) return { unreadable: true };
  return timetable.ever.length > 0 ? { timetable } : null;
}

function readCondition(text: string, mapDate: string): Condition | null {
  const terms = text.split(/\s+AND\s+/i).map(unwrap);
  const parts = terms.map((term) => readTerm(term, mapDate));
  if (parts.includes(null)) return null;
  const condition: Condition = Object.assign({}, ...parts);
  const timed = terms.filter((_, i) => parts[i]?.timetable);
  if (timed.length < 2) return condition;
  // "Mo-Fr AND 07:00-19:00" is one timetable.
  const timetable = readTimetable(timed.join(' '), mapDate);
  return timetable ? { ...condition, timetable } : { ...condition, unreadable: true };
}

function splitRules(text: string): string[] {
  const rules: string[] = [];
  for (const part of text.split(SEMICOLON_OUTSIDE_BRACKETS)) {
    if (part.trim() === '') continue;
    // Without brackets, a timetable's own semicolons look like the start of a new rule.
    if (part.includes('@') || rules.length === 0) rules.push(part);
    else rules[rules.length - 1] += `;${part}`;
  }
  return rules.map(unwrap);
}

/** Reads `value @ condition; …`, leaving out the rules that none of our trips can meet. */
export const readConditional = memoise((text: string, mapDate: string): ConditionalValue[] =>
  splitRules(text).flatMap((rule) => {
    const [value, ...rest] = rule.split('@');
    const signed = rest.join('@').replace(/[()]/g, '').trim();
    const condition = signed ? readCondition(signed, mapDate) : { unreadable: true as const };
    return condition ? { value: value.trim(), condition, signed } : [];
  }),
);

/** An exemption is granted only where its whole condition is this one part. */
export const isOnly = <Part extends keyof Condition>(
  condition: Condition,
  part: Part,
): condition is Condition & Required<Pick<Condition, Part>> =>
  part in condition && Object.keys(condition).length === 1;
