import type { Bbox, LonLat } from '@wide-berth/core';

import {
  WORLD_POINTS,
  type FollowTarget,
  type MapCamera,
  type MapInsets,
  type ScreenPoint,
} from '../../src/services/map';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;

const EQUATOR_M = 40_075_017;
const RADIANS = Math.PI / 180;

/** Room for a pin above a fitted box, and a little air elsewhere. */
const FIT_MARGIN: MapInsets = { top: 52, right: 40, bottom: 32, left: 40 };
const MIN_CLEAR_POINTS = 72;

const FOLLOW_PITCH_DEG = 45;
/** How far down the clear area the vehicle sits, leaving the rest for the road ahead. */
const VEHICLE_DEPTH = 0.74;

export const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export interface Frame {
  width: number;
  height: number;
  insets: MapInsets;
}

/** A camera position, named as both MapLibre renderers take it. */
export interface Pose {
  center: LonLat;
  zoom: number;
  bearing: number;
  pitch: number;
  padding: MapInsets;
}

export const metresPerPoint = (lat: number, zoom: number): number =>
  (EQUATOR_M * Math.cos(lat * RADIANS)) / (WORLD_POINTS * 2 ** zoom);

/** Mercator's northing, in the units of longitude. */
const northing = (lat: number): number => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
const latitude = (y: number): number => Math.atan(Math.sinh(y * RADIANS)) / RADIANS;

/** The middle and length of what is left of an axis. Insets that leave too little give way. */
function clearSpan(length: number, before: number, after: number): [middle: number, size: number] {
  const share = Math.min(1, Math.max(0, length - MIN_CLEAR_POINTS) / (before + after || 1));
  const size = length - (before + after) * share;
  return [before * share + size / 2, size];
}

function clearArea({ width, height, insets }: Frame): ScreenPoint & Omit<Frame, 'insets'> {
  const [x, clearWidth] = clearSpan(width, insets.left, insets.right);
  const [y, clearHeight] = clearSpan(height, insets.top, insets.bottom);
  return { x, y, width: clearWidth, height: clearHeight };
}

/** Shifts the centre rather than padding it, so that the renderers' bounds stay the whole screen's. */
export function centredPose({ centre: [lon, lat], zoom }: MapCamera, frame: Frame): Pose {
  const { x, y } = clearArea(frame);
  const degreesPerPoint = 360 / (WORLD_POINTS * 2 ** zoom);
  const center: LonLat = [
    lon - (x - frame.width / 2) * degreesPerPoint,
    latitude(northing(lat) + (y - frame.height / 2) * degreesPerPoint),
  ];
  return { center, zoom, bearing: 0, pitch: 0, padding: NO_INSETS };
}

export function fittedPose([west, south, east, north]: Bbox, frame: Frame, maxZoom = 16): Pose {
  const inset = (side: keyof MapInsets): number => frame.insets[side] + FIT_MARGIN[side];
  const inner: Frame = {
    ...frame,
    insets: {
      top: inset('top'),
      right: inset('right'),
      bottom: inset('bottom'),
      left: inset('left'),
    },
  };
  const { width, height } = clearArea(inner);
  const [bottom, top] = [northing(south), northing(north)];
  const pointsPerDegree = Math.min(width / (east - west), height / (top - bottom));
  const zoom = Math.log2((pointsPerDegree * 360) / WORLD_POINTS);
  return centredPose(
    {
      centre: [(west + east) / 2, latitude((bottom + top) / 2)],
      zoom: Math.max(MIN_ZOOM, Math.min(maxZoom, zoom)),
    },
    inner,
  );
}

export function vehiclePoint(frame: Frame): ScreenPoint {
  const { x, y, height } = clearArea(frame);
  return { x: Math.round(x), y: Math.round(y + (VEHICLE_DEPTH - 0.5) * height) };
}

export function followingPose({ at, headingDeg, zoom }: FollowTarget, frame: Frame): Pose {
  const { x, y } = vehiclePoint(frame);
  const [across, down] = [Math.round(2 * x - frame.width), Math.round(2 * y - frame.height)];
  return {
    center: at,
    zoom,
    bearing: headingDeg,
    pitch: FOLLOW_PITCH_DEG,
    padding: {
      top: Math.max(0, down),
      bottom: Math.max(0, -down),
      left: Math.max(0, across),
      right: Math.max(0, -across),
    },
  };
}
