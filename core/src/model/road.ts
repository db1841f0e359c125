import type { LatLon, LonLat } from '../geo';
import type { Dimension, VehicleGroup } from './vehicle';

/** With or against the order of a way's points. */
export type TravelDirection = 'forward' | 'backward';

export type Nation = 'england' | 'scotland' | 'wales' | 'northern_ireland';

/** Minutes since Monday 00:00 UK time, start inclusive and end exclusive, within 0–10080. */
export type WeeklyInterval = [startMinute: number, endMinute: number];

export interface RoadPoint extends LatLon {
  /** Metres from the way's first point. */
  offsetM: number;
}

/** What narrows a sign's reach. With none of these it binds everyone, always, along the whole way. */
export interface SignScope {
  appliesTo?: VehicleGroup;
  direction?: TravelDirection;
  at?: RoadPoint;
  hours?: WeeklyInterval[];
  exceptAccess?: true;
}

export interface RoadLimit extends SignScope {
  dimension: Dimension;
  /** Metres or tonnes. Null when a limit is mapped without a usable number. */
  value: number | null;
  /** Set with a null value: known to be low but unmeasured, or text that cannot be read. */
  doubt?: 'low' | 'unreadable';
  /** The mapper's text for the value, such as `11'6"`. */
  signed: string;
  /** A structure rather than a rule, so no exemption waives it. */
  physical?: true;
}

export interface RoadBan extends SignScope {
  overWeightT?: number;
  /** Groups that a more specific sign lets through. */
  exempts?: VehicleGroup[];
  /** The mapper's text for any condition. */
  signed?: string;
}

export type OverheadStructure = 'railway' | 'road' | 'aqueduct' | 'building';

/** Something mapped on a road that matters to a driver but is no limit. */
export type RoadFeature = { at?: RoadPoint } & (
  | { kind: 'ford' | 'tidal' | 'hairpin' | 'unpaved' }
  | { kind: 'steep'; percent?: number }
  /** With no `appliesTo` it is advice to every motor vehicle. */
  | { kind: 'advisory'; appliesTo?: VehicleGroup }
  | { kind: 'unmeasured_bridge'; under: OverheadStructure }
);

export type SingleTrackEvidence = 'one_lane' | 'marked_narrow' | 'alternating' | 'passing_places';

/** All that the map holds on one way, without its shape. Absent fields are not mapped. */
export interface RoadFacts {
  osmWayId: string;
  name: string | null;
  /** The map's own class, such as `primary` or `trunk_link`, or `ferry`. */
  highwayClass: string;
  widthM: number | null;
  /** These three hold the strictest value signed anywhere on the way, whatever its scope. */
  maxWidthM: number | null;
  maxHeightM: number | null;
  maxWeightT: number | null;
  /** The posted limit. A vehicle's class may have a lower one. */
  speedLimitMph: number | null;
  /** The date of the map. */
  fetchedAt: string;

  /** The road number, such as `A48`. */
  ref?: string;
  oneWay?: TravelDirection;
  roundabout?: true;
  lanes?: number;
  /** Present only where the evidence counts: on a two-way road that is not a link. */
  singleTrack?: SingleTrackEvidence;
  /** A mapper's estimate. It may warn, and never clears. */
  estWidthM?: number;
  /** No centre line, or one and a half lanes. */
  unmarked?: true;
  /** A town street rather than a rural lane. */
  builtUp?: true;
  /** When present, every limit with its scope; when absent, the three plain fields bind everyone. */
  limits?: RoadLimit[];
  bans?: RoadBan[];
  /** Open only to arrive or leave, never to pass through. */
  access?: 'destination' | 'private';
  /** No sign gives `access`; it follows from the kind of road, such as a driveway. */
  accessInferred?: true;
  features?: RoadFeature[];
  passingPlaceCount?: number;
  bridge?: true;
  tunnel?: true;
  toll?: true;
  dualCarriageway?: true;
  nation?: Nation;
  /** Present only where it differs from `speedLimitMph`. */
  backwardSpeedLimitMph?: number;
  hgvSpeedLimitMph?: number;
  averageSpeedZone?: true;
}

export interface RoadSegment extends RoadFacts {
  geometry: LonLat[];
}

export interface SpeedCamera extends LatLon {
  id: string;
  limitMph: number | null;
  /** Where the camera points, in degrees. It does not say whom it checks. */
  direction: number | null;
}
