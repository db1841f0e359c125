import type { LonLat } from '@wide-berth/core';
import type { Feature } from 'geojson';

import type { ScreenPoint, Viewport } from '../../src/services/map';
import type { Pose } from './camera';
import type { OverlayStore } from './overlays/OverlayStore';
import type { MapStyle } from './style';

export interface Motion {
  easing: 'linear' | 'ease' | 'fly';
  /** Zero jumps. */
  durationMs: number;
}

export type ScreenBox = [topLeft: [number, number], bottomRight: [number, number]];

/** All that differs between MapLibre on a phone and in a browser. */
export interface Renderer {
  move(pose: Pose, motion: Motion): void;
  featuresIn(box: ScreenBox, layers: string[]): Promise<Feature[]>;
  coordinateAt(point: ScreenPoint): Promise<LonLat>;
  /** Whether the last frame drew the current data of the `roads` source. */
  hasDrawnRoads(): Promise<boolean>;
}

export interface RendererEvents {
  /** Null once it is gone. */
  attached(renderer: Renderer | null): void;
  tapped(point: ScreenPoint, at: LonLat): void;
  longPressed(at: LonLat): void;
  gestureBegan(): void;
  settled(viewport: Viewport): void;
  frameRendered(): void;
}

export interface RendererProps {
  accessibilityLabel: string;
  mapStyle: MapStyle;
  overlays: OverlayStore;
  firstPose: Pose;
  offline: boolean;
  events: RendererEvents;
}
