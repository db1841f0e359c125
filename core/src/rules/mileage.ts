import type { RoadStatus, RouteCandidate } from '../model';
import { isSingleTrack } from './narrowness';

/** Metres by status. `singleTrack` is the part of `narrow` that is narrow for anyone. */
export type Mileage = Record<RoadStatus | 'singleTrack', number>;

export function mileageOf({ segments, statuses }: RouteCandidate, firstSegment = 0): Mileage {
  const mileage = { clear: 0, narrow: 0, restricted: 0, unknown: 0, singleTrack: 0 };
  for (let index = firstSegment; index < segments.length; index++) {
    const status = statuses[index];
    const segment = segments[index];
    if (status) mileage[status] += segment.lengthM;
    if (status === 'narrow' && isSingleTrack(segment)) mileage.singleTrack += segment.lengthM;
  }
  return mileage;
}
