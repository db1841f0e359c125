/** Each group is the spellings of one word. */
const GROUPS = `
  street st str, saint st, saints sts, road rd, avenue ave av, lane ln, drive dr drv, close cl,
  crescent cres cr, court ct crt, place pl, square sq, terrace ter terr tce, gardens gdns,
  grove gr grv, green grn, park pk, parade pde, boulevard blvd, way wy, mount mt, fort ft,
  great gt, little lt, upper upr, lower lwr, north n nth, south s sth, east e, west w,
  industrial ind, estate est, station stn, hospital hosp, centre center ctr, house hse ho,
  farm fm, cottage cott, cottages cotts, market mkt, bridge br, roundabout rbt,
  junction jct jcn jn junc j, university uni, upon on, and n
`;

const ALTERNATIVES = new Map<string, string[]>();
for (const group of GROUPS.split(',')) {
  const words = group.trim().split(' ');
  for (const word of words) {
    const others = words.filter((other) => other !== word);
    ALTERNATIVES.set(word, [...(ALTERNATIVES.get(word) ?? []), ...others]);
  }
}

export const otherFormsOf = (word: string): string[] => ALTERNATIVES.get(word) ?? [];

/** A word common enough to be abbreviated does not say where a place is. */
export const isGeneric = (word: string): boolean => word.length > 3 && ALTERNATIVES.has(word);

const FILLERS = new Set(
  'the of and at in on upon near nr y yr uk england scotland wales'.split(' '),
);

/** Words that people add or leave out freely. */
export const isFiller = (word: string): boolean => FILLERS.has(word);
