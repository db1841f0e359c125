import { distanceM, type LonLat, type SearchResult, toLonLat } from '@wide-berth/core';

import { refused } from '../common/errors';
import { isInUk } from '../uk';
import { readCoordinates } from './coordinates';
import { allWordsOf, MAX_WORDS, roundDegrees } from './gazetteer';
import { extractHouseNumber, findHouses } from './houses';
import { findNearest, type KindQuery, readKindQuery } from './kinds';
import { GOOD_ENOUGH } from './names/attempts';
import { findByName, findByNameStrictly, findByWholeName, isSettlement } from './names/findByName';
import type { Found } from './names/ranking';
import { COST } from './names/spelling';
import { parseTownCentre, removeRedundantPhrases } from './phrases';
import { MAX_RESULTS, type PlaceIndex, toResult } from './placeIndex';
import { extractPostcode, findPartPostcode, findPostcode } from './postcodes';
import { addresserAround } from './settlements';

/** How far from a postcode's point, or a district's, a place given with it may lie. */
const POSTCODE_REACH_M = 2_500;
const DISTRICT_REACH_M = 20_000;
/** Less than separates a street in a town from one near it, whose house must not stand in. */
const AS_LIKELY = 0.25;
/** Admits counties, lakes and attractions, and excludes ordinary shops. */
const MIN_LANDMARK_IMPORTANCE = 35;

const resultsOf = (found: Found[]): SearchResult[] => found.map(({ place }) => toResult(place));

const isConvincing = ({ complete, cost }: Found): boolean => complete && cost <= 1.5 * COST.slip;

const isStreet = ({ place }: Found): boolean => place.kind === 'street';

const isSettlementOrLandmark = (found: Found): boolean =>
  isSettlement(found) ||
  (found.place.kind === 'place' &&
    found.place.importance >= MIN_LANDMARK_IMPORTANCE &&
    found.cost < COST.completion);

const inDegrees = ([lon, lat]: LonLat, places: number): string =>
  `${lat.toFixed(places)}, ${lon.toFixed(places)}`;

async function atCoordinates(index: PlaceIndex, point: LonLat): Promise<SearchResult[]> {
  if (!isInUk(point)) throw refused('outside_uk', 'That position is outside the United Kingdom.');
  const [lon, lat] = point.map(roundDegrees);
  const address = (await addresserAround(index, point))(point);
  return [{ label: inDegrees(point, 5), address, kind: 'coordinates', lat, lon }];
}

async function byKind(index: PlaceIndex, query: KindQuery, near?: LonLat): Promise<SearchResult[]> {
  let centre = near;
  // "Station Road" is not a request for stations near anything called Road.
  if (!query.isPlain) {
    const anchor = await findByWholeName(index, query.where, isSettlementOrLandmark, near);
    centre = anchor && toLonLat(anchor);
  } else if (query.where.length > 0) {
    const [anchor] = await findByName(index, query.where, near);
    centre = anchor?.complete ? toLonLat(anchor.place) : undefined;
  }
  return centre ? (await findNearest(index, query.category, centre)).map(toResult) : [];
}

async function findTownCentre(
  index: PlaceIndex,
  words: string[],
  near?: LonLat,
): Promise<SearchResult[]> {
  const name = parseTownCentre(words);
  const settlement = name && (await findByWholeName(index, name, isSettlement, near));
  return settlement ? [toResult(settlement)] : [];
}

