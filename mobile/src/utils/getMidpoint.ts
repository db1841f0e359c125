import { rulerAt, type LonLat } from '@wide-berth/core';

/** The point half-way along `line`. */
export function getMidpoint(line: LonLat[]): LonLat {
  const ruler = rulerAt(line[0][1]);
  return ruler.along(line, ruler.lineDistance(line) / 2);
}
