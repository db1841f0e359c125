import { type SearchResult, toLonLat } from '@wide-berth/core';
import { sql } from 'kysely';
import { fix, toNormalised, validOutcode } from 'postcode';

import { MAX_RESULTS, type PlaceIndex } from './placeIndex';
import { addresserAround } from './settlements';

interface PostcodePoint {
  code: string;
  lon: number;
  lat: number;
}

/** It has a digit, and is not a road number with a town half typed, as `m40 oxf` is. */
const MISREAD_POSTCODE = /^(?![abm]\d+[a-z]{3}$)[a-z].*\d/;
/** No district ends in O or I, but `fix` accepts any letter there. */
const MISREAD_DISTRICT_SUFFIX = /(?<=^[A-Z]{1,2}\d)[OI](?= )/;
const PART_OF_INWARD_CODE = /^\d[A-Z]?$/;

/** Also reads O for 0 and I for 1, and the reverse, where only the other can stand. */
function parsePostcode(text: string): string | null {
  if (!MISREAD_POSTCODE.test(text)) return toNormalised(text);
  return toNormalised(
    fix(text).replace(MISREAD_DISTRICT_SUFFIX, (letter) => (letter === 'O' ? '0' : '1')),
  );
}

/** Takes a whole postcode, however it is spaced, out of a query's words. */
export function extractPostcode(words: string[]): { code: string; rest: string[] } | null {
  const whole = parsePostcode(words.join(''));
  if (whole) return { code: whole, rest: [] };
  for (let first = words.length - 1; first >= 0; first--) {
    for (const count of [1, 2]) {
      const parts = words.slice(first, first + count);
      const code = (count === 1 || parts[1]?.length === 3) && parsePostcode(parts.join(''));
      if (code) return { code, rest: words.toSpliced(first, count) };
    }
  }
  return null;
}

/** Published positions come first. The map's own serve without them, and in Northern Ireland. */
const pointsBetween = (index: PlaceIndex, first: string, last: string): Promise<PostcodePoint[]> =>
  index.rows(sql<PostcodePoint>`
    SELECT DISTINCT ON (code) code, lon, lat FROM (${sql.join(
      [sql.id('postcode'), index.table('mapped_postcode')].map(
        (table, preference) => sql`(
          SELECT *, ${sql.lit(preference)} AS preference FROM ${table}
          WHERE code BETWEEN ${first} AND ${last} ORDER BY code LIMIT ${MAX_RESULTS})`,
      ),
      sql` UNION ALL `,
    )}) AS known
    ORDER BY code, preference LIMIT ${MAX_RESULTS}`);

async function findBetween(
  index: PlaceIndex,
  first: string,
  last = first,
): Promise<SearchResult[]> {
  const points = await pointsBetween(index, first, last);
  if (points.length === 0) return [];
  const addressAt = await addresserAround(index, toLonLat(points[0]));
  return points.map(({ code, lon, lat }) => ({
    label: code,
    address: addressAt([lon, lat]),
    kind: 'postcode',
    lat,
    lon,
    ...(toNormalised(code) === null && { approximate: true }),
  }));
}

/** The postcode or, if there is no such thing, its district. Never some other postcode. */
export async function findPostcode(
  index: PlaceIndex,
  code: string,
): Promise<SearchResult | undefined> {
  const [exact] = await findBetween(index, code);
  return exact ?? (await findBetween(index, code.split(' ')[0]))[0];
}

/** A district such as `LE15`, or what begins with `LE15 6A`. Empty for any other query. */
export async function findPartPostcode(
  index: PlaceIndex,
  words: string[],
): Promise<SearchResult[]> {
  if (words.length > 2) return [];
  const typed = words.join('').toUpperCase();
  // With no space, the longest district that exists is meant: LE15 before LE1 5.
  const splits = words.length === 2 && /\d/.test(words[0]) ? [words[0].length] : [4, 3, 2];
  for (const at of splits.filter((length) => length <= typed.length)) {
    const [outward, inward] = [typed.slice(0, at), typed.slice(at)];
    if (!validOutcode(outward) || (inward && !PART_OF_INWARD_CODE.test(inward))) continue;
    const stem = `${outward} ${inward}`;
    const found = await (inward
      ? findBetween(index, stem, `${stem}ZZ`)
      : findBetween(index, outward));
    if (found.length > 0) return found;
  }
  return [];
}
