import { type LonLat, rulerAt } from '@wide-berth/core';
import Flatbush from 'flatbush';

import { COORDINATE_SCALE, type RoadGraph } from './layout';

/** The point of an edge that is nearest to some position. */
export interface EdgePoint {
  edge: number;
  /** From the edge's first point. */
  alongM: number;
  /** From the position to the edge. */
  gapM: number;
  /** Of the edge there, in the order of its points. */
  bearingDeg: number;
}

const indexes = new WeakMap<Uint8Array, Flatbush>();

function indexOf({ edgeBoxes }: RoadGraph): Flatbush {
  let index = indexes.get(edgeBoxes);
  if (!index) indexes.set(edgeBoxes, (index = Flatbush.from(edgeBoxes.buffer)));
  return index;
}

/** Every edge that comes within `radiusM` of a position, the nearest first. */
export function edgesNear(graph: RoadGraph, [lon, lat]: LonLat, radiusM: number): EdgePoint[] {
  const { pointCoordinates, edgeFirstPoint, edgeLastPoint, edgeLengthM } = graph;
  const ruler = rulerAt(lat);
  const metresPerX = ruler.distance([0, lat], [1, lat]) / COORDINATE_SCALE;
  const metresPerY = ruler.distance([0, lat], [0, lat + 1]) / COORDINATE_SCALE;
  const x = lon * COORDINATE_SCALE;
  const y = lat * COORDINATE_SCALE;

  const project = (edge: number): EdgePoint => {
    let leastSquare = Infinity;
    let alongM = 0;
    let lengthM = 0;
    let east = 0;
    let north = 0;
    for (let at = 2 * edgeFirstPoint[edge]; at < 2 * edgeLastPoint[edge]; at += 2) {
      const fromX = (pointCoordinates[at] - x) * metresPerX;
      const fromY = (pointCoordinates[at + 1] - y) * metresPerY;
      const stepX = (pointCoordinates[at + 2] - pointCoordinates[at]) * metresPerX;
      const stepY = (pointCoordinates[at + 3] - pointCoordinates[at + 1]) * metresPerY;
      const stepSquare = stepX * stepX + stepY * stepY;
      const share = Math.min(1, Math.max(0, -(fromX * stepX + fromY * stepY) / (stepSquare || 1)));
      const square = (fromX + share * stepX) ** 2 + (fromY + share * stepY) ** 2;
      const stepM = Math.sqrt(stepSquare);
      if (square < leastSquare) {
        leastSquare = square;
        alongM = lengthM + share * stepM;
        east = stepX;
        north = stepY;
      }
      lengthM += stepM;
    }
    return {
      edge,
      alongM: (alongM / (lengthM || 1)) * edgeLengthM[edge],
      gapM: Math.sqrt(leastSquare),
      bearingDeg: ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360,
    };
  };

  const reachX = radiusM / metresPerX;
  const reachY = radiusM / metresPerY;
  return indexOf(graph)
    .search(x - reachX, y - reachY, x + reachX, y + reachY)
    .map(project)
    .filter(({ gapM }) => gapM <= radiusM)
    .sort((a, b) => a.gapM - b.gapM || a.edge - b.edge);
}
