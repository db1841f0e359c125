import type { LonLat, RoadFacts, TravelDirection } from '@wide-berth/core';

import { lowerBound } from './arrays';
import { ArcFlag, COORDINATE_SCALE, type RoadGraph } from './layout';

export const edgeOf = (arc: number): number => arc >> 1;

export const reverseOf = (arc: number): number => arc ^ 1;

export const directionOf = (arc: number): TravelDirection => (arc & 1 ? 'backward' : 'forward');

export const wayOf = (graph: RoadGraph, arc: number): number => graph.edgeWay[arc >> 1];

/** The junction that an arc leaves. */
export const tailOf = (graph: RoadGraph, arc: number): number => graph.arcHead[arc ^ 1];

export const isOpen = (graph: RoadGraph, arc: number): boolean =>
  (graph.arcFlags[arc] & ArcFlag.open) !== 0;

/** The point at which an arc ends. */
export const headPointOf = (graph: RoadGraph, arc: number): number =>
  (arc & 1 ? graph.edgeFirstPoint : graph.edgeLastPoint)[arc >> 1];

export const positionOf = (
  { pointCoordinates }: Pick<RoadGraph, 'pointCoordinates'>,
  point: number,
): LonLat => [
  pointCoordinates[2 * point] / COORDINATE_SCALE,
  pointCoordinates[2 * point + 1] / COORDINATE_SCALE,
];

export function parseText<T>(
  { textStart, textBytes }: Pick<RoadGraph, 'textStart' | 'textBytes'>,
  text: number,
): T {
  const start = textStart[text];
  return JSON.parse(Buffer.from(textBytes.buffer, start, textStart[text + 1] - start).toString());
}

export const roadOf = (graph: RoadGraph, way: number): RoadFacts => ({
  osmWayId: String(graph.wayOsmId[way]),
  name: parseText<string | null>(graph, graph.wayName[way]),
  ...parseText<Omit<RoadFacts, 'osmWayId' | 'name'>>(graph, graph.wayFacts[way]),
});

export function junctionRefOf(graph: RoadGraph, junction: number): string | undefined {
  const { numberedJunction, numberedJunctionRef } = graph;
  const at = lowerBound(numberedJunction.length, (i) => numberedJunction[i], junction);
  return numberedJunction[at] === junction ? parseText(graph, numberedJunctionRef[at]) : undefined;
}

/** Usually one way; several if the extract cut it up, and none if it is not on the map. */
export function waysWithId({ waysById, wayOsmId }: RoadGraph, osmWayId: number): number[] {
  const ways: number[] = [];
  let at = lowerBound(waysById.length, (i) => wayOsmId[waysById[i]], osmWayId);
  while (at < waysById.length && wayOsmId[waysById[at]] === osmWayId) ways.push(waysById[at++]);
  return ways;
}

export const armCountOf = ({ junctionFirstArm }: RoadGraph, junction: number): number =>
  junctionFirstArm[junction + 1] - junctionFirstArm[junction];

/** Every arc that leaves a junction, open or not. */
export const armsOf = ({ armArc, junctionFirstArm }: RoadGraph, junction: number): number[] => {
  const arms: number[] = [];
  for (let arm = junctionFirstArm[junction]; arm < junctionFirstArm[junction + 1]; arm++) {
    arms.push(armArc[arm]);
  }
  return arms;
};

/** The open arcs that leave the junction at the end of `arc`. */
export const getExitsAfter = (graph: RoadGraph, arc: number): number[] =>
  armsOf(graph, graph.arcHead[arc]).filter((exit) => isOpen(graph, exit));

/** A way's arcs from its first point to its last. */
export const arcsAlong = ({ wayFirstEdge }: RoadGraph, way: number): number[] =>
  Array.from(
    { length: wayFirstEdge[way + 1] - wayFirstEdge[way] },
    (_, index) => 2 * (wayFirstEdge[way] + index),
  );

/** The same roads, driven the other way. */
export const reversed = (arcs: readonly number[]): number[] => arcs.map(reverseOf).reverse();

export const lengthOf = ({ edgeLengthM }: RoadGraph, arcs: readonly number[]): number =>
  arcs.reduce((sum, arc) => sum + edgeLengthM[arc >> 1], 0);
