import { boundsOf, type Cell, cellRange, type LonLat } from '@wide-berth/core';

/** A cell as one number, at a zoom that the caller knows. */
export const cellNumbered = (number: number, z: number): Cell => ({
  z,
  x: number >> z,
  y: number & ((1 << z) - 1),
});

/** The numbers of the cells that a line passes through or close by. */
export function cellsAlong(
  line: readonly LonLat[],
  z: number,
  found = new Set<number>(),
): Set<number> {
  const { minX, minY, maxX, maxY } = cellRange(boundsOf(line), z);
  if (minX === maxX || minY === maxY || (maxX - minX === 1 && maxY - minY === 1)) {
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) found.add((x << z) | y);
    }
    return found;
  }
  // The box of a long diagonal is mostly cells that it never enters, so halve it.
  const [from, to] = line;
  const points: readonly LonLat[] =
    line.length > 2 ? line : [from, [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2], to];
  const middle = points.length >> 1;
  cellsAlong(points.slice(0, middle + 1), z, found);
  return cellsAlong(points.slice(middle), z, found);
}
