import { ROAD_CLASSES } from '@wide-berth/core';

import { LAST_RESORT } from '../cost/lastResorts';
import type { Price } from '../cost/price';
import type { RoadGraph } from '../graph/layout';
import { wayOf } from '../graph/read';
import type { CostedCourse } from './course';
import { joinsAtM, leavesAtM, PathFlag } from './path';

const LEAST_MAIN_ROAD = ROAD_CLASSES.indexOf('secondary');
/** A zone that cannot be avoided further than this from both ends more likely marks a gap in the map. */
const MAX_ZONE_DEPTH_M = 5000;

export const isOpenMainRoad = (graph: RoadGraph, arc: number, price: Price): boolean =>
  price.zones === 0 && graph.wayClass[wayOf(graph, arc)] <= LEAST_MAIN_ROAD;

/**
 * Sets `PathFlag.forAccess` on the zones that hold an end of the trip. The roads inside a zone are
 * seldom all signed on the map, so it holds an end if no open main road lies between the two, or
 * if it is near that end and there is no way round it.
 */
export function flagAccess(
  graph: RoadGraph,
  course: CostedCourse,
  prices: readonly Price[],
  flags: Uint8Array,
): void {
  const { arcs, cost } = course;
  // A search pays to enter a zone only when it cannot be avoided.
  const maxDepthM = cost >= LAST_RESORT.accessZone ? MAX_ZONE_DEPTH_M : 0;
  for (const step of [1, -1]) {
    let depthM = 0;
    for (let index = step > 0 ? 0 : arcs.length - 1; index in arcs; index += step) {
      depthM += leavesAtM(graph, course, index) - joinsAtM(course, index);
      if (depthM >= maxDepthM && isOpenMainRoad(graph, arcs[index], prices[index])) break;
      if (prices[index].zones) flags[index] |= PathFlag.forAccess;
    }
  }
}
