import { cellSize, type GridPoint } from './grid';

const WORLD = cellSize(0);

const keyOf = (point: GridPoint): number => point[0] * WORLD + point[1];

export const isClosed = (line: GridPoint[]): boolean =>
  keyOf(line[0]) === keyOf(line[line.length - 1]);

/** Joins lines that meet end to end. Long lines simplify better, and have room for their names. */
export function joinLines(lines: GridPoint[][], { directed = false } = {}): GridPoint[][] {
  if (lines.length < 2) return lines;
  const unused = new Set(lines);
  const byEnd = new Map<number, GridPoint[][]>();
  for (const line of lines) {
    for (const key of [keyOf(line[0]), keyOf(line[line.length - 1])]) {
      const meeting = byEnd.get(key);
      if (meeting) meeting.push(line);
      else byEnd.set(key, [line]);
    }
  }

  /** Lengthens a chain at its last point. Going `upstream`, the chain runs against its lines. */
  function extend(chain: GridPoint[], upstream: boolean): GridPoint[] {
    for (;;) {
      const end = keyOf(chain[chain.length - 1]);
      const follows = (line: GridPoint[]): boolean =>
        unused.has(line) && (!directed || keyOf(line[upstream ? line.length - 1 : 0]) === end);
      const next = byEnd.get(end)?.find(follows);
      if (!next) return chain;
      unused.delete(next);
      const points =
        keyOf(next[0]) === end && !(upstream && isClosed(next)) ? next : next.toReversed();
      for (let i = 1; i < points.length; i++) chain.push(points[i]);
    }
  }

  const joined: GridPoint[][] = [];
  for (const line of unused) {
    unused.delete(line);
    joined.push(extend(extend(line.toReversed(), true).reverse(), false));
  }
  return joined;
}
