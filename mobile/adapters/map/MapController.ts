import { UK_BBOX, type Bbox, type LonLat } from '@wide-berth/core';

import type {
  FollowTarget,
  MapHandle,
  MapOverlays,
  MapViewProps,
  MoveOptions,
  ScreenPoint,
  Viewport,
} from '../../src/services/map';
import {
  centredPose,
  fittedPose,
  followingPose,
  NO_INSETS,
  vehiclePoint,
  type Frame,
  type Pose,
} from './camera';
import { OverlayStore } from './overlays/OverlayStore';
import { TAP_REACH, TAPPABLE_LAYERS, tapTarget } from './overlays/taps';
import type { Motion, Renderer, RendererEvents } from './renderer';

const JUMP: Motion = { easing: 'linear', durationMs: 0 };
const FLIGHT: Motion = { easing: 'fly', durationMs: 700 };
const CATCH_UP: Motion = { easing: 'ease', durationMs: 500 };
const TOWN_ZOOM = 13;

/** A glide outlasts the gap between fixes a little, so that a late fix does not stop the map. */
const GLIDE = { overrun: 1.1, maxMs: 1500 };

/** The behaviour of one map, whichever renderer draws it. */
export class MapController implements MapHandle, RendererEvents {
  readonly overlays = new OverlayStore();

  private renderer: Renderer | null = null;
  private size = { width: 0, height: 0 };
  private zoom = TOWN_ZOOM;
  private position: MapOverlays['position'] = null;
  private drawnRoads: MapOverlays['roads'] | undefined;
  private followedAtMs: number | null = null;
  /** Where the camera was last sent. It is worked out late, as the map's size may not be known. */
  private aim: () => Pose;

  constructor(
    private props: MapViewProps,
    private readonly placeVehicle: (point: ScreenPoint | null) => void,
  ) {
    const view = props.initialView ?? { bbox: UK_BBOX };
    this.aim = () =>
      'bbox' in view ? fittedPose(view.bbox, this.frame()) : centredPose(view, this.frame());
  }

  propsChanged(props: MapViewProps): void {
    this.reframing(() => (this.props = props));
  }

  resized(width: number, height: number): Pose {
    this.reframing(() => (this.size = { width, height }));
    return this.aim();
  }

  setOverlays({ position = this.position, ...others }: Partial<MapOverlays>): void {
    this.position = position;
    this.overlays.set({ ...others, position: this.following ? null : position });
  }

  fitBounds(bbox: Bbox, options: MoveOptions & { maxZoom?: number } = {}): void {
    this.show(() => fittedPose(bbox, this.frame(options), options.maxZoom), options);
  }

  moveTo(centre: LonLat, options: MoveOptions & { zoom?: number } = {}): void {
    const { zoom = this.zoom } = options;
    this.show(() => centredPose({ centre, zoom }, this.frame(options)), options);
  }

  follow(target: FollowTarget): void {
    const previousMs = this.followedAtMs;
    this.followedAtMs = Date.now();
    this.aim = () => followingPose(target, this.frame());
    if (previousMs === null) {
      this.followingChanged();
      this.renderer?.move(this.aim(), CATCH_UP);
    } else {
      const glideMs = Math.min((this.followedAtMs - previousMs) * GLIDE.overrun, GLIDE.maxMs);
      this.renderer?.move(this.aim(), {
        easing: 'linear',
        durationMs: Math.max(0, Math.round(glideMs)),
      });
    }
  }

  async coordinateAt(point: ScreenPoint): Promise<LonLat> {
    return this.renderer ? this.renderer.coordinateAt(point) : this.aim().center;
  }

  attached(renderer: Renderer | null): void {
    this.renderer = renderer;
    renderer?.move(this.aim(), JUMP);
  }

  async tapped({ x, y }: ScreenPoint, at: LonLat): Promise<void> {
    const nearby = await this.renderer?.featuresIn(
      [
        [x - TAP_REACH, y - TAP_REACH],
        [x + TAP_REACH, y + TAP_REACH],
      ],
      TAPPABLE_LAYERS,
    );
    const { osmWayId, routeId } = tapTarget(nearby ?? [], at, this.zoom);
    if (osmWayId) this.props.onRoadTap?.(osmWayId, at);
    else if (routeId) this.props.onRouteTap?.(routeId);
    else this.props.onBlankTap?.(at);
  }

  longPressed(at: LonLat): void {
    this.props.onLongPress?.(at);
  }

  gestureBegan(): void {
    this.stopFollowing();
    this.props.onUserMove?.();
  }

  settled(viewport: Viewport): void {
    this.zoom = viewport.zoom;
    if (!this.following) this.props.onViewportChange?.(viewport);
  }

  async frameRendered(): Promise<void> {
    const roads = this.overlays.get('roads');
    if (!roads || roads === this.drawnRoads || !(await this.renderer?.hasDrawnRoads())) return;
    this.drawnRoads = roads;
    this.props.onRoadsDrawn?.(roads);
  }

  private get following(): boolean {
    return this.followedAtMs !== null;
  }

  private frame({ insets }: MoveOptions = {}): Frame {
    return { ...this.size, insets: { ...NO_INSETS, ...this.props.insets, ...insets } };
  }

  private show(aim: () => Pose, { animated = true }: MoveOptions): void {
    this.stopFollowing();
    this.aim = aim;
    this.renderer?.move(aim(), animated ? FLIGHT : JUMP);
  }

  private stopFollowing(): void {
    if (!this.following) return;
    this.followedAtMs = null;
    this.followingChanged();
  }

  private followingChanged(): void {
    this.setOverlays({});
    this.placeVehicle(this.following ? vehiclePoint(this.frame()) : null);
  }

  /** Keeps the vehicle's arrow on its road when the phone turns or a banner appears. */
  private reframing(change: () => void): void {
    const before = vehiclePoint(this.frame());
    change();
    const after = vehiclePoint(this.frame());
    if (!this.following || (after.x === before.x && after.y === before.y)) return;
    this.placeVehicle(after);
    this.renderer?.move(this.aim(), JUMP);
  }
}
