import { sharedArray } from '../graph/arrays';
import type { GraphCamera } from '../graph/input';
import type { ArraysOf, RoadGraph } from '../graph/layout';
import { siteCameras } from './cameras';
import { measureLimitReach } from './limitReach';

/** What is worked out once, with the graph, so that describing a path is quick. */
export const ROADSIDE_LAYOUT = {
  /** JSON: which arcs each camera checks, and where. */
  cameraSites: Uint8Array,
  limitReach: Uint8Array,
  /** The `Mark` bits of all of an edge's points together. */
  edgeMarks: Uint8Array,
} as const;

export type Roadside = ArraysOf<typeof ROADSIDE_LAYOUT>;

export type DescribedGraph = RoadGraph & Roadside;

function gatherMarks({ pointMarks, edgeFirstPoint, edgeLastPoint }: RoadGraph): Uint8Array {
  const edgeMarks = sharedArray(Uint8Array, edgeFirstPoint.length);
  edgeFirstPoint.forEach((first, edge) => {
    for (let point = first; point <= edgeLastPoint[edge]; point++)
      edgeMarks[edge] |= pointMarks[point];
  });
  return edgeMarks;
}

export const buildRoadside = (graph: RoadGraph, cameras: GraphCamera[]): Roadside => ({
  cameraSites: siteCameras(graph, cameras),
  limitReach: measureLimitReach(graph),
  edgeMarks: gatherMarks(graph),
});
