import type { RoadSegment, SpeedCamera } from '@wide-berth/core';

export interface RoadCell {
  roads: RoadSegment[];
  cameras: SpeedCamera[];
  /** Read from a downloaded region, which may be out of date and holds no cameras. */
  isFromRegion?: true;
}
