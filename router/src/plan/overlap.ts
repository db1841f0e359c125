import { perGraph } from '../describe/graphTexts';
import type { RoadGraph } from '../graph/layout';
import type { Course } from './path';

/** One flag for each arc or junction. All clear between calls. */
const getScratchFlags = perGraph((graph: RoadGraph) => new Uint8Array(graph.arcHead.length));

/** The share of `course`'s length that `other` also drives. */
export function getSharedShare(graph: RoadGraph, course: Course, other: Course): number {
  const isOnOther = getScratchFlags(graph);
  for (const arc of other.arcs) isOnOther[arc] = 1;
  let sharedM = 0;
  let totalM = 0;
  for (const arc of course.arcs) {
    totalM += graph.edgeLengthM[arc >> 1];
    if (isOnOther[arc]) sharedM += graph.edgeLengthM[arc >> 1];
  }
  for (const arc of other.arcs) isOnOther[arc] = 0;
  return totalM > 0 ? sharedM / totalM : 1;
}

/** How many times a course comes back to a junction. */
export function countRevisits(graph: RoadGraph, { arcs }: Course): number {
  const isVisited = getScratchFlags(graph);
  let revisitCount = 0;
  for (const arc of arcs) {
    revisitCount += isVisited[graph.arcHead[arc]];
    isVisited[graph.arcHead[arc]] = 1;
  }
  for (const arc of arcs) isVisited[graph.arcHead[arc]] = 0;
  return revisitCount;
}
