import { type Band, type GridPoint, unitsPerScreenPoint } from '../grid';
import type { Drawing, ShapeGroup } from '../shape';

const SPACING_POINTS = 220;
/** A road that is shorter than this on the screen goes without its number. */
const MIN_ROAD_POINTS = 40;

const apart = (a: GridPoint, b: GridPoint): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** Picks places for a road's number, more at each zoom. Long straights come first, being clear of junctions. */
export function spaceRoadNumbers({ drawing, outlines }: ShapeGroup, band: Band): ShapeGroup[] {
  const [layer, minZoom, properties] = drawing;
  const straights = [...outlines]
    .flatMap(([line]) =>
      line.slice(1).map((to, i) => {
        const middle: GridPoint = [(line[i][0] + to[0]) / 2, (line[i][1] + to[1]) / 2];
        return { middle, length: apart(line[i], to) };
      }),
    )
    .sort((a, b) => b.length - a.length);
  const roadLength = straights.reduce((total, { length }) => total + length, 0);

  const placed: GridPoint[] = [];
  const groups: ShapeGroup[] = [];
  for (let zoom = Math.max(minZoom, band.minZoom); zoom <= band.maxZoom; zoom++) {
    const scale = unitsPerScreenPoint(zoom);
    if (roadLength < MIN_ROAD_POINTS * scale) continue;
    const before = placed.length;
    for (const { middle } of straights) {
      if (placed.every((other) => apart(middle, other) > SPACING_POINTS * scale))
        placed.push(middle);
    }
    groups.push({
      drawing: [layer, zoom, properties] as Drawing,
      outlines: placed.slice(before).map((point) => [[point]]),
    });
  }
  return groups;
}
