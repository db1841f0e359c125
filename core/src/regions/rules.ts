import { type Bbox, boundsOf, centreOf, distanceM, type LonLat, rulerAt } from '../geo';

export const MAX_REGION_SIDE_KM = 100;
export const MAX_REGIONS = 10;
export const REGION_STALE_DAYS = 60;

const DAY_MS = 86_400_000;
const JOURNEY_MARGIN_KM = 3;
const JOURNEY_STEP_M = 5_000;

export interface BoxSize {
  widthKm: number;
  heightKm: number;
}

/** The width is taken across the middle. */
export function boxSize(box: Bbox): BoxSize {
  const [west, south, east, north] = box;
  const [, lat] = centreOf(box);
  return {
    widthKm: ((east - west) * distanceM([0, lat], [1, lat])) / 1000,
    heightKm: distanceM([west, south], [west, north]) / 1000,
  };
}

export function boxAround(centre: LonLat, { widthKm, heightKm }: BoxSize): Bbox {
  const ruler = rulerAt(centre[1]);
  const [west, south] = ruler.offset(centre, -widthKm * 500, -heightKm * 500);
  const [east, north] = ruler.offset(centre, widthKm * 500, heightKm * 500);
  return [west, south, east, north];
}

function longerSideKm(box: Bbox): number {
  const { widthKm, heightKm } = boxSize(box);
  return Math.max(widthKm, heightKm);
}

/** Compares whole kilometres, as shown, so that a box labelled 100 km is within 100 km. */
export const boxExceeds = (box: Bbox, sideKm: number): boolean =>
  Math.round(longerSideKm(box)) > sideKm;

export const isRegionTooLarge = (box: Bbox): boolean => boxExceeds(box, MAX_REGION_SIDE_KM);

export const isRegionStale = (downloadedAt: string, nowMs: number): boolean =>
  nowMs - Date.parse(downloadedAt) >= REGION_STALE_DAYS * DAY_MS;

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
