import { type Dimension, limitsOf, sizeOf, type Vehicle } from '@wide-berth/core';
import FlatQueue from 'flatqueue';

import { sharedArray } from '../graph/arrays';
import { type RoadGraph, WayFlag } from '../graph/layout';
import { factsOf } from './graphTexts';

/** How far off the route a limit is worth knowing of. Things that can be hit reach furthest. */
export const REACH_M: Record<Dimension, number> = {
  height: 1200,
  width: 1200,
  weight: 400,
  length: 400,
};
export const REACH_UNIT_M = 5;

/** Cars, then caravans and motorhomes, then anything: each has far more limits to mind. */
const SIZES: Record<Dimension, number>[] = [
  { height: 2, width: 2, weight: 3, length: 6 },
  { height: 3.3, width: 2.4, weight: 7.5, length: 13 },
  { height: Infinity, width: Infinity, weight: Infinity, length: Infinity },
];

/**
 * For each size of vehicle and each junction, how much of some limit's reach is left there. It
 * lets a plan skip the great majority of side roads, which lead to no limit.
 */
export function measureLimitReach(graph: RoadGraph): Uint8Array {
  const { junctionFirstArm, armArc, arcHead, edgeLengthM, wayFirstEdge } = graph;
  const junctions = junctionFirstArm.length - 1;
  const reach = sharedArray(Uint8Array, SIZES.length * junctions);

  SIZES.forEach((size, index) => {
    const left = reach.subarray(index * junctions);
    const queue = new FlatQueue<number>();
    const raise = (junction: number, units: number): void => {
      if (units <= left[junction]) return;
      left[junction] = units;
      queue.push(junction, -units);
    };
    graph.wayFlags.forEach((flags, way) => {
      if (!(flags & WayFlag.hasLimits)) return;
      for (const { dimension, value } of limitsOf(factsOf(graph, way))) {
        if (value === null || value >= size[dimension]) continue;
        for (let arc = 2 * wayFirstEdge[way]; arc < 2 * wayFirstEdge[way + 1]; arc++) {
          raise(arcHead[arc], REACH_M[dimension] / REACH_UNIT_M);
        }
      }
    });
    for (let junction = queue.pop(); junction !== undefined; junction = queue.pop()) {
      for (let i = junctionFirstArm[junction]; i < junctionFirstArm[junction + 1]; i++) {
        const arm = armArc[i];
        raise(arcHead[arm], left[junction] - Math.floor(edgeLengthM[arm >> 1] / REACH_UNIT_M));
      }
    }
  });
  return reach;
}

/** The part of the table, indexed by junction, that covers a vehicle. */
export function reachFor(limitReach: Uint8Array, vehicle: Vehicle): Uint8Array {
  const dimensions = Object.keys(REACH_M) as Dimension[];
  const index = SIZES.findIndex((size) =>
    dimensions.every((dimension) => (sizeOf(vehicle, dimension) ?? 0) <= size[dimension]),
  );
  return limitReach.subarray((index * limitReach.length) / SIZES.length);
}
