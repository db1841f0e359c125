import type { LonLat } from '@wide-berth/core';

import {
  addressOf,
  allWordsOf,
  CATEGORY_NAMES,
  nationNameAt,
  type PlaceRow,
  roundDegrees,
  wordsOf,
} from '../../search/gazetteer';
import { groupBy } from './clusters';
import type { Counties, County } from './counties';
import type { District } from './districts';
import type { Draft } from './drafts';
import type { Settlements } from './settlements';

export type AddressedPlace = Omit<PlaceRow, 'id'> & { id?: number };

export interface Geography {
  settlements: Settlements;
  counties: Counties;
}

const NEARBY_STREET_M = 300;
const LANDMARK_ROAD_M = 5000;
const MAX_NAMES = 12;
/** Lifts the High Street of a city a few points above that of a village. */
const SETTLEMENT_SHARE = 0.06;
/** Between a village and a town. */
const COUNTY_IMPORTANCE = 68;

function serializeNames(names: string[]): string {
  const normalized = new Set(names.map((name) => wordsOf(name).join(' ')).filter(Boolean));
  return [...normalized].slice(0, MAX_NAMES).join('|');
}

function describeByRoads(district: District, point: LonLat, own: string, withinM: number): string {
  const street = district.nearestRoad(point, withinM, ({ name }) => !!name && name !== own)?.name;
  const number =
    withinM > NEARBY_STREET_M || !street
      ? district.nearestRoad(point, withinM, ({ ref }) => !!ref && ref !== own)?.ref
      : undefined;
  const roads = [street, number && `the ${number}`].filter(Boolean);
  return roads.length > 0 ? `near ${roads.join(' and ')}` : '';
}

/** The words of where a place is, then after a bar those of what it is merely near. */
function contextOf(own: string[], around: string[]): string {
  const close = new Set(allWordsOf(own.join(' ')));
  const loose = new Set(allWordsOf(around.join(' ')).filter((word) => !close.has(word)));
  loose.delete('near');
  return `${[...close].join(' ')}|${[...loose].join(' ')}`;
}

function address(
  draft: Draft,
  district: District,
  { settlements, counties }: Geography,
  hasNamesake: boolean,
): AddressedPlace {
  const { id, label, kind, category, postalPlaces = [], alsoAt = [] } = draft;
  const point = district.wayInto(draft);
  const { parts, claimants } = settlements.localityAt(point);
  const passed = alsoAt.flatMap((other) => settlements.localityAt(other).claimants);
  const areas = counties.at(point);
  const isSettlement = kind === 'settlement';
  // A settlement is placed only by what is larger than itself.
  const mapped = isSettlement ? parts.slice(parts.indexOf(label) + 1) : parts;
  const locality = parts.length > 0 ? mapped : postalPlaces.slice(0, 2);
  const county = areas.find(({ name }) => !isSettlement || name !== label);

  const isLost = hasNamesake || (locality.length === 0 && !isSettlement);
  const needsRoads = !draft.street && (isLost || !/^(settlement|street|road)$/.test(kind));
  const withinM = isLost ? LANDMARK_ROAD_M : NEARBY_STREET_M;
  const roads = needsRoads ? describeByRoads(district, point, label, withinM) : '';
  const kindNames = category ? CATEGORY_NAMES[category] : [];
  const homes = claimants.filter(({ name }) => locality.includes(name));
  return {
    id,
    label,
    address: addressOf([
      // The app has an icon for every other kind.
      kind === 'place' && kindNames[0] !== label ? kindNames[0] : null,
      draft.street ?? roads,
      ...locality,
      county?.name ?? nationNameAt(point),
      draft.postcode,
    ]),
    kind,
    category: category ?? null,
    importance: Math.round(draft.importance + (homes.at(-1)?.importance ?? 0) * SETTLEMENT_SHARE),
    lon: roundDegrees(point[0]),
    lat: roundDegrees(point[1]),
    names: serializeNames(draft.names),
    context: contextOf(
      [draft.street ?? '', ...kindNames, ...homes.flatMap((home) => home.names)],
      [
        roads,
        ...postalPlaces,
        ...[...claimants, ...passed, ...areas].flatMap((area) => area.names),
      ],
    ),
  };
}

export function createCountyPlace({
  name,
  names,
  point,
}: County & { point: LonLat }): AddressedPlace {
  return {
    label: name,
    address: addressOf(['Area', nationNameAt(point)]),
    kind: 'place',
    category: null,
    importance: COUNTY_IMPORTANCE,
    lon: roundDegrees(point[0]),
    lat: roundDegrees(point[1]),
    names: serializeNames(names),
    context: contextOf([], []),
  };
}

/** Gives each of a district's places its entrance, and an address unlike those of its namesakes. */
export function addressPlaces(district: District, geography: Geography): AddressedPlace[] {
  const first = district.drafts.map((draft) => ({
    draft,
    place: address(draft, district, geography, false),
  }));
  return groupBy(first, ({ place }) => `${place.label}\n${place.address}`).flatMap((alike) =>
    alike.length === 1
      ? alike[0].place
      : alike.map(({ draft }) => address(draft, district, geography, true)),
  );
}
