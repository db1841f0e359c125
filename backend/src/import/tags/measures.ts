import { type Dimension, parseLengthM, parseLowest, parseWeightT } from '@wide-berth/core';

import { memoise } from './memoise';

export type Measure = Dimension | 'carriageway';

/** Outside these, a figure was meant in other units or for another key. */
const BELIEVABLE: Record<Measure, [least: number, most: number]> = {
  height: [0.5, 7.5],
  width: [0.3, 6],
  length: [2, 30],
  weight: [0.1, 200],
  carriageway: [0.3, 50],
};

/** Metres or tonnes: the lowest figure in the text. Null if it is unreadable or beyond belief. */
export const readMeasure = memoise((text: string, measure: Measure): number | null => {
  const value = parseLowest(text, measure === 'weight' ? parseWeightT : parseLengthM);
  const [least, most] = BELIEVABLE[measure];
  return value !== null && value >= least && value <= most ? value : null;
});
