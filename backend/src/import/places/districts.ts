import { join } from 'node:path';

import {
  type Bbox,
  boundsOf,
  cellsCovering,
  distanceM,
  type LonLat,
  rulerAt,
} from '@wide-berth/core';

import { nameKeyOf } from '../../search/gazetteer';
import { Spool } from '../spool';
import { groupBy } from './clusters';
import type { Draft, Drive, Frontage, Gateway } from './drafts';
import { findEntrance } from './entrances';
import { spanM } from './shapes';
import { boxAt, SpatialIndex } from './spatialIndex';

interface Entry {
  draft?: Draft;
  frontage?: Frontage;
  gateway?: Gateway;
  drive?: Drive;
}

/** About 12 km across. */
const ZOOM = 11;
/** Roads and gates are repeated this far into the next district, for the places at its edge. */
const OVERLAP_M = 500;
const SAME_PLACE_M = 120;
const GATE_SETBACK_M = 30;

/** A shop is often mapped as a node, a building and a site, and is still one place. */
function withoutRepeats(drafts: Draft[]): Draft[] {
  const keyOf = ({ kind, label }: Draft): string => `${kind === 'street'} ${nameKeyOf(label)}`;
  const radiusOf = ({ outline }: Draft): number => (outline ? spanM(outline) / 2 : 0);
  return groupBy(drafts, keyOf).flatMap((namesakes) => {
    if (namesakes.length === 1 || namesakes[0].kind === 'street') return namesakes;
    const sized = namesakes
      .map((draft) => ({ draft, radiusM: radiusOf(draft) }))
      .sort((a, b) => b.draft.importance - a.draft.importance || b.radiusM - a.radiusM);
    const kept: typeof sized = [];
    for (const { draft, radiusM } of sized) {
      const original = kept.find(
        (other) =>
          (!draft.category || draft.category === other.draft.category) &&
          distanceM(draft.point, other.draft.point) < SAME_PLACE_M + radiusM + other.radiusM,
      )?.draft;
      if (!original || draft.kind === 'settlement') {
        kept.push({ draft, radiusM });
        continue;
      }
      original.names.push(...draft.names);
      if (original.kind === 'settlement') continue;
      original.street ??= draft.street;
      original.postcode ??= draft.postcode;
    }
    return kept.map(({ draft }) => draft);
  });
}

/** One square of the map: its places, and the roads and gates around them. */
export class District {
  readonly drafts: Draft[];
  private readonly roads: SpatialIndex<{ road: Frontage; box: Bbox }>;
  private readonly gateways: SpatialIndex<Gateway>;
  private readonly drives: SpatialIndex<Drive>;

  constructor(entries: Entry[]) {
    this.drafts = withoutRepeats(entries.flatMap(({ draft }) => draft ?? []));
    const lengths = entries.flatMap(({ frontage: road }) =>
      road
        ? road.points.slice(1).map((to, i) => ({ road, box: boundsOf([road.points[i], to]) }))
        : [],
    );
    this.roads = new SpatialIndex(lengths, ({ box }) => box);
    const gateways = entries.flatMap(({ gateway }) => gateway ?? []);
    this.gateways = new SpatialIndex(gateways, ({ point }) => boxAt(point));
    const drives = entries.flatMap(({ drive }) => drive ?? []);
    this.drives = new SpatialIndex(drives, ({ line }) => boundsOf(line));
  }

  wayInto({ outline, point }: Draft): LonLat {
    if (!outline) return point;
    const box = boundsOf(outline);
    const gateways = this.gateways.around(box, GATE_SETBACK_M);
    return findEntrance(outline, gateways, this.drives.around(box, GATE_SETBACK_M)) ?? point;
  }

  nearestRoad(
    point: LonLat,
    withinM: number,
    fits: (road: Frontage) => boolean,
  ): Frontage | undefined {
    return this.roads.nearest(point, 1, withinM, ({ road }) => fits(road))[0]?.road;
  }
}

/** Sorts the country into squares on disk, so that only one is in memory at a time. */
export class Districts {
  private readonly spool: Spool<Entry>;

  constructor(scratchDir: string) {
    this.spool = new Spool(join(scratchDir, 'districts'));
  }

  addPlace(draft: Draft): void {
    this.file({ draft }, boxAt(draft.point));
  }

  addSurroundings(entry: Omit<Entry, 'draft'>, points: LonLat[]): void {
    this.file(entry, rulerAt(points[0][1]).bufferBBox(boundsOf(points), OVERLAP_M));
  }

  *each(onProgress: (share: number) => void): Generator<District> {
    const buckets = this.spool.buckets();
    for (const [done, bucket] of buckets.entries()) {
      onProgress(done / buckets.length);
      yield new District(this.spool.read(bucket));
    }
  }

  private file(entry: Entry, box: Bbox): void {
    const json = JSON.stringify(entry);
    for (const { x, y } of cellsCovering(box, ZOOM)) this.spool.addJson(x * 2 ** ZOOM + y, json);
  }
}
