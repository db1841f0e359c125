import { boundsOf, type LonLat } from '@wide-berth/core';
import Flatbush from 'flatbush';

import { Area } from '../../uk/area';
import { isRing, type NodeStore } from './nodeStore';

const lastOf = (way: readonly number[]): number => way[way.length - 1];

/** Joins ways end to end, in either direction. Whatever does not close is left out. */
function joinRings(ways: readonly number[][]): number[][] {
  const unused = new Set(ways.filter((way) => way.length > 1 && !isRing(way)));
  const byEnd = new Map<number, number[][]>();
  for (const way of unused) {
    for (const end of [way[0], lastOf(way)]) {
      if (!byEnd.get(end)?.push(way)) byEnd.set(end, [way]);
    }
  }

  const rings = ways.filter(isRing);
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    for (let next; !isRing(ring) && (next = byEnd.get(lastOf(ring))?.pop());) {
      if (!unused.delete(next)) continue;
      const onward = next[0] === lastOf(ring) ? next : next.toReversed();
      for (let i = 1; i < onward.length; i++) ring.push(onward[i]);
    }
    if (isRing(ring)) rings.push(ring);
  }
  return rings;
}

function placeRings(ways: readonly number[][], nodes: NodeStore): LonLat[][] {
  return joinRings(ways).flatMap((ring) => {
    const { pieces, whole } = nodes.piecesOf(ring);
    return pieces.filter((piece) => whole && isRing(piece.nodeIds)).map((piece) => piece.geometry);
  });
}

/** Builds polygons from a relation's member ways, each hole in the smallest outer ring around it. */
export function assembleMultipolygon(
  members: { outer: number[][]; inner: number[][] },
  nodes: NodeStore,
): LonLat[][][] {
  const polygons = placeRings(members.outer, nodes).map((ring) => [ring]);
  const holes = placeRings(members.inner, nodes);
  if (polygons.length === 0 || holes.length === 0) return polygons;

  const index = new Flatbush(polygons.length);
  const outers = polygons.map((rings) => {
    const box = boundsOf(rings[0]);
    index.add(...box);
    return { rings, area: new Area(rings), span: box[2] - box[0] };
  });
  index.finish();

  for (const hole of holes) {
    // A hole may touch its outer ring at one point, so two are tried.
    const [around] = index
      .search(...hole[0], ...hole[0])
      .map((found) => outers[found])
      .filter(({ area }) => area.holds(hole[0]) || area.holds(hole[1]))
      .sort((a, b) => a.span - b.span);
    around?.rings.push(hole);
  }
  return polygons;
}
