import { memoise } from './memoise';
import { isAccessPurpose } from './roadUsers';
import { listOf } from './values';

/** From the most permissive. */
const ACCESS_LEVELS = ['open', 'destination', 'private', 'closed'] as const;
export type AccessLevel = (typeof ACCESS_LEVELS)[number];

const OPEN = /^(yes|designated|permissive|official|public|toll|discouraged|unsuitable|none)$/;
const CLOSED =
  /^(no|closed|agricultural|forestry|military|emergency|police|psv|bus|taxi|construction)$/;
const UNSTATED = /^(unknown|fixme|variable|conditional)$/;

function levelOfWord(word: string): AccessLevel {
  if (OPEN.test(word)) return 'open';
  if (isAccessPurpose(word)) return 'destination';
  // Permits, residents, staff and words never seen before all let someone in, but not through.
  return CLOSED.test(word) ? 'closed' : 'private';
}

/** The most permissive level that a value lists, or undefined if it says nothing. */
export const readAccessLevel = memoise((text: string): AccessLevel | undefined => {
  const levels = listOf(text.toLowerCase())
    .filter((word) => !UNSTATED.test(word))
    .map(levelOfWord);
  return ACCESS_LEVELS.find((level) => levels.includes(level));
});

export const isLooser = (level: AccessLevel, than: AccessLevel): boolean =>
  ACCESS_LEVELS.indexOf(level) < ACCESS_LEVELS.indexOf(than);
