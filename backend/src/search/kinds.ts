import { type LonLat, rulerAt } from '@wide-berth/core';
import { sql } from 'kysely';

import { type Category, CATEGORY_NAMES, nameKeyOf, type PlaceRow } from './gazetteer';
import { ONE_SLIP } from './names/slips';
import { Vocabulary } from './names/vocabulary';
import { MAX_RESULTS, placeColumns, type PlaceIndex } from './placeIndex';

export interface KindQuery {
  category: Category;
  /** Empty for "around here". */
  where: string[];
  /** It says "near" or "in", or is the kind alone, so it is hardly the name of one place. */
  isPlain: boolean;
}

const LONGEST_PHRASE = 3;
const SHORTEST_CORRECTED = 8;
const LINK = /^(near|nr|in|at|around|by|close|closest|nearest|to)$/;
const RADII_M = [3_000, 15_000, 60_000];

const CATEGORY_BY_KEY = new Map(
  Object.entries(CATEGORY_NAMES).flatMap(([category, names]) =>
    names
      .flatMap((name) => [name, `${name}s`])
      .map((name) => [nameKeyOf(name), category as Category]),
  ),
);
const KEYS = new Vocabulary([...CATEGORY_BY_KEY.keys()].sort());

function categoryOf(key: string, known: Vocabulary): Category | undefined {
  // Fairfield is a place, not a slip for "airfield".
  const [corrected] =
    key.length >= SHORTEST_CORRECTED && !known.find(key) ? KEYS.near(key, ONE_SLIP) : [];
  return CATEGORY_BY_KEY.get(key) ?? CATEGORY_BY_KEY.get(corrected?.word);
}

/** Reads "campsite near oakham", "oakham campsites" or "petrol". */
export function readKindQuery(words: string[], known: Vocabulary): KindQuery | null {
  for (let size = Math.min(LONGEST_PHRASE, words.length); size > 0; size--) {
    for (const [phrase, rest] of [
      [words.slice(0, size), words.slice(size)],
      [words.slice(-size), words.slice(0, -size)],
    ]) {
      const category = categoryOf(phrase.join(''), known);
      if (!category) continue;
      const start = rest.findIndex((word) => !LINK.test(word));
      return { category, where: start < 0 ? [] : rest.slice(start), isPlain: start !== 0 };
    }
  }
  return null;
}

/** The nearest places of a kind, the nearest first. */
export async function findNearest(
  index: PlaceIndex,
  category: Category,
  centre: LonLat,
): Promise<PlaceRow[]> {
  const [lon, lat] = centre;
  let places: PlaceRow[] = [];
  for (const radiusM of RADII_M) {
    const [west, south, east, north] = rulerAt(lat).bufferPoint(centre, radiusM);
    const radii = sql`point((lon - ${lon}) / ${east - lon}, (lat - ${lat}) / ${north - lat}) <-> point(0, 0)`;
    places = await index.rows(sql<PlaceRow>`
      SELECT ${placeColumns} FROM ${index.table('place')}
      WHERE category = ${category} AND lat BETWEEN ${south} AND ${north}
        AND lon BETWEEN ${west} AND ${east} AND ${radii} <= 1
      ORDER BY ${radii}, id LIMIT ${MAX_RESULTS}`);
    if (places.length === MAX_RESULTS) break;
  }
  return places;
}
