import { METRES_PER_INCH, roundToThousandths } from './exact';

type UnitTable = readonly [spellings: RegExp, factor: number][];

const LENGTH_UNITS: UnitTable = [
  [/^(|m|mt|mtrs?|met(re|er)s?)$/, 1],
  [/^(cm|centimet(re|er)s?)$/, 0.01],
  [/^(mm|millimet(re|er)s?)$/, 0.001],
  [/^("|ins?|inch(es)?)$/, METRES_PER_INCH],
  [/^('|ft|foot|feet)$/, 12 * METRES_PER_INCH],
];

const WEIGHT_UNITS: UnitTable = [
  [/^(|t|tonnes?|tons?)$/, 1],
  [/^(kgs?|kilos?|kilograms?)$/, 0.001],
  [/^st$/, 0.90718474],
  [/^lt$/, 1.01604691],
  [/^lbs?$/, 0.00045359237],
];

const QUANTITY = /^(\d+(?:[.,]\d+)?|[.,]\d+) ?([a-z'"]*)$/;
const FEET_AND_INCHES =
  /^(\d+) ?(?:'|ft\.?|foot|feet)[ ,-]{0,3}(\d+(?:[.,]\d+)?) ?(?:"|ins?|inch(?:es)?)?$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;
/** Units no bigger than this are counted in thousands, so a comma there groups digits. */
const SMALL_UNIT = 0.001;

const tidy = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[‘’′`´]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/ ?½/, '.5')
    .trim()
    .replace(/\.$/, '');

const decimal = (digits: string): number => Number(digits.replace(',', '.'));

function positive(value: number): number | null {
  const rounded = roundToThousandths(value);
  return rounded > 0 && Number.isFinite(rounded) ? rounded : null;
}

function parseQuantity(tidied: string, units: UnitTable): number | null {
  const match = QUANTITY.exec(tidied);
  const factor = match && units.find(([spellings]) => spellings.test(match[2]))?.[1];
  if (!match || !factor) return null;
  const grouped = factor <= SMALL_UNIT && GROUPED_THOUSANDS.test(match[1]);
  return positive(decimal(grouped ? match[1].replace(',', '') : match[1]) * factor);
}

/** Metres, to the millimetre, from text such as `2,3`, `230 cm` or `7'6"`. Null if unreadable. */
export function parseLengthM(text: string): number | null {
  const tidied = tidy(text);
  const match = FEET_AND_INCHES.exec(tidied);
  if (!match) return parseQuantity(tidied, LENGTH_UNITS);
  const inches = decimal(match[2]);
  return inches < 12 ? positive((Number(match[1]) * 12 + inches) * METRES_PER_INCH) : null;
}

/** Tonnes, to the kilogram, from text such as `3,5`, `7.5 t` or `3,500 kg`. Null if unreadable. */
export const parseWeightT = (text: string): number | null =>
  parseQuantity(tidy(text), WEIGHT_UNITS);

/**
 * The lowest of the values that a mapper listed, as in `4.1;3.9` or `4.4 m (14'6")`.
 * Null if any is unreadable, since that one might be the lowest.
 */
export function parseLowest(text: string, parse: (text: string) => number | null): number | null {
  const parts = text.split(/[;|()]/).filter((part) => part.trim() !== '');
  const values = parts.map(parse).filter((value) => value !== null);
  return values.length > 0 && values.length === parts.length ? Math.min(...values) : null;
}

/** Whether a length's first figure is in feet or inches. */
export const isWrittenImperial = (text: string): boolean =>
  /^[\d., ]+('|"|ft|foot|feet|in)/.test(tidy(text));
