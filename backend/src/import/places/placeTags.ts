import { toNormalised, validOutcode } from 'postcode';

import { type Category, CATEGORY_NAMES, kindOfCategory } from '../../search/gazetteer';
import type { Tags } from '../osm/elements';
import { listOf, readName } from '../tags';
import type { Draft } from './drafts';

type Rule<Result> = [key: string, values: RegExp, result: Result];

const OTHER_NAME_KEYS = new Set([
  ...['en', 'cy', 'gd', 'ga', 'kw', 'sco', 'left', 'right'].map((suffix) => `name:${suffix}`),
  ...['alt', 'official', 'short', 'loc', 'old'].map((prefix) => `${prefix}_name`),
  'brand',
  'iata',
]);
const POSTAL_PLACE_KEY = /^(is_in|(addr|is_in):(hamlet|village|suburb|town|city))$/;

const CATEGORY_RULES: Rule<Category>[] = [
  ['tourism', /^(camp|caravan)_site$/, 'campsite'],
  ['tourism', /^(hotel|motel|guest_house|hostel)$/, 'hotel'],
  ['amenity', /^fuel$/, 'fuel'],
  ['highway', /^rest_area$/, 'layby'],
  ['parking', /^layby$/, 'layby'],
  ['amenity', /^parking$/, 'parking'],
  ['amenity', /^charging_station$/, 'charging'],
  ['amenity', /^pub$/, 'pub'],
  ['amenity', /^cafe$/, 'cafe'],
  ['amenity', /^(restaurant|fast_food)$/, 'restaurant'],
  ['amenity', /^toilets$/, 'toilets'],
  ['amenity', /^hospital$/, 'hospital'],
  ['amenity', /^pharmacy$/, 'pharmacy'],
  ['amenity', /^doctors$/, 'doctor'],
  ['amenity', /^veterinary$/, 'vet'],
  ['amenity', /^ferry_terminal$/, 'ferry'],
  ['amenity', /^school$/, 'school'],
  ['highway', /^services$/, 'services'],
  ['shop', /^(car_repair|tyres)$/, 'repairs'],
  ['shop', /^supermarket$/, 'supermarket'],
  ['railway', /^(station|halt)$/, 'station'],
  ['aeroway', /^aerodrome$/, 'airport'],
  ['natural', /^beach$/, 'beach'],
];
const WANTED_UNNAMED = new Set<Category | undefined>([
  'campsite',
  'fuel',
  'parking',
  'lorry_park',
  'layby',
  'charging',
  'toilets',
]);

/** What counts as a destination, and its importance. The first rule that fits is used. */
const IMPORTANCE_RULES: Rule<number>[] = [
  ['iata', /./, 68],
  ['boundary', /^national_park$/, 58],
  ['tourism', /^(camp|caravan)_site$/, 50],
  ['highway', /^services$/, 50],
  ['place', /^island$/, 46],
  ['amenity', /^(hospital|ferry_terminal|university)$/, 44],
  ['railway', /^(station|halt)$/, 42],
  ['tourism', /^(attraction|theme_park|zoo|museum)$/, 42],
  ['leisure', /^(stadium|marina)$/, 42],
  ['historic', /^(castle|manor)$/, 40],
  ['aeroway', /^(aerodrome|terminal)$/, 40],
  ['shop', /^(supermarket|mall)$/, 38],
  ['landuse', /^(industrial|retail|commercial|quarry|military)$/, 34],
  ['natural', /^(beach|peak|bay|water|cape|valley)$/, 30],
  ['tourism', /^(artwork|information)$/, 10],
  ['historic', /^memorial$/, 10],
  ['amenity', /^(bench|post_box|telephone|bicycle_\w+|atm|vending_machine|shelter)$/, 6],
  ...['amenity', 'shop', 'tourism', 'leisure'].map((key): Rule<number> => [key, /./, 28]),
  ...['place', 'office', 'craft', 'healthcare', 'historic', 'man_made', 'mountain_pass'].map(
    (key): Rule<number> => [key, /./, 24],
  ),
  ['highway', /^(motorway_junction|rest_area)$/, 24],
  ['natural', /^(wood|heath)$/, 16],
  ...['landuse', 'building', 'junction', 'addr:street', 'addr:postcode', 'addr:housename'].map(
    (key): Rule<number> => [key, /./, 16],
  ),
];
/** Colloquial names of chains, which their tags seldom hold. */
const BRAND_ALIASES: [name: RegExp, aliases: string[]][] = [
  [/\bco-?op(erative)?\b/i, ['Co-op', 'Coop']],
  [/^(marks (&|and) spencer|m&s)\b/i, ['M&S', 'Marks & Spencer']],
];
const NOTABLE_BONUS = 6;
const HOUSE_IMPORTANCE = 12;

