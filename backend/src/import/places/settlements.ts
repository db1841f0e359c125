import { distanceM, type LonLat, toLatLon, toLonLat } from '@wide-berth/core';

import {
  FURTHEST_TOWN_M,
  FURTHEST_VILLAGE_M,
  type Locality,
  localityOf,
  type Settlement,
} from '../../search/gazetteer';
import type { Tags } from '../osm/elements';
import type { OsmFeature } from '../sink';
import { readName } from '../tags';
import { readNames } from './placeTags';
import { middleOf } from './shapes';
import { boxAt, SpatialIndex } from './spatialIndex';

export interface MappedSettlement extends Settlement {
  names: string[];
  importance: number;
}

interface Size extends Pick<MappedSettlement, 'rank' | 'reachM' | 'importance'> {
  /** The population that the reach and importance stand for. */
  people: number;
}

const SIZES: ReadonlyMap<string | undefined, Size> = new Map([
  ['city', { rank: 'town', reachM: 5000, importance: 86, people: 150_000 }],
  ['town', { rank: 'town', reachM: 2000, importance: 72, people: 15_000 }],
  ['village', { rank: 'village', reachM: 1000, importance: 56, people: 1000 }],
  ['suburb', { rank: 'suburb', reachM: 900, importance: 54, people: 8000 }],
  ['hamlet', { rank: 'village', reachM: 450, importance: 45, people: 100 }],
  ['quarter', { rank: 'suburb', reachM: 500, importance: 45, people: 4000 }],
  ['neighbourhood', { rank: 'suburb', reachM: 250, importance: 40, people: 1000 }],
]);
const IMPORTANCE_PER_TENFOLD = 6;
const SAME_SETTLEMENT_M = 15_000;
const NEIGHBOURS = 6;

export const isSettlement = (tags: Tags): boolean =>
  SIZES.has(tags.place) && readName(tags) !== null;

/** The UK has about 70,000, which is few enough to hold in memory. */
export class Settlements {
  readonly all: MappedSettlement[] = [];
  private readonly pointsByName = new Map<string, LonLat[]>();
  private towns?: SpatialIndex<MappedSettlement>;
  private smaller?: SpatialIndex<MappedSettlement>;

  add(feature: OsmFeature): void {
    const { tags, element } = feature;
    const size = SIZES.get(tags.place);
    const name = readName(tags);
    if (!size || !name) return;
    const point = middleOf(feature);
    const namesakes = this.pointsByName.get(name) ?? [];
    // A boundary repeats its settlement's node, and the node marks the true centre.
    const repeatsWithinM = element === 'node' ? size.reachM : SAME_SETTLEMENT_M;
    if (namesakes.some((other) => distanceM(point, other) < repeatsWithinM)) return;
    this.pointsByName.set(name, [...namesakes, point]);

    const population = parseInt(tags.population?.replace(/[, ]/g, '') ?? '') || size.people;
    const tenfolds = Math.max(-1.5, Math.min(1.5, Math.log10(Math.abs(population) / size.people)));
    this.all.push({
      ...toLatLon(point),
      name,
      names: readNames(tags),
      rank: size.rank,
      reachM: Math.round(size.reachM * 2.5 ** tenfolds),
      importance: Math.round(size.importance + IMPORTANCE_PER_TENFOLD * tenfolds),
      county: null,
    });
  }

  /** Call it only once every settlement has been added. */
  localityAt(point: LonLat): Locality<MappedSettlement> {
    const indexOf = (isTown: boolean): SpatialIndex<MappedSettlement> =>
      new SpatialIndex(
        this.all.filter(({ rank }) => (rank === 'town') === isTown),
        (place) => boxAt(toLonLat(place)),
      );
    this.towns ??= indexOf(true);
    this.smaller ??= indexOf(false);
    return localityOf(point, [
      ...this.towns.nearest(point, NEIGHBOURS, FURTHEST_TOWN_M),
      ...this.smaller.nearest(point, NEIGHBOURS, FURTHEST_VILLAGE_M),
    ]);
  }
}
