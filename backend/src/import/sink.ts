import type { Bbox, LonLat } from '@wide-berth/core';

import type { Database } from '../database';
import type { ElementType, Tags } from './osm/elements';

/**
 * GeoJSON shapes. A way is always a line, closed or not, since only a sink knows whether its tags
 * make it an area. Rings are closed, outer first, and wound either way.
 */
export type FeatureGeometry =
  | { type: 'Point'; coordinates: LonLat }
  | { type: 'LineString'; coordinates: LonLat[] }
  | { type: 'MultiPolygon'; coordinates: LonLat[][][] };

export interface OsmFeature {
  element: ElementType;
  id: number;
  tags: Tags;
  geometry: FeatureGeometry;
  /** A whole way that ends where it starts, or a multipolygon. */
  closed: boolean;
}

export interface SinkContext {
  database: Database;
  /** The new map's schema, which nothing reads until the import has finished. */
  schema: string;
  /** A folder for spools, removed when the import ends. */
  scratchDir: string;
}

export interface SinkFinish {
  /** The bounds of the map's roads. */
  bbox: Bbox;
  /** Moves the progress bar, from 0 to 1. */
  onProgress(share: number): void;
}

/** Receives each tagged feature once: all nodes, then all ways, then all multipolygons. */
export interface FeatureSink {
  /** Asked before a shape is assembled, and perhaps more than once. */
  wants(tags: Tags, element: ElementType): boolean;
  /** Sinks share the feature, so none may change it. A way with gaps arrives once per piece. */
  add(feature: OsmFeature): void;
  /** Writes the sink's tables, and gives counts for the summary, such as `{ tiles: 120 }`. */
  finish(details: SinkFinish): Promise<Record<string, number>>;
}

/** Where the reader hands its features. */
export interface FeatureIntake extends Pick<FeatureSink, 'wants' | 'add'> {
  /** Awaited between blocks of a file, so that features cannot pile up unhandled. */
  catchUp?(): Promise<void>;
}
