import { bearingDeg, type LonLat, turnAngleDeg } from '@wide-berth/core';

const HAIRPIN_DEG = 135;
const HAIRPIN_WITHIN_M = 50;

/** The index of the apex of each bend that turns 135° or more within 50 m. */
export function findHairpins(line: readonly LonLat[], offsetsM: readonly number[]): number[] {
  const apexes: number[] = [];
  // How far the line has turned in all after each point, so that an S-bend cancels itself out.
  const turned = [0];
  let heading: number | undefined;
  let first = 1;
  for (let i = 0; i < line.length - 1; i++) {
    const next = offsetsM[i + 1] > offsetsM[i] ? bearingDeg(line[i], line[i + 1]) : heading;
    const turn = heading === undefined || next === undefined ? 0 : turnAngleDeg(heading, next);
    heading = next;
    if (i === 0) continue;
    turned[i] = turned[i - 1] + turn;
    while (offsetsM[i] - offsetsM[first] > HAIRPIN_WITHIN_M) first++;
    for (let from = i; from >= first; from--) {
      if (Math.abs(turned[i] - turned[from - 1]) < HAIRPIN_DEG) continue;
      apexes.push(Math.ceil((from + i) / 2));
      first = i + 1;
    }
  }
  return apexes;
}
