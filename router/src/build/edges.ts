import { Column, groupBy, sharedArray, sharedCopy } from '../graph/arrays';
import { IdIndex } from '../graph/IdIndex';
import { Mark, type RoadGraph } from '../graph/layout';
import type { SortedWays } from './WayStore';

export type Edges = Pick<
  RoadGraph,
  | 'wayFirstEdge'
  | 'edgeWay'
  | 'edgeFirstPoint'
  | 'edgeLastPoint'
  | 'arcHead'
  | 'junctionFirstArm'
  | 'armArc'
  | 'numberedJunction'
  | 'numberedJunctionRef'
>;

const CUTTING_MARKS = Mark.miniRoundabout | Mark.numbered | Mark.turningCircle | Mark.closedBarrier;

/** For each point the first point on the same node, and which of those firsts are shared. */
function findSharedNodes(nodeIds: Float64Array): { firstUse: Uint32Array; shared: Uint8Array } {
  const index = new IdIndex(nodeIds);
  const firstUse = new Uint32Array(nodeIds.length);
  const shared = new Uint8Array(nodeIds.length);
  for (let point = 0; point < nodeIds.length; point++) {
    firstUse[point] = index.add(point);
    if (firstUse[point] !== point) shared[firstUse[point]] = 1;
  }
  return { firstUse, shared };
}

/** Cuts the ways at their junctions. */
export function cutEdges({ arrays, firstPoint, lastPoint, junctionRefs }: SortedWays): Edges {
  const { pointNodeId, pointMarks } = arrays;
  const { firstUse, shared } = findSharedNodes(pointNodeId);
  const junctionOfNode = new Int32Array(pointNodeId.length).fill(-1);
  const numbered = new Map<number, number>();
  let junctionCount = 0;

  const junctionAt = (point: number): number => {
    // Each road that meets a closed barrier gets a dead end of its own.
    if (pointMarks[point] & Mark.closedBarrier) return junctionCount++;
    const node = firstUse[point];
    if (junctionOfNode[node] < 0) {
      junctionOfNode[node] = junctionCount++;
      const ref = pointMarks[point] & Mark.numbered && junctionRefs.get(pointNodeId[point]);
      if (ref) numbered.set(junctionOfNode[node], ref);
    }
    return junctionOfNode[node];
  };

  const wayFirstEdge = sharedArray(Uint32Array, firstPoint.length + 1);
  const [ways, firsts, lasts, heads] = Array.from({ length: 4 }, () => new Column(Uint32Array));
  for (let way = 0; way < firstPoint.length; way++) {
    let from = firstPoint[way];
    for (let point = from + 1; point <= lastPoint[way]; point++) {
      const cuts = shared[firstUse[point]] || pointMarks[point] & CUTTING_MARKS;
      if (!cuts && point < lastPoint[way]) continue;
      const tail = junctionAt(from);
      ways.push(way);
      firsts.push(from);
      lasts.push(point);
      heads.push(junctionAt(point));
      heads.push(tail);
      from = point;
    }
    wayFirstEdge[way + 1] = ways.length;
  }

  const arcHead = sharedCopy(Uint32Array, heads.view());
  const arms = groupBy(arcHead.length, junctionCount, (arc) => arcHead[arc ^ 1]);
  return {
    wayFirstEdge,
    edgeWay: sharedCopy(Uint32Array, ways.view()),
    edgeFirstPoint: sharedCopy(Uint32Array, firsts.view()),
    edgeLastPoint: sharedCopy(Uint32Array, lasts.view()),
    arcHead,
    junctionFirstArm: arms.first,
    armArc: arms.members,
    numberedJunction: sharedCopy(Uint32Array, [...numbered.keys()]),
    numberedJunctionRef: sharedCopy(Uint32Array, [...numbered.values()]),
  };
}
