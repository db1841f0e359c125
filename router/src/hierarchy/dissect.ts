import { groupBy } from '../graph/arrays';
import type { HubGraph } from './links';
import { MinimumCut } from './MinimumCut';

/** East, north and the two diagonals. A degree of longitude in the UK is 0.6 of one of latitude. */
const AXES = [
  [0.6, 0],
  [0, 1],
  [0.6, 1],
  [0.6, -1],
];
/** The share of a part's hubs at each end that a cut must keep apart. */
const END_SHARE = 0.27;
const Side = { near: 0, far: 1, separator: 2 } as const;

function sortAlong(hubs: HubGraph, coordinates: Int32Array, [x, y]: number[]): Uint32Array {
  const along = Float64Array.from(
    hubs.hubPoint,
    (point) => x * coordinates[2 * point] + y * coordinates[2 * point + 1],
  );
  const least = along.reduce((a, b) => Math.min(a, b), Infinity);
  const span = along.reduce((a, b) => Math.max(a, b), -Infinity) - least + 1;
  const slots = 4 * along.length;
  const slotOf = (hub: number): number => Math.floor(((along[hub] - least) / span) * slots);
  return groupBy(along.length, slots, slotOf).members;
}

/**
 * Orders the hubs by nested dissection: split the map at the fewest roads, rank the hubs on that
 * cut highest, and repeat on both halves. It needs no costs, so one order serves every bound.
 */
export function dissect(hubs: HubGraph, coordinates: Int32Array): Uint32Array {
  const { firstLink, linkHead } = hubs;
  const count = hubs.hubPoint.length;
  // Every part is the same range of all four lists, so that each stays sorted along its axis.
  const lists = AXES.map((axis) => sortAlong(hubs, coordinates, axis));
  const cutter = new MinimumCut(hubs);
  const side = new Uint8Array(count);
  const scratch = new Uint32Array(count);

  const chooseSides = (from: number, to: number): void => {
    const ends = Math.ceil((to - from) * END_SHARE);
    let fewest = Infinity;
    let nearCount = 0;
    for (const list of lists) {
      const cut = cutter.cut(list.subarray(from, to), ends, fewest);
      if (!cut) continue;
      fewest = cut.size;
      nearCount = cut.near.length;
      for (let at = from; at < to; at++) side[list[at]] = Side.far;
      for (let at = 0; at < nearCount; at++) side[cut.near[at]] = Side.near;
    }
    // The separator comes out of the larger side. Neighbours outside the part are separators already.
    const larger = 2 * nearCount > to - from ? Side.near : Side.far;
    for (let at = from; at < to; at++) {
      const hub = lists[0][at];
      for (let link = firstLink[hub]; side[hub] === larger && link < firstLink[hub + 1]; link++) {
        if (side[linkHead[link]] === 1 - larger) side[hub] = Side.separator;
      }
    }
  };

  const split = (from: number, to: number): void => {
    if (to - from < 3) return;
    chooseSides(from, to);
    const sizes = [0, 0, 0];
    for (let at = from; at < to; at++) sizes[side[lists[0][at]]]++;
    const farFrom = from + sizes[Side.near];
    const separatorFrom = farFrom + sizes[Side.far];
    for (const list of lists) {
      const next = [from, farFrom, separatorFrom];
      for (let at = from; at < to; at++) scratch[next[side[list[at]]]++] = list[at];
      for (let at = from; at < to; at++) list[at] = scratch[at];
    }
    split(from, farFrom);
    split(farFrom, separatorFrom);
  };

  split(0, count);
  return lists[0];
}
