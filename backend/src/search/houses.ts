import type { SearchResult } from '@wide-berth/core';
import { sql } from 'kysely';

import type { Found } from './names/ranking';
import { MAX_RESULTS, type PlaceIndex } from './placeIndex';

interface HouseRow {
  number: string;
  street: string;
  address: string;
  postcode: string | null;
  lon: number;
  lat: number;
}

const HOUSE_NUMBER = /^\d{1,4}[a-z]?$/;
const BEFORE_A_NUMBER = /^(no|number|flat|apartment|apt|unit)$/;
const TRAILING_DISTRICT = /, [A-Z]{1,2}\d[A-Z\d]?$/;

/** Takes the house number out of a query. In "flat 2, 14 High Street" it is the later number. */
export function extractHouseNumber(words: string[]): { number: string; rest: string[] } | null {
  const isNumber = (word = ''): boolean => HOUSE_NUMBER.test(word);
  const number = words.findLast((word) => isNumber(word));
  const rest = words.filter(
    (word, i) => !isNumber(word) && !(BEFORE_A_NUMBER.test(word) && isNumber(words[i + 1])),
  );
  return number ? { number, rest } : null;
}

/** The house with this number in the postcode, then on each of the streets in turn. */
export async function findHouses(
  index: PlaceIndex,
  number: string,
  streets: Found[],
  postcode?: string,
): Promise<SearchResult[]> {
  const ids = streets.map(({ place }) => place.id);
  const where = ids.length > 0 ? sql`street_id = ANY(${ids})` : sql`postcode = ${postcode ?? null}`;
  const rows = await index.rows(sql<HouseRow>`
    SELECT house.label AS number, place.label AS street, address, postcode, house.lon, house.lat
    FROM (
      SELECT DISTINCT ON (street_id) * FROM ${index.table('house')}
      WHERE number = ${number} AND ${where}
      ORDER BY street_id, postcode = ${postcode ?? null} DESC NULLS LAST, length(label), postcode, lon
    ) AS house
    JOIN ${index.table('place')} AS place ON place.id = street_id
    ORDER BY array_position(${ids}::integer[], street_id), street_id LIMIT ${MAX_RESULTS}`);
  return rows.map((house) => ({
    label: `${house.number} ${house.street}`,
    address: house.postcode
      ? `${house.address.replace(TRAILING_DISTRICT, '')}, ${house.postcode}`
      : house.address,
    kind: 'address',
    lat: house.lat,
    lon: house.lon,
  }));
}
