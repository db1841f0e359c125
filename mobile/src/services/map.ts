import type { Bbox, LonLat } from '@wide-berth/core';
import type { ComponentType, Ref } from 'react';

import type { MapOverlays } from './mapOverlays';

export type * from './mapOverlays';

/** The length of the equator in points at zoom 0. It doubles with each zoom level. */
export const WORLD_POINTS = 512;

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** In points from the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Zoom 5 shows the UK, 9 a county, 13 a town and 16 a few streets. */
export interface MapCamera {
  centre: LonLat;
  zoom: number;
}

export interface Viewport extends MapCamera {
  bbox: Bbox;
}

export interface FollowTarget {
  at: LonLat;
  headingDeg: number;
  zoom: number;
}

export interface MoveOptions {
  /** True by default. */
  animated?: boolean;
  /** For a layout that is about to change; by default the map's own `insets`. */
  insets?: Partial<MapInsets>;
}

/** Every call is safe from the moment of mounting, before anything is drawn. */
export interface MapHandle {
  /** Replaces the named overlays and leaves the rest. An identical value costs nothing. */
  setOverlays(overlays: Partial<MapOverlays>): void;
  /** Shows the whole box, flat and north up, with a margin inside the insets. */
  fitBounds(bbox: Bbox, options?: MoveOptions & { maxZoom?: number }): void;
  /** Centres a point inside the insets, flat and north up. */
  moveTo(centre: LonLat, options?: MoveOptions & { zoom?: number }): void;
  /**
   * Glides, tilted and heading up, to where the vehicle is now. Call it with each fix. Until the
   * user pans or the camera is sent elsewhere, the vehicle's arrow stands in for `position`.
   */
  follow(target: FollowTarget): void;
  coordinateAt(point: ScreenPoint): Promise<LonLat>;
}

/** A downloaded region, which the basemap can be drawn from. */
export interface MapArchive {
  /** Its name in the file service. New contents need a new name. */
  fileName: string;
  bbox: Bbox;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  scheme: 'light' | 'dark';
  /** Read once. The whole UK by default. */
  initialView?: MapCamera | { bbox: Bbox };
  /** How much of each edge lies under bars and sheets. The camera and the credit keep clear. */
  insets?: Partial<MapInsets>;
  /** Inside these the basemap never waits for the network. */
  archives?: readonly MapArchive[];
  /** The backend cannot be reached. When that ends, missing tiles are fetched again. */
  offline?: boolean;
  /** A tap on or near a road, flagged stretch, sign or hazard. */
  onRoadTap?(osmWayId: string, at: LonLat): void;
  /** A tap on one of `otherRoutes`. */
  onRouteTap?(routeId: string): void;
  /** A tap on nothing of the above. */
  onBlankTap?(at: LonLat): void;
  onLongPress?(at: LonLat): void;
  /** Once the map is first laid out, and whenever it comes to rest. Not while following. */
  onViewportChange?(viewport: Viewport): void;
  /** This value of the `roads` overlay is now on screen. It may not be called for an empty one. */
  onRoadsDrawn?(roads: MapOverlays['roads']): void;
  /** The user began to pan or zoom, which also ends following. */
  onUserMove?(): void;
}

export interface MapService {
  MapView: ComponentType<MapViewProps>;
  /** Reports each tile that any map fails to read from an archive. Returns the unsubscribe function. */
  watchArchiveErrors(onError: (fileName: string) => void): () => void;
}
