import {
  formatMetres,
  isWrittenImperial,
  METRES_PER_MILE,
  METRES_PER_YARD,
  type SignedValue,
  toFeetInches,
} from '../units';

const MILES = 'one two three four five six seven eight nine ten'.split(' ');
const QUARTERS = ['a quarter of a mile', 'half a mile', 'three quarters of a mile', 'one mile'];

/** "100 yards", "half a mile" or "two miles", whatever units the screen shows. */
export function spokenDistance(metres: number): string {
  const yards = metres / METRES_PER_YARD;
  if (yards < 375) {
    const step = yards < 85 ? 10 : 50;
    return `${Math.max(step, Math.round(yards / step) * step)} yards`;
  }
  const miles = metres / METRES_PER_MILE;
  if (miles < 1.25) return QUARTERS[Math.min(4, Math.round(miles * 4)) - 1];
  if (miles < 1.75) return 'a mile and a half';
  return `${MILES[Math.round(miles) - 1] ?? Math.round(miles)} miles`;
}

/** A limit as its sign reads: "10 foot 6", "3.5 metres" or "7.5 tonnes". */
export function spokenLimit({ dimension, value, signed }: SignedValue): string {
  if (dimension === 'weight') return `${Math.floor(value * 10) / 10} tonnes`;
  if (!isWrittenImperial(signed)) return `${parseFloat(formatMetres(value, 'down'))} metres`;
  const { feet, inches } = toFeetInches(value, 'down');
  return inches === 0 ? `${feet} feet` : `${feet} foot ${inches}`;
}