/** Places by kind, house number or name. */
async function byWords(
  index: PlaceIndex,
  words: string[],
  near?: LonLat,
  postcode?: string,
): Promise<SearchResult[]> {
  const kind = readKindQuery(words, index.vocabulary);
  const ofKind = kind ? await byKind(index, kind, near) : [];
  if (kind?.isPlain && kind.where.length > 0 && ofKind.length > 0) return ofKind;

  const house = extractHouseNumber(words);
  const streets = house ? (await findByName(index, house.rest, near)).filter(isStreet) : [];
  const unnumbered = resultsOf(streets).map((street) => ({
    ...street,
    approximate: true as const,
  }));
  const likeliest = streets.filter(({ cost }) => cost < streets[0].cost + AS_LIKELY);
  const houses = house ? await findHouses(index, house.number, likeliest, postcode) : [];
  if (houses.length > 0 && streets.slice(0, 1).every(isConvincing))
    return [...houses, ...unnumbered];

  const findNamed = streets.length > 0 ? findByNameStrictly : findByName;
  const named = await findNamed(index, words, near);
  // "Staff Parking" is not an answer to "hgv parking".
  if (kind?.isPlain) return [...ofKind, ...resultsOf(named.filter(({ complete }) => complete))];

  // "Wing Hall campsite" and "Pier 64" are names first, and a kind or a house number second.
  const convincing = kind || house ? named.filter(isConvincing) : [];
  // A loose name match must not displace the nearest car park to Whitwell in "whitwell car park".
  const first = convincing.filter(({ cost }) => ofKind.length === 0 || cost <= GOOD_ENOUGH);
  const townCentre = await findTownCentre(index, words, near);
  return [
    ...townCentre,
    ...resultsOf(first),
    ...ofKind,
    ...houses,
    ...unnumbered,
    ...resultsOf(named),
  ];
}

/** The rest of a query, sought only around the postcode or district that came with it. */
async function aroundPostcode(
  index: PlaceIndex,
  postcode: SearchResult,
  words: string[],
): Promise<SearchResult[]> {
  if (words.length === 0) return [postcode];
  const centre = toLonLat(postcode);
  const results = await byWords(index, words.slice(0, MAX_WORDS), centre, postcode.label);
  if (readKindQuery(words, index.vocabulary)?.isPlain) return [...results, postcode];
  const reachM = postcode.approximate ? DISTRICT_REACH_M : POSTCODE_REACH_M;
  const [best, ...others] = results.filter(
    (result) => distanceM(centre, toLonLat(result)) <= reachM,
  );
  // A whole postcode marks the spot better than the middle of its street or town does.
  const isVaguer = !best || (!postcode.approximate && /^(settlement|street|road)$/.test(best.kind));
  return [...(isVaguer ? [postcode, best] : [best, postcode]), ...others].filter(Boolean);
}

async function byText(
  index: PlaceIndex,
  allWords: string[],
  near?: LonLat,
): Promise<SearchResult[]> {
  const extracted = extractPostcode(allWords);
  const postcode = extracted && (await findPostcode(index, extracted.code));
  if (postcode) return aroundPostcode(index, postcode, extracted.rest);

  const words = (extracted?.rest ?? allWords).slice(0, MAX_WORDS);
  const partPostcodes = await findPartPostcode(index, words);
  if (partPostcodes.length > 0) {
    // M4 and B1 are roads before they are districts.
    const named = (await findByNameStrictly(index, words, near)).filter(isConvincing);
    const roads = named.filter(
      ({ place, cost }) => place.kind === 'road' && cost < COST.completion,
    );
    return [...resultsOf(roads).slice(0, MAX_RESULTS - 1), ...partPostcodes, ...resultsOf(named)];
  }
  const endsInRoadNumber = /^[abm]\d+$/.test(words.at(-1) ?? '');
  const [district] =
    words.length > 1 && !endsInRoadNumber ? await findPartPostcode(index, words.slice(-1)) : [];
  return district
    ? aroundPostcode(index, district, words.slice(0, -1))
    : byWords(index, words, near);
}

/** Drops repeats, and adds the position to any address that still matches a namesake's. */
function toldApart(results: SearchResult[]): SearchResult[] {
  const byPlace = new Map<string, SearchResult>();
  for (const result of results) {
    const key = `${result.label} ${result.lon} ${result.lat}`;
    if (byPlace.size < MAX_RESULTS && !byPlace.has(key)) byPlace.set(key, result);
  }
  const shown = [...byPlace.values()];
  return shown.map((result) => {
    const alike = shown.filter(
      ({ label, address }) => label === result.label && address === result.address,
    );
    if (alike.length === 1) return result;
    return { ...result, address: `${result.address} (${inDegrees(toLonLat(result), 4)})` };
  });
}

export async function searchPlaces(
  index: PlaceIndex,
  query: string,
  near?: LonLat,
): Promise<SearchResult[]> {
  const point = readCoordinates(query);
  if (point) return atCoordinates(index, point);
  const words = removeRedundantPhrases(allWordsOf(query));
  // Someone planning from abroad still gets answers, only without the bias.
  return toldApart(await byText(index, words, near && isInUk(near) ? near : undefined));
}
