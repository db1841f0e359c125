import type { Dimension, TravelDirection, VehicleGroup } from '@wide-berth/core';

import { memoise } from './memoise';
import { GROUP_BY_WORD, isAccessPurpose, isOtherUser } from './roadUsers';

/** What a key such as `maxweightrating:hgv:forward:conditional` says. */
export interface LimitKey {
  /** The first word, which ties an exemption to its limit. */
  family: string;
  dimension: Dimension;
  /** `forAccess` holds the limit for those with business there, and `except` lists who is exempt. */
  form: 'plain' | 'conditional' | 'forAccess' | 'except';
  appliesTo?: VehicleGroup;
  direction?: TravelDirection;
  physical?: true;
  inFeet?: true;
}

const DIMENSIONS: ReadonlyMap<string, Dimension> = new Map([
  ['maxheight', 'height'],
  ['maxwidth', 'width'],
  ['maxlength', 'length'],
  ['maxweight', 'weight'],
  ['maxweightrating', 'weight'],
  ['maxgcweight', 'weight'],
  ['maxgcweightrating', 'weight'],
]);
const REMARK =
  /^(sign(ed)?|source|notes?|type|comment|description|reason|ref|.*date|fixme|old|removed|proposed|enforcement)$/;

/** Null for any key that is no limit on our vehicles. An unknown qualifier leaves it binding. */
export const readLimitKey = memoise((text: string): LimitKey | null => {
  const [family, ...qualifiers] = text.toLowerCase().split(':');
  const dimension = DIMENSIONS.get(family);
  if (!dimension) return null;
  const key: LimitKey = { family, dimension, form: 'plain' };
  for (const word of qualifiers) {
    if (REMARK.test(word) || isOtherUser(word)) return null;
    if (word === 'conditional') key.form = word;
    else if (word.startsWith('except')) key.form = 'except';
    else if (isAccessPurpose(word)) key.form = 'forAccess';
    else if (word === 'forward' || word === 'backward') key.direction = word;
    else if (word === 'physical') key.physical = true;
    else if (word === 'ft' || word === 'imperial') key.inFeet = true;
    else if (word === 'hgv_articulated') key.appliesTo = 'hgv';
    else if (GROUP_BY_WORD.has(word)) key.appliesTo = GROUP_BY_WORD.get(word);
  }
  return key;
});
