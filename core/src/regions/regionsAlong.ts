import {
  type Bbox,
  boundsOf,
  boxAround,
  boxSize,
  centreOf,
  distanceM,
  longerSideKm,
  type LonLat,
} from '../geo';
import { MAX_REGION_SIDE_KM } from './rules';

const JOURNEY_MARGIN_KM = 3;
const JOURNEY_STEP_M = 5_000;

const extended = ([west, south, east, north]: Bbox, point: LonLat): Bbox =>
  boundsOf([[west, south], [east, north], point]);

function withMargin(box: Bbox): Bbox {
  const { widthKm, heightKm } = boxSize(box);
  const extraKm = 2 * JOURNEY_MARGIN_KM;
  return boxAround(centreOf(box), { widthKm: widthKm + extraKm, heightKm: heightKm + extraKm });
}

/** A ferry crossing can be a single stretch that is longer than any region. */
function inShortSteps(from: LonLat, to: LonLat): LonLat[] {
  const count = Math.ceil(distanceM(from, to) / JOURNEY_STEP_M);
  return Array.from({ length: count }, (_, i) => [
    from[0] + ((to[0] - from[0]) * (i + 1)) / count,
    from[1] + ((to[1] - from[1]) * (i + 1)) / count,
  ]);
}

/** A few regions, in driving order, that hold a route and the roads beside it. */
export function regionsAlong(line: readonly LonLat[]): Bbox[] {
  if (line.length === 0) return [];
  const boxes = [boundsOf([line[0]])];
  let last = line[0];
  for (const corner of line) {
    for (const point of inShortSteps(last, corner)) {
      const grown = extended(boxes[boxes.length - 1], point);
      const fits = longerSideKm(grown) + 2 * JOURNEY_MARGIN_KM <= MAX_REGION_SIDE_KM;
      if (fits) boxes[boxes.length - 1] = grown;
      else boxes.push(boundsOf([last, point]));
      last = point;
    }
  }
  return boxes.map(withMargin);
}
