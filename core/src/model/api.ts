import type { LatLon, LonLat } from '../geo';
import type { PlannedRoute, PlanNotice, RoutePlan } from './route';
import type { Vehicle } from './vehicle';

export const MAP_VERSION_HEADER = 'X-Map-Version';

export const MAX_SEARCH_LENGTH = 200;

export type PlaceKind =
  | 'settlement'
  | 'street'
  | 'road'
  | 'address'
  | 'postcode'
  | 'coordinates'
  | 'campsite'
  | 'fuel'
  | 'parking'
  | 'place';

export interface SearchResult extends LatLon {
  label: string;
  address: string;
  kind: PlaceKind;
  /** The middle of an area, given in place of the exact point that was asked for. */
  approximate?: true;
}

export type RoadDetail = 'full' | 'overview';

export interface RoutesRequest {
  plan: RoutePlan;
  vehicle: Vehicle;
}

export interface RoutesResponse<Line = LonLat[]> {
  candidates: PlannedRoute<Line>[];
  notices: PlanNotice<Line>[];
}

export interface RegionEstimate {
  sizeBytes: number;
  /** The largest settlement inside the box, as a name for the region. */
  placeName: string | null;
}

/** Why the backend understood a request and still refused it, with a 422. */
export const REFUSAL_CODES = [
  'outside_uk',
  'no_road_nearby',
  'no_route',
  'area_too_large',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export interface ErrorBody {
  statusCode: number;
  code: string;
  message: string;
}
