import {
  REFUSAL_CODES,
  type Bbox,
  type LatLon,
  type RegionEstimate,
  type RoadDetail,
  type RoadSegment,
  type RoutesRequest,
  type RoutesResponse,
  type SearchResult,
  type SpeedCamera,
} from '@wide-berth/core';

export interface SearchQuery {
  text: string;
  /** Keep it coarse: it leaves the device. */
  near?: LatLon;
}

/** What is already held of an interrupted download. */
export interface DownloadResume {
  offset: number;
  etag: string;
}

export interface RegionDownload {
  etag: string;
  totalBytes: number;
  /** Where these bytes begin. It is 0, even when resuming, if the map has changed. */
  startOffset: number;
  /** The next bytes, or null at the end. Rejects after a stall. */
  read(): Promise<Uint8Array | null>;
}

/** Every call rejects with a `BackendError`. */
export interface Backend {
  search(query: SearchQuery, signal?: AbortSignal): Promise<SearchResult[]>;
  roads(bbox: Bbox, detail: RoadDetail, signal?: AbortSignal): Promise<RoadSegment[]>;
  routes(request: RoutesRequest, signal?: AbortSignal): Promise<RoutesResponse>;
  cameras(bbox: Bbox, signal?: AbortSignal): Promise<SpeedCamera[]>;
  regions: {
    estimate(bbox: Bbox, signal?: AbortSignal): Promise<RegionEstimate>;
    download(bbox: Bbox, resume?: DownloadResume, signal?: AbortSignal): Promise<RegionDownload>;
  };
}

export const BACKEND_FAILURES = [...REFUSAL_CODES, 'offline', 'timeout', 'busy', 'failed'] as const;
export type BackendFailure = (typeof BACKEND_FAILURES)[number];

export class BackendError extends Error {
  constructor(readonly failure: BackendFailure) {
    super(`The backend call ended as ${failure}.`);
  }
}

export const failureOf = (error: unknown): BackendFailure =>
  error instanceof BackendError ? error.failure : 'failed';

export const isConnectionFailure = (cause: string | undefined): cause is 'offline' | 'timeout' =>
  cause === 'offline' || cause === 'timeout';
