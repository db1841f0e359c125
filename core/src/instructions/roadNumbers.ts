const SMALL_NUMBERS = (
  'oh one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const COMPASS_SUFFIXES: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

const ROAD_NUMBER = /\b([ABM]) ?([1-9]\d{0,3})\b(?: ?\((M|T)\))?(?: ?\(([NESW])\))?/g;

function sayUnderHundred(value: number): string {
  if (value < 20) return SMALL_NUMBERS[value];
  const tens = TENS[Math.floor(value / 10) - 2];
  return value % 10 === 0 ? tens : `${tens}-${SMALL_NUMBERS[value % 10]}`;
}

function sayDigits(digits: string): string {
  if (digits.length <= 2) return sayUnderHundred(Number(digits));
  const first = SMALL_NUMBERS[Number(digits[0])];
  if (/^\d00$/.test(digits)) return `${first} hundred`;
  if (/^\d000$/.test(digits)) return `${first} thousand`;
  return [...digits].map((digit) => SMALL_NUMBERS[Number(digit)]).join(' ');
}

/** Spells out each road number in a text as people say it: "A three oh three". */
export const sayRoadNumbers = (text: string): string =>
  text.replace(ROAD_NUMBER, (_, letter: string, digits: string, kind?: string, compass?: string) =>
    [letter, sayDigits(digits), kind === 'M' && kind, compass && COMPASS_SUFFIXES[compass]]
      .filter(Boolean)
      .join(' '),
  );
