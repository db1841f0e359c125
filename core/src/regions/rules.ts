import { type Bbox, boxExceeds } from '../geo';

export const MAX_REGION_SIDE_KM = 100;
export const MAX_REGIONS = 10;
export const REGION_STALE_DAYS = 60;

const DAY_MS = 86_400_000;

export const isRegionTooLarge = (box: Bbox): boolean => boxExceeds(box, MAX_REGION_SIDE_KM);

export const isRegionStale = (downloadedAt: string, nowMs: number): boolean =>
  nowMs - Date.parse(downloadedAt) >= REGION_STALE_DAYS * DAY_MS;
