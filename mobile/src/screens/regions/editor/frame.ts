import { boxSize, type Bbox } from '@wide-berth/core';

import type { Size } from '../../../hooks/useLayoutSize';
import { WORLD_POINTS, type MapInsets, type ScreenPoint } from '../../../services/map';

/** The rectangle on screen, by its distance from each edge of the map. */
export type Frame = MapInsets;

const SHORTEST_SIDE = 56;

export const cornersOf = (
  { left, top, right, bottom }: Frame,
  { width, height }: Size,
): ScreenPoint[] => [
  { x: left, y: top },
  { x: width - right, y: top },
  { x: width - right, y: height - bottom },
  { x: left, y: height - bottom },
];

function span(anchor: number, finger: number, low: number, high: number): [number, number] {
  const clamp = (value: number): number => Math.min(Math.max(value, low), high);
  const from = clamp(anchor);
  const length = Math.max(Math.abs(clamp(finger) - from), SHORTEST_SIDE);
  const start = Math.min(clamp(finger < from ? from - length : from), high - length);
  return [start, start + length];
}

/** The frame from a fixed corner to the finger, kept inside the margins and big enough to hold. */
export function frameBetween(
  anchor: ScreenPoint,
  finger: ScreenPoint,
  { width, height }: Size,
  margins: MapInsets,
): Frame {
  const [left, east] = span(anchor.x, finger.x, margins.left, width - margins.right);
  const [top, south] = span(anchor.y, finger.y, margins.top, height - margins.bottom);
  return { left, top, right: width - east, bottom: height - south };
}

/** The largest frame of a box's shape inside the margins, and the zoom at which the box fills it. */
export function fitFrame(
  bbox: Bbox,
  { width, height }: Size,
  margins: MapInsets,
): { frame: Frame; zoom: number } {
  const { widthKm, heightKm } = boxSize(bbox);
  const across = Math.max(width - margins.left - margins.right, SHORTEST_SIDE);
  const down = Math.max(height - margins.top - margins.bottom, SHORTEST_SIDE);
  const pointsPerKm = Math.min(across / widthKm, down / heightKm);
  const [spareX, spareY] = [
    (across - widthKm * pointsPerKm) / 2,
    (down - heightKm * pointsPerKm) / 2,
  ];
  return {
    frame: {
      left: margins.left + spareX,
      right: margins.right + spareX,
      top: margins.top + spareY,
      bottom: margins.bottom + spareY,
    },
    zoom: Math.log2((360 * widthKm * pointsPerKm) / (WORLD_POINTS * (bbox[2] - bbox[0]))),
  };
}
