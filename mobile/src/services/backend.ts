import type {
  Bbox,
  LatLon,
  RefusalCode,
  RegionEstimate,
  RoadDetail,
  RoadSegment,
  RoutesRequest,
  RoutesResponse,
  SearchResult,
  SpeedCamera,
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

export type BackendFailure = RefusalCode | 'offline' | 'timeout' | 'busy' | 'failed';

export class BackendError extends Error {
  constructor(readonly failure: BackendFailure) {
    super(`The backend call ended as ${failure}.`);
  }
}

export const failureOf = (error: unknown): BackendFailure =>
  error instanceof BackendError ? error.failure : 'failed';
