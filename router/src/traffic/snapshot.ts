import { distanceM } from '@wide-berth/core';

import { sharedArray } from '../graph/arrays';
import { IdIndex } from '../graph/IdIndex';
import type { RoadGraph } from '../graph/layout';
import { isOpen, positionOf } from '../graph/read';

/** Live speeds between neighbouring nodes, one row at each index. A speed of 0 closes the road. */
export interface TrafficRows {
  fromNodes: Float64Array;
  toNodes: Float64Array;
  kmh: Float32Array;
}

/** One reading of a feed, laid over one graph. Workers can be sent it without a copy. */
export interface TrafficSnapshot {
  /** The share of each arc that the feed covers, in 255ths. */
  arcCoverage: Uint8Array;
  /** Time to drive the covered part. Infinite if the arc is closed. */
  arcSeconds: Float32Array;
  matchedRows: number;
}

export const FULL_COVERAGE = 255;
const KMH_PER_MPS = 3.6;

/** Looks up the last row for a pair of nodes, or -1. */
function indexRows({ fromNodes, toNodes }: TrafficRows): (from: number, to: number) => number {
  const index = new IdIndex(fromNodes);
  const latest = new Int32Array(fromNodes.length).fill(-1);
  const earlier = new Int32Array(fromNodes.length);
  for (let row = 0; row < fromNodes.length; row++) {
    const first = index.add(row);
    earlier[row] = latest[first];
    latest[first] = row;
  }
  return (from, to) => {
    const first = index.find(from);
    let row = first < 0 ? -1 : latest[first];
    while (row >= 0 && toNodes[row] !== to) row = earlier[row];
    return row;
  };
}

/** A cheap test that is true of every node in the rows, and of few others. */
function sieveOf({ fromNodes, toNodes }: TrafficRows): (nodeId: number) => number {
  const bits = new Uint8Array(2 ** Math.ceil(Math.log2(4 * fromNodes.length + 1)));
  const mask = bits.length - 1;
  for (const nodes of [fromNodes, toNodes]) {
    nodes.forEach((id) => (bits[(id >>> 3) & mask] |= 1 << (id & 7)));
  }
  return (id) => bits[(id >>> 3) & mask] & (1 << (id & 7));
}

export function buildTrafficSnapshot(graph: RoadGraph, rows: TrafficRows): TrafficSnapshot {
  const { pointNodeId, edgeFirstPoint, edgeLastPoint, edgeLengthM } = graph;
  const arcCoverage = sharedArray(Uint8Array, graph.arcHead.length);
  const arcSeconds = sharedArray(Float32Array, graph.arcHead.length);
  const rowBetween = indexRows(rows);
  const mayBeListed = sieveOf(rows);
  let matchedRows = 0;

  const cover = (arc: number, fromPoint: number): void => {
    const backward = arc & 1;
    let coveredM = 0;
    let seconds = 0;
    for (let point = fromPoint; point < edgeLastPoint[arc >> 1]; point++) {
      const row = rowBetween(pointNodeId[point + backward], pointNodeId[point + 1 - backward]);
      if (row < 0) continue;
      const lengthM = distanceM(positionOf(graph, point), positionOf(graph, point + 1));
      seconds += rows.kmh[row] > 0 ? (lengthM * KMH_PER_MPS) / rows.kmh[row] : Infinity;
      coveredM += lengthM;
      matchedRows++;
    }
    if (seconds === 0) return;
    arcSeconds[arc] = seconds;
    arcCoverage[arc] = Math.ceil(
      FULL_COVERAGE * Math.min(1, coveredM / edgeLengthM[arc >> 1] || 1),
    );
  };

  for (let edge = 0; edge < edgeLengthM.length; edge++) {
    for (let point = edgeFirstPoint[edge]; point < edgeLastPoint[edge]; point++) {
      if (!mayBeListed(pointNodeId[point]) || !mayBeListed(pointNodeId[point + 1])) continue;
      for (const arc of [2 * edge, 2 * edge + 1]) if (isOpen(graph, arc)) cover(arc, point);
      break;
    }
  }
  return { arcCoverage, arcSeconds, matchedRows };
}

export const isClosed = (traffic: TrafficSnapshot, arc: number): boolean =>
  traffic.arcSeconds[arc] === Infinity;

/** What traffic adds to a whole arc's free-flow time. Never negative, and nothing for a closure. */
export function delayOn(traffic: TrafficSnapshot, arc: number, freeFlowS: number): number {
  const liveS = traffic.arcSeconds[arc];
  if (liveS === Infinity) return 0;
  return Math.max(0, liveS - (freeFlowS * traffic.arcCoverage[arc]) / FULL_COVERAGE);
}
