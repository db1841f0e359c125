import { type Bbox, cellKey, cellsCovering } from '@wide-berth/core';

// Every way of finding a place is a term in one inverted index, told apart by its first character.

export const SHORTEST_PREFIX = 2;
/** The first letters of a name's words are indexed, since too many words start with them to list. */
export const LONGEST_PREFIX = 4;
/** Each tier holds the most important eighth of the one before. Tier 0 is every place. */
export const TIER_RATIO = 8;
export const TOP_TIER = 3;
/** About 6 km and 45 km across. */
export const NEARBY_ZOOMS = { local: 12, regional: 9 } as const;

export const term = {
  nameWord: (word: string): string => word,
  wholeName: (key: string): string => `=${key}`,
  prefix: (letters: string): string => `-${letters}`,
  /** A word of the address, or for the kind of place. */
  contextWord: (word: string): string => `@${word}`,
  /**
   * A tier or grid square. The index walks the shortest list that a look-up names, and a whole
   * square's would be too long, so each is divided by how the words of its names start.
   */
  inScope: (scope: string, word: string): string => `${scope}-${word.slice(0, SHORTEST_PREFIX)}`,
};

export const tierScope = (tier: number): string => `^${tier}`;

export const squareScopes = (box: Bbox, zoom: number): string[] =>
  cellsCovering(box, zoom).map((cell) => `#${cellKey(cell)}`);
