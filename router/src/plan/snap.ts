import { type LonLat, ROAD_CLASSES, turnAngleDeg } from '@wide-berth/core';

import { factsOf } from '../describe/graphTexts';
import type { RoadNetwork } from '../graph/layout';
import { type EdgePoint, edgesNear } from '../graph/nearby';
import { armsOf, isOpen, reverseOf } from '../graph/read';

/** A place on an arc, measured as the arc is driven. */
export interface Spot {
  arc: number;
  atM: number;
}

/** One place where a trip could join or leave the roads, with each direction that serves. */
export interface Snap {
  spots: Spot[];
  /** The distance from the pin, made longer by whatever makes this road a poor match. */
  misfitM: number;
  /** The length of the connected network that the road is part of. */
  networkM: number;
}

export interface Pin {
  role: 'origin' | 'destination';
  position: LonLat;
  headingDeg?: number;
}

export const MAX_SNAP_M = 2000;
const SEARCH_RADII_M = [40, 250, MAX_SNAP_M];
const AT_JUNCTION_M = 0.5;
/** A road that runs across the driver's heading is as poor a match as one this much further off. */
const CROSSWISE_M = 25;
/** Nobody stops on a motorway or in a tunnel, so a pin beside one more likely means another road. */
const NO_STOPPING_FACTOR = 4;
/** A network shorter than this is a gap in the map rather than an island. */
const SCRAP_UNDER_M = 10_000;
const NEXT_DOOR_M = 150;
const MOTORWAY = ROAD_CLASSES.indexOf('motorway');
const FERRY = ROAD_CLASSES.indexOf('ferry');

function spotsAt(graph: RoadNetwork, { edge, alongM }: EdgePoint, role: Pin['role']): Spot[] {
  const lengthM = graph.edgeLengthM[edge];
  if (alongM > AT_JUNCTION_M && alongM < lengthM - AT_JUNCTION_M) {
    return [
      { arc: 2 * edge, atM: alongM },
      { arc: 2 * edge + 1, atM: lengthM - alongM },
    ];
  }
  const arms = armsOf(graph, graph.arcHead[2 * edge + (alongM < lengthM / 2 ? 1 : 0)]);
  return role === 'origin'
    ? arms.map((arc) => ({ arc, atM: 0 }))
    : arms.map(reverseOf).map((arc) => ({ arc, atM: graph.edgeLengthM[arc >> 1] }));
}

/** A moving vehicle is on one arc, and must take that arc's turns even at its very end. */
function headedSnaps(
  graph: RoadNetwork,
  point: EdgePoint,
  headingDeg: number,
): Omit<Snap, 'networkM'>[] {
  const lengthM = graph.edgeLengthM[point.edge];
  return [0, 1].map((backward) => {
    const offDeg = Math.abs(turnAngleDeg(headingDeg, (point.bearingDeg + 180 * backward) % 360));
    const atM = backward ? lengthM - point.alongM : point.alongM;
    const shortOfEndM = Math.max(0, Math.min(atM, lengthM - AT_JUNCTION_M));
    return {
      spots: [{ arc: 2 * point.edge + backward, atM: shortOfEndM }],
      misfitM: point.gapM + (atM - shortOfEndM) + CROSSWISE_M * (offDeg / 90) ** 2,
    };
  });
}

function stillSnap(
  graph: RoadNetwork,
  point: EdgePoint,
  role: Pin['role'],
): Omit<Snap, 'networkM'> {
  const way = graph.edgeWay[point.edge];
  const noStopping = graph.wayClass[way] === MOTORWAY || factsOf(graph, way).tunnel;
  return {
    spots: spotsAt(graph, point, role),
    misfitM: point.gapM * (noStopping ? NO_STOPPING_FACTOR : 1),
  };
}

function snapsWithin(graph: RoadNetwork, pin: Pin, radiusM: number): Snap[] {
  const { networkLengthM, junctionNetwork, arcHead } = graph;
  const snaps: Snap[] = [];
  for (const point of edgesNear(graph, pin.position, radiusM)) {
    if (graph.wayClass[graph.edgeWay[point.edge]] === FERRY) continue;
    const network = junctionNetwork[arcHead[2 * point.edge]];
    const isLinked = network === junctionNetwork[arcHead[2 * point.edge + 1]];
    const found =
      pin.headingDeg === undefined
        ? [stillSnap(graph, point, pin.role)]
        : headedSnaps(graph, point, pin.headingDeg);
    for (const { spots: all, misfitM } of found) {
      const spots = all.filter(({ arc }) => isOpen(graph, arc));
      if (spots.length === 0) continue;
      snaps.push({ spots, misfitM, networkM: isLinked ? networkLengthM[network] : 0 });
    }
  }
  return snaps.sort((a, b) => a.misfitM - b.misfitM);
}

/** The road that a pin means, whatever limits lie on the way to it. */
export function bestSnap(graph: RoadNetwork, pin: Pin): Snap | undefined {
  let best: Snap | undefined;
  for (const radiusM of SEARCH_RADII_M) {
    [best] = snapsWithin(graph, pin, radiusM);
    if (best && best.misfitM <= radiusM) break;
  }
  return best;
}

/** For when no route serves the best snap: the nearest road of each much larger network close by. */
export function fallbackSnaps(graph: RoadNetwork, pin: Pin, best: Snap): Snap[] {
  const fallbacks: Snap[] = [];
  let largest = best;
  for (const snap of snapsWithin(
    graph,
    pin,
    best.networkM < SCRAP_UNDER_M ? MAX_SNAP_M : best.misfitM + NEXT_DOOR_M,
  )) {
    if (largest.networkM >= SCRAP_UNDER_M && snap.misfitM > largest.misfitM + NEXT_DOOR_M) break;
    if (snap.networkM > 2 * largest.networkM) fallbacks.push((largest = snap));
  }
  return fallbacks;
}
