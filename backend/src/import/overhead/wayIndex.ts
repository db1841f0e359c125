import {
  type Bbox,
  boundsOf,
  type LonLat,
  offsetsAlong,
  type OverheadStructure,
  type RoadPoint,
} from '@wide-berth/core';
import Flatbush from 'flatbush';

import type { WayPiece } from '../shapes/nodeStore';

export interface LevelledWay extends WayPiece {
  structure: OverheadStructure;
  level: number;
}

/** Where a road passes under something. */
export interface Underpass {
  under: OverheadStructure;
  at: RoadPoint;
}

/** How far along a–b it meets c–d, from 0 to 1, or null. */
function meetingShare(a: LonLat, b: LonLat, c: LonLat, d: LonLat): number | null {
  const abX = b[0] - a[0];
  const abY = b[1] - a[1];
  const cdX = d[0] - c[0];
  const cdY = d[1] - c[1];
  const cross = abX * cdY - abY * cdX;
  const alongAb = ((c[0] - a[0]) * cdY - (c[1] - a[1]) * cdX) / cross;
  if (!(alongAb >= 0 && alongAb <= 1)) return null;
  const alongCd = ((c[0] - a[0]) * abY - (c[1] - a[1]) * abX) / cross;
  return alongCd >= 0 && alongCd <= 1 ? alongAb : null;
}

/** A set of ways, filled and then searched segment by segment. */
export class WayIndex {
  private readonly wayOf: LevelledWay[] = [];
  private readonly startOf: number[] = [];
  private index: Flatbush | null = null;

  add(way: LevelledWay): void {
    for (let start = 0; start < way.geometry.length - 1; start++) {
      this.wayOf.push(way);
      this.startOf.push(start);
    }
    this.index = null;
  }

  reaches(box: Bbox): boolean {
    return this.segmentsIn(box).length > 0;
  }

  /** Every point where a way of this set crosses above the road. Ways that share a node meet. */
  above(road: WayPiece, level: number): Underpass[] {
    const { geometry, nodeIds } = road;
    const found: Underpass[] = [];
    let offsets: number[] | undefined;
    for (const segment of this.segmentsIn(boundsOf(geometry))) {
      const way = this.wayOf[segment];
      if (way.level <= level) continue;
      const start = this.startOf[segment];
      for (let i = 1; i < geometry.length; i++) {
        const from = geometry[i - 1];
        const to = geometry[i];
        const share = meetingShare(from, to, way.geometry[start], way.geometry[start + 1]);
        if (share === null) continue;
        const ends = way.nodeIds.slice(start, start + 2);
        if (ends.includes(nodeIds[i - 1]) || ends.includes(nodeIds[i])) continue;

        offsets ??= offsetsAlong(geometry);
        const between = (first: number, last: number, digits: number): number =>
          Number((first + share * (last - first)).toFixed(digits));
        const at = {
          lon: between(from[0], to[0], 6),
          lat: between(from[1], to[1], 6),
          offsetM: between(offsets[i - 1], offsets[i], 1),
        };
        found.push({ under: way.structure, at });
      }
    }
    return found;
  }

  private segmentsIn(box: Bbox): number[] {
    if (this.wayOf.length === 0) return [];
    this.index ??= this.buildIndex();
    return this.index.search(box[0], box[1], box[2], box[3]);
  }

  private buildIndex(): Flatbush {
    const index = new Flatbush(this.wayOf.length);
    this.startOf.forEach((start, segment) => {
      index.add(...boundsOf(this.wayOf[segment].geometry.slice(start, start + 2)));
    });
    index.finish();
    return index;
  }
}
