import { join } from 'node:path';
import { crc32 } from 'node:zlib';

import { type Bbox, boundsOf, centreOf, distanceM, type LonLat } from '@wide-berth/core';

import { nameKeyOf } from '../../search/gazetteer';
import { Spool } from '../spool';
import { clustersOf, groupBy } from './clusters';
import type { Draft } from './drafts';
import { boxAt, SpatialIndex } from './spatialIndex';

/** One way of a street, or one house that gives the street as its address. */
export interface StreetPart extends Pick<
  Draft,
  'names' | 'point' | 'importance' | 'postcode' | 'postalPlaces'
> {
  box?: Bbox;
  houseNumber?: string;
}

export interface Street {
  draft: Draft;
  houses: StreetPart[];
}

type BoxedPart = StreetPart & { box: Bbox };

const BUCKETS = 512;
/** Wide enough to span a roundabout or an unnamed bridge, and not to reach the next village. */
const STREET_GAP_M = 400;
const HOUSE_FROM_STREET_M = 1000;
const NEW_LOCALITY_M = 700;

/** The part that lies nearest the middle of them all. */
export function centralPart<Part extends { point: LonLat }>(parts: Part[]): Part {
  const centre = centreOf(boundsOf(parts.map(({ point }) => point)));
  return parts.reduce((a, b) => (distanceM(b.point, centre) < distanceM(a.point, centre) ? b : a));
}

function spreadOut(parts: StreetPart[]): LonLat[] {
  const points: LonLat[] = [];
  for (const { point } of parts) {
    if (points.every((other) => distanceM(point, other) > NEW_LOCALITY_M)) points.push(point);
  }
  return points;
}

function streetOf(ways: StreetPart[], houses: StreetPart[]): Street {
  const central = centralPart(ways.length > 0 ? ways : houses);
  const parts = [central, ...ways, ...houses];
  const draft: Draft = {
    label: central.names[0],
    names: [...new Set([central, ...ways].flatMap(({ names }) => names))],
    kind: 'street',
    importance: parts.reduce((most, { importance }) => Math.max(most, importance), 0),
    point: central.point,
    alsoAt: spreadOut([central, ...ways]).slice(1),
    postcode: parts.find(({ postcode }) => postcode)?.postcode?.split(' ')[0],
    postalPlaces: [...new Set(parts.flatMap(({ postalPlaces = [] }) => postalPlaces))],
  };
  return { draft, houses };
}

function streetsNamedAlike(namesakes: StreetPart[]): Street[] {
  const parts = namesakes.map((part): BoxedPart => ({
    ...part,
    box: part.box ?? boxAt(part.point),
  }));
  const streets = clustersOf(
    parts.filter(({ houseNumber }) => !houseNumber),
    STREET_GAP_M,
  ).map((ways) => ({ ways, houses: [] as StreetPart[] }));
  const houses = parts.filter(({ houseNumber }) => houseNumber);
  if (houses.length > 0) {
    const ways = streets.flatMap((street) => street.ways.map(({ box }) => ({ box, street })));
    const index = new SpatialIndex(ways, ({ box }) => box);
    // Terraces and courts are often addresses with no road of their own.
    const strays: BoxedPart[] = [];
    for (const house of houses) {
      const [way] = index.nearest(house.point, 1, HOUSE_FROM_STREET_M);
      (way?.street.houses ?? strays).push(house);
    }
    streets.push(...clustersOf(strays, STREET_GAP_M).map((row) => ({ ways: [], houses: row })));
  }
  return streets.map((street) => streetOf(street.ways, street.houses));
}

/** Gathers ways and houses by name, on disk, and joins them into one entry a street. */
export class Streets {
  private readonly spool: Spool<StreetPart & { key: string }>;

  constructor(scratchDir: string) {
    this.spool = new Spool(join(scratchDir, 'streets'));
  }

  add(part: StreetPart): void {
    const key = nameKeyOf(part.names[0].replace(/^Saint /, 'St '));
    if (key) this.spool.add(crc32(key) % BUCKETS, { ...part, key });
  }

  *joined(): Generator<Street> {
    for (const bucket of this.spool.buckets()) {
      for (const parts of groupBy(this.spool.read(bucket), ({ key }) => key)) {
        yield* streetsNamedAlike(parts);
      }
    }
  }
}
