import { clipPolyline } from 'lineclip';

import { type GridBox, type GridPoint, ringArea } from '../grid';
import { isClosed, joinLines } from '../joinLines';

const SIDES = 4;

/** How far anticlockwise from the top left corner a point on the edge lies, in sides. */
function edgePosition([x, y]: GridPoint, [left, top, right, bottom]: GridBox): number {
  if (x === left) return (y - top) / (bottom - top);
  if (y === bottom) return 1 + (x - left) / (right - left);
  if (x === right) return 2 + (bottom - y) / (bottom - top);
  return y === top ? 3 + (right - x) / (right - left) : NaN;
}

function cornersBetween(
  from: number,
  to: number,
  [left, top, right, bottom]: GridBox,
): GridPoint[] {
  const corners: GridPoint[] = [
    [left, top],
    [left, bottom],
    [right, bottom],
    [right, top],
  ];
  const passed: GridPoint[] = [];
  const end = to < from ? to + SIDES : to;
  for (let corner = Math.floor(from) + 1; corner <= end; corner++)
    passed.push(corners[corner % SIDES]);
  return passed;
}

/** Land lies to a shore's left, so from where one leaves, the edge leads anticlockwise to the next. */
function closeShores(shores: GridPoint[][], box: GridBox): GridPoint[][] | null {
  const crossings = shores
    .flatMap((shore) => [
      { shore, leaves: false, at: edgePosition(shore[0], box) },
      { shore, leaves: true, at: edgePosition(shore[shore.length - 1], box) },
    ])
    .sort((a, b) => a.at - b.at);

  const onward = new Map<GridPoint[], { corners: GridPoint[]; next: GridPoint[] }>();
  for (const [i, crossing] of crossings.entries()) {
    const next = crossings[(i + 1) % crossings.length];
    if (Number.isNaN(crossing.at) || next.leaves === crossing.leaves) return null;
    if (crossing.leaves) {
      onward.set(crossing.shore, {
        corners: cornersBetween(crossing.at, next.at, box),
        next: next.shore,
      });
    }
  }

  const rings: GridPoint[][] = [];
  for (let shore of onward.keys()) {
    const parts: GridPoint[][] = [];
    for (let step = onward.get(shore); step; step = onward.get(shore)) {
      parts.push(shore, step.corners);
      onward.delete(shore);
      shore = step.next;
    }
    rings.push(parts.flat());
  }
  return rings;
}

/**
 * The land in a box, from the mapped coastline. Null where that cannot tell: there is none here,
 * or it breaks off, as it does at the edge of an extract.
 */
export function landWithin(whole: GridBox, coastline: GridPoint[][]): GridPoint[][] | null {
  // Off the grid by half a unit, so that no mapped point lies exactly on an edge.
  const box: GridBox = [whole[0] + 0.5, whole[1] + 0.5, whole[2] - 0.5, whole[3] - 0.5];
  const lines = joinLines(
    coastline.flatMap((way) => clipPolyline(way, box)),
    { directed: true },
  );
  const islands = lines.filter((line) => isClosed(line) && ringArea(line) < 0);
  const shores = lines.filter((line) => !isClosed(line));
  if (islands.length + shores.length === 0) return null;
  return closeShores(shores, box)?.concat(islands) ?? null;
}
