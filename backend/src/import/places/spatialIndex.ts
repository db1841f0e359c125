import { type Bbox, type LonLat, rulerAt } from '@wide-berth/core';
import Flatbush from 'flatbush';

// One scale serves for choosing neighbours anywhere in the UK: it is out by a fifth at most.
const MID_UK = rulerAt(54);
const [EAST_M, NORTH_M] = [MID_UK.distance([0, 54], [1, 54]), MID_UK.distance([0, 54], [0, 55])];

export const boxAt = ([lon, lat]: LonLat): Bbox => [lon, lat, lon, lat];

const inMetres = ([west, south, east, north]: Bbox, marginM = 0): Bbox => [
  west * EAST_M - marginM,
  south * NORTH_M - marginM,
  east * EAST_M + marginM,
  north * NORTH_M + marginM,
];

/** Finds which of a fixed set of things lie near a point or a box. */
export class SpatialIndex<Item> {
  private readonly tree?: Flatbush;

  constructor(
    private readonly items: readonly Item[],
    boxOf: (item: Item) => Bbox,
  ) {
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const item of items) this.tree.add(...inMetres(boxOf(item)));
    this.tree.finish();
  }

  around(box: Bbox, marginM: number): Item[] {
    return this.tree?.search(...inMetres(box, marginM)).map((index) => this.items[index]) ?? [];
  }

  /** The nearest first. */
  nearest(point: LonLat, count: number, withinM: number, fits?: (item: Item) => boolean): Item[] {
    const [x, y] = inMetres(boxAt(point));
    const filter = fits && ((index: number): boolean => fits(this.items[index]));
    return this.tree?.neighbors(x, y, count, withinM, filter).map((i) => this.items[i]) ?? [];
  }
}
