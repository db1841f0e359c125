import {
  bearingDeg,
  isFerry,
  isLink,
  type LonLat,
  type RoadFacts,
  turnAngleDeg,
} from '@wide-berth/core';

import type { Tags } from '../osm/elements';

const HAIRPIN_DEG = 135;
const HAIRPIN_WITHIN_M = 50;

/** Loops, slip roads and car parks turn tightly by design. */
export const mayHoldHairpins = (road: RoadFacts, tags: Tags, nodeIds: readonly number[]): boolean =>
  nodeIds.length > 2 &&
  !road.oneWay &&
  !isLink(road) &&
  !isFerry(road) &&
  (road.highwayClass !== 'service' || (road.name !== null && tags.service === undefined)) &&
  nodeIds.indexOf(nodeIds[nodeIds.length - 1]) === nodeIds.length - 1 &&
  nodeIds.lastIndexOf(nodeIds[0]) === 0;

/** The index of the apex of each bend that turns 135° or more within 50 m. */
export function findHairpins(
  road: RoadFacts,
  line: readonly LonLat[],
  offsetsM: readonly number[],
): number[] {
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
  // The hook at the end of a close is its turning head.
  const marginM = /^(residential|living_street)$/.test(road.highwayClass) ? HAIRPIN_WITHIN_M : 0;
  const lengthM = offsetsM[line.length - 1];
  return apexes.filter((apex) => Math.min(offsetsM[apex], lengthM - offsetsM[apex]) >= marginM);
}
