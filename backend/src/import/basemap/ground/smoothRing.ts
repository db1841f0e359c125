import type { GridPoint } from '../grid';

const STEPS = [0, 0.2, 0.5, 0.8];
/** About 1 km. It keeps the curve within about 200 m of the straight line that it replaces. */
const MAX_PULL = 3000;

function direction(from: GridPoint, to: GridPoint): GridPoint {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]) || 1;
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

/** Draws a curve through a closed ring's points, so that a coarse shore does not look cut with shears. */
export function smoothRing(ring: GridPoint[]): GridPoint[] {
  const count = ring.length - 1;
  const tangents = ring.map((point, i) =>
    direction(
      direction(point, ring[(i + count - 1) % count]),
      direction(point, ring[(i + 1) % count]),
    ),
  );
  const curve: GridPoint[] = [];
  for (let i = 0; i < count; i++) {
    const [from, to] = [ring[i], ring[i + 1]];
    const pull = Math.min(MAX_PULL, Math.hypot(to[0] - from[0], to[1] - from[1]));
    // A cubic Hermite spline, one axis at a time.
    const at = (t: number, axis: number): number =>
      from[axis] +
      (to[axis] - from[axis]) * t * t * (3 - 2 * t) +
      pull * t * (1 - t) * (tangents[i][axis] * (1 - t) - tangents[i + 1][axis] * t);
    for (const t of STEPS) curve.push([Math.round(at(t, 0)), Math.round(at(t, 1))]);
  }
  return [...curve, ring[0]];
}
