import { centreOf } from './boxes';
import type { Bbox, LonLat } from './coordinates';
import { distanceM, rulerAt } from './measure';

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

export function longerSideKm(box: Bbox): number {
  const { widthKm, heightKm } = boxSize(box);
  return Math.max(widthKm, heightKm);
}

/** Compares whole kilometres, as shown, so that a box labelled 100 km is within 100 km. */
export const boxExceeds = (box: Bbox, sideKm: number): boolean =>
  Math.round(longerSideKm(box)) > sideKm;
