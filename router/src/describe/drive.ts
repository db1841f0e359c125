import type { Course } from '../plan/path';
import type { DescribedGraph } from './roadside';

/** A course with its distances. A *position* is an index into `arcs`, and the junction before it. */
export interface Drive extends Course {
  graph: DescribedGraph;
  /** Metres from the start to each position, and then to the end. */
  atM: number[];
}

export function measureDrive(graph: DescribedGraph, { arcs, startM, endM }: Course): Drive {
  const atM = [0];
  let totalM = -startM;
  for (let i = 0; i < arcs.length - 1; i++) atM.push((totalM += graph.edgeLengthM[arcs[i] >> 1]));
  atM.push(totalM + endM);
  return { graph, arcs, startM, endM, atM };
}

/** Metres from the start to a point `alongM` along the arc at a position, or null if not reached. */
export function reachedAtM({ atM, startM }: Drive, at: number, alongM: number): number | null {
  const SLACK_M = 0.5;
  const pointM = atM[at] + alongM - (at === 0 ? startM : 0);
  if (pointM < -SLACK_M || pointM > atM[at + 1] + SLACK_M) return null;
  return Math.min(Math.max(pointM, 0), atM[at + 1]);
}

/** Lengths and times go on the wire in tenths. */
export const tenths = (value: number): number => Math.round(value * 10);

export const toOnePlace = (value: number): number => tenths(value) / 10;
