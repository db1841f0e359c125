import { type LatLon, type LonLat, rulerAt } from '@wide-berth/core';

import { COORDINATE_SCALE, type RoadGraph } from '../graph/layout';
import { headPointOf, positionOf, reverseOf } from '../graph/read';

/** The position `alongM` along an arc, as it is driven. */
export function positionAlong(graph: RoadGraph, arc: number, alongM: number): LonLat {
  const last = headPointOf(graph, arc);
  const lengthM = graph.edgeLengthM[arc >> 1];
  if (alongM >= lengthM) return positionOf(graph, last);
  if (alongM > lengthM / 2) return positionAlong(graph, reverseOf(arc), lengthM - alongM);

  const step = arc & 1 ? -1 : 1;
  let point = headPointOf(graph, reverseOf(arc));
  let from = positionOf(graph, point);
  const ruler = rulerAt(from[1]);
  for (let leftM = alongM; leftM > 0 && point !== last; point += step) {
    const to = positionOf(graph, point + step);
    const stepM = ruler.distance(from, to);
    if (stepM >= leftM) {
      const share = leftM / stepM;
      return [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])];
    }
    leftM -= stepM;
    from = to;
  }
  return from;
}

export const toMillionths = (degrees: number): number => Math.round(degrees * COORDINATE_SCALE);

/** Metres along an arc, as it is driven, to each of its points. */
export function pointOffsetsM(graph: RoadGraph, arc: number): number[] {
  const { pointCoordinates } = graph;
  const first = 2 * headPointOf(graph, reverseOf(arc));
  const last = 2 * headPointOf(graph, arc);
  const step = arc & 1 ? -2 : 2;
  const { kx, ky } = rulerAt(pointCoordinates[first + 1] / COORDINATE_SCALE);
  const offsets = [0];
  let total = 0;
  for (let at = first; at !== last; at += step) {
    const east = (pointCoordinates[at + step] - pointCoordinates[at]) * kx;
    const north = (pointCoordinates[at + step + 1] - pointCoordinates[at + 1]) * ky;
    offsets.push((total += Math.sqrt(east * east + north * north)));
  }
  const scale = graph.edgeLengthM[arc >> 1] / (total || 1);
  for (let i = 1; i < offsets.length; i++) offsets[i] *= scale;
  return offsets;
}

/** `positionAlong`, rounded for the wire. */
export function placeAlong(graph: RoadGraph, arc: number, alongM: number): LatLon {
  const [lon, lat] = positionAlong(graph, arc, alongM);
  return { lat: toMillionths(lat) / COORDINATE_SCALE, lon: toMillionths(lon) / COORDINATE_SCALE };
}
