import type { Dimension, Units } from '../model';
import { METRES_PER_INCH, roundToThousandths, thousandths } from './exact';
import { isWrittenImperial } from './parse';

/** A vehicle rounds up and the room for it rounds down, so a conversion never invents clearance. */
export type Rounding = 'up' | 'down';

export interface FeetInches {
  feet: number;
  inches: number;
}

/** A length that was entered in whole inches comes back as those inches, whichever the rounding. */
export function toFeetInches(metres: number, rounding: Rounding): FeetInches {
  let total = Math.round(metres / METRES_PER_INCH);
  const excess = thousandths(total * METRES_PER_INCH) - thousandths(metres);
  if (rounding === 'up' && excess < 0) total += 1;
  if (rounding === 'down' && excess > 0) total -= 1;
  return { feet: Math.floor(total / 12), inches: total % 12 };
}

/** `7'6"` */
export function formatFeetInches(metres: number, rounding: Rounding): string {
  const { feet, inches } = toFeetInches(metres, rounding);
  return `${feet}'${inches}"`;
}

const centimetres = (metres: number, rounding: Rounding): number =>
  (rounding === 'up' ? Math.ceil : Math.floor)(thousandths(metres) / 10);

/** `2.0 m`, `2.3 m` or `2.55 m` */
export const formatMetres = (metres: number, rounding: Rounding): string =>
  `${(centimetres(metres, rounding) / 100).toFixed(2).replace(/0$/, '')} m`;

export const formatLength = (metres: number, units: Units, rounding: Rounding): string =>
  (units === 'imperial' ? formatFeetInches : formatMetres)(metres, rounding);

export const formatWeight = (tonnes: number): string => `${roundToThousandths(tonnes)} t`;

/** Room to spare, or to lose: `15 cm`, `5 in`, `1.2 m` or `0.5 t`, with no sign. */
export function formatMargin(dimension: Dimension, spare: number, units: Units): string {
  const size = Math.abs(spare);
  if (dimension === 'weight') return formatWeight(size);
  const rounding = spare < 0 ? 'up' : 'down';
  if (units === 'metric') {
    return size < 1 ? `${centimetres(size, rounding)} cm` : formatMetres(size, rounding);
  }
  const { feet, inches } = toFeetInches(size, rounding);
  return feet === 0 ? `${inches} in` : formatFeetInches(size, rounding);
}

export interface SignedValue {
  dimension: Dimension;
  value: number;
  signed: string;
}

export interface LimitFigures {
  /** In the unit on the sign. */
  asSigned: string;
  /** In the other unit. Null for a weight, which has only one. */
  converted: string | null;
}

export function limitFigures({ dimension, value, signed }: SignedValue): LimitFigures {
  if (dimension === 'weight') return { asSigned: formatWeight(value), converted: null };
  const metric = formatMetres(value, 'down');
  const imperial = formatFeetInches(value, 'down');
  return isWrittenImperial(signed)
    ? { asSigned: imperial, converted: metric }
    : { asSigned: metric, converted: imperial };
}

/** `11'6" (3.5 m)`, `3.5 m (11'5")` or `7.5 t` */
export function formatLimit(limit: SignedValue): string {
  const { asSigned, converted } = limitFigures(limit);
  return converted === null ? asSigned : `${asSigned} (${converted})`;
}
