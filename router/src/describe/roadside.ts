import type { GraphCamera } from '../graph/input';
import type { ArraysOf, RoadGraph } from '../graph/layout';
import { siteCameras } from './cameras';
import { measureLimitReach } from './limitReach';

/** What is worked out once, with the graph, so that describing a path is quick. */
export const ROADSIDE_LAYOUT = {
  /** JSON: which arcs each camera checks, and where. */
  cameraSites: Uint8Array,
  limitReach: Uint8Array,
} as const;

export type Roadside = ArraysOf<typeof ROADSIDE_LAYOUT>;

export const buildRoadside = (graph: RoadGraph, cameras: GraphCamera[]): Roadside => ({
  cameraSites: siteCameras(graph, cameras),
  limitReach: measureLimitReach(graph),
});
