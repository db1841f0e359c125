import type { Bbox, Dimension, LonLat, RoadStatus } from '@wide-berth/core';

/** A road's shape. `RoadSegment` and `PickedRoad` both fit. */
export interface RoadLine {
  osmWayId: string;
  geometry: LonLat[];
}

export interface StatusLine extends RoadLine {
  status: RoadStatus;
  /** A driveway, alley or car park aisle. It is drawn thinner when its status is unknown. */
  isService?: boolean;
}

export interface RouteLine {
  id: string;
  geometry: LonLat[];
  /** A few characters for a bubble on the line, such as `42 min`. */
  label?: string;
}

export interface TrafficLine {
  geometry: LonLat[];
  level: 'slow' | 'queuing';
}

/** A red-ringed roundel. */
export interface LimitSign {
  /** Absent for a sign that cannot be tapped. */
  osmWayId?: string;
  at: LonLat;
  kind: Dimension | 'ban';
  /** Up to six characters, such as `11'6"`, `3.5m` or `7.5t`. Empty for a ban. */
  text: string;
  /** The active vehicle breaks it, so it is drawn larger and sooner. */
  breached: boolean;
}

export interface CameraMark {
  at: LonLat;
}

export interface HazardMark {
  at: LonLat;
  symbol: 'water' | 'steep' | 'bend' | 'bridge' | 'narrows' | 'other';
  osmWayId?: string;
}

export interface Pin {
  at: LonLat;
  kind: 'start' | 'destination' | 'home' | 'work' | 'saved';
  label?: string;
}

export interface PositionMark {
  at: LonLat;
  /** With a heading it is the vehicle's arrow; without, a dot. */
  headingDeg?: number | null;
  accuracyM?: number | null;
}

/** All that can be drawn over the basemap, from the bottom up. */
export interface MapOverlays {
  /** The outlines of downloaded regions. */
  regions: readonly Bbox[];
  roads: readonly StatusLine[];
  includedRoads: readonly RoadLine[];
  excludedRoads: readonly RoadLine[];
  selectedRoad: RoadLine | null;
  /** The way that a small car would take, and the sign that rules it out. */
  barredRoute: { geometry: LonLat[]; obstacle: LimitSign } | null;
  otherRoutes: readonly RouteLine[];
  route: RouteLine | null;
  traffic: readonly TrafficLine[];
  /** The stretches of `route` that are not clear. */
  flagged: readonly StatusLine[];
  /** The stretch of `route` just behind the vehicle, greyed out. */
  driven: LonLat[] | null;
  /** The line through the next junction, drawn as an arrow. */
  turnArrow: LonLat[] | null;
  /** Dotted lines from a pin to the road where the route starts or ends. */
  gaps: readonly [LonLat, LonLat][];
  passingPlaces: readonly LonLat[];
  cameras: readonly CameraMark[];
  hazards: readonly HazardMark[];
  signs: readonly LimitSign[];
  pins: readonly Pin[];
  /** Where a long press landed, while its menu is open. */
  droppedPin: LonLat | null;
  position: PositionMark | null;
}
