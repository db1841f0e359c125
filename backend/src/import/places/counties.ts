import {
  type Bbox,
  boundsOf,
  boxHolds,
  centreOf,
  distanceM,
  type LonLat,
  toLonLat,
} from '@wide-berth/core';

import type { Settlement } from '../../search/gazetteer';
import { Area } from '../../uk/area';
import type { Tags } from '../osm/elements';
import type { OsmFeature } from '../sink';
import { readNames } from './placeTags';
import { thinned } from './shapes';

export interface County {
  name: string;
  names: string[];
}

/** As `boundary/admin_level`, the best for an address first. Northern Ireland's are historic. */
const BOUNDARIES = [
  'administrative/6',
  'ceremonial/',
  'historic/6',
  'administrative/7',
  'administrative/8',
];
const POINT_SPACING_M = 100;

const preferenceOf = ({ boundary, admin_level }: Tags): number =>
  BOUNDARIES.indexOf(`${boundary}/${boundary === 'ceremonial' ? '' : admin_level}`);

export const isCounty = (tags: Tags): boolean =>
  tags.boundary !== undefined && tags.name !== undefined && preferenceOf(tags) >= 0;

export class Counties {
  private readonly all: (County & { preference: number; box: Bbox; area: Area })[] = [];

  add({ tags, geometry, closed }: OsmFeature): void {
    if (!closed || geometry.type === 'Point') return;
    const rings = (
      geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates.flat()
    ).map((ring) => thinned(ring, POINT_SPACING_M));
    const names = readNames(tags);
    this.all.push({
      name: tags['name:en'] ?? names[0],
      names,
      preference: preferenceOf(tags),
      box: boundsOf(rings.flat()),
      area: new Area(rings),
    });
    this.all.sort((a, b) => a.preference - b.preference);
  }

  /** The best for an address first. */
  at(point: LonLat): County[] {
    return this.all.filter(({ box, area }) => boxHolds(box, point) && area.holds(point));
  }

  /**
   * Positions each county at its most central town, because its centroid may be at sea or on a lane.
   * Omits a county that is named after one of its towns, such as Newport.
   */
  locateAll(settlements: Settlement[]): (County & { point: LonLat })[] {
    const allTowns = settlements.filter(({ rank }) => rank === 'town');
    const countiesByName = new Map<string, County & { point: LonLat }>();
    for (const { name, names, box, area } of this.all) {
      if (countiesByName.has(name)) continue;
      const towns = allTowns.filter((town) => area.holds(toLonLat(town)));
      if (towns.length === 0 || towns.some((town) => names.includes(town.name))) continue;
      const centre = centreOf(box);
      const [point] = towns
        .map(toLonLat)
        .sort((a, b) => distanceM(a, centre) - distanceM(b, centre));
      countiesByName.set(name, { name, names, point });
    }
    return [...countiesByName.values()];
  }
}