function firstFitting<Result>(tags: Tags, rules: Rule<Result>[]): Result | undefined {
  for (const [key, values, result] of rules) {
    const value = tags[key];
    if (value !== undefined && values.test(value)) return result;
  }
  return undefined;
}

function readCategory(tags: Tags): Category | undefined {
  if (tags.access === 'private' || tags.access === 'no') return undefined;
  const isLivedOn =
    tags.permanent_camping === 'only' || /permanent|residential/i.test(tags.name ?? '');
  if (isLivedOn && tags.tourism === 'caravan_site') return undefined;
  if (tags.amenity === 'parking' && /yes|designated/.test(tags.hgv ?? '')) return 'lorry_park';
  if (tags.amenity === 'place_of_worship' && tags.religion === 'christian') return 'church';
  return firstFitting(tags, CATEGORY_RULES);
}

/** Every name in the UK's languages. A bilingual "Caerdydd / Cardiff" counts as two. */
export function readNames(tags: Tags): string[] {
  const names = [readName(tags) ?? ''];
  for (const key in tags) if (OTHER_NAME_KEYS.has(key)) names.push(...listOf(tags[key]));
  if (names[0].includes(' / ')) names.push(...names[0].split(' / '));
  return names.filter(Boolean);
}

/** A whole postcode, or a district alone, in its standard spelling. */
export function readPostcode(tags: Tags): string | undefined {
  const [text] = listOf(tags['addr:postcode'] ?? tags.postal_code);
  if (!text) return undefined;
  return toNormalised(text) ?? (validOutcode(text) ? text.toUpperCase() : undefined);
}

export function readPostalPlaces(tags: Tags): string[] {
  const places: string[] = [];
  for (const key in tags) {
    if (POSTAL_PLACE_KEY.test(key)) places.push(...(tags[key] ?? '').split(/\s*[,;]/, 1));
  }
  return places;
}

export const readAddressStreet = (tags: Tags): string | undefined =>
  tags['addr:street'] ?? tags['addr:place'];

/** Null for anything that nobody would drive to. */
export function readDestination(tags: Tags): Omit<Draft, 'point'> | null {
  const houseName = tags['addr:housename'];
  const ownName = readName(tags) ?? tags.brand;
  const mayBeUnnamed = tags.amenity ?? tags.tourism ?? tags.highway === 'rest_area';
  if (!(ownName ?? houseName ?? mayBeUnnamed)) return null;
  const category = readCategory(tags);
  const name = ownName ?? houseName;
  const label = name ?? (category && WANTED_UNNAMED.has(category) && CATEGORY_NAMES[category][0]);
  const importance = label && firstFitting(tags, IMPORTANCE_RULES);
  if (!label || !importance) return null;

  const isHouse = !ownName && !category;
  const street = readAddressStreet(tags);
  const [, aliases = []] = (tags.shop && BRAND_ALIASES.find(([brand]) => brand.test(label))) || [];
  return {
    label,
    names: [...readNames(tags), ...(houseName ? [houseName] : []), ...aliases],
    kind: isHouse ? 'address' : kindOfCategory(category),
    category,
    importance: isHouse ? HOUSE_IMPORTANCE : importance + (tags.wikidata ? NOTABLE_BONUS : 0),
    street: street && [tags['addr:housenumber'], street].filter(Boolean).join(' '),
    postcode: readPostcode(tags),
    postalPlaces: readPostalPlaces(tags),
  };
}
