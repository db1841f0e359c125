import type { Bbox, Cell, LonLat } from '@wide-berth/core';
import type { Feature } from 'geojson';
import {
  Map as MapLibre,
  type GeoJSONSource,
  type StyleSpecification,
  type Tile,
} from 'maplibre-gl';

import type { ScreenPoint } from '../../../src/services/map';
import { MAX_ZOOM, MIN_ZOOM, type Pose } from '../camera';
import type { OverlayStore } from '../overlays/OverlayStore';
import { OVERLAY_SOURCE_IDS, type OverlaySourceId } from '../overlays/sources';
import type { Motion, Renderer, RendererEvents, RendererProps, ScreenBox } from '../renderer';
import { BACKEND_SOURCES, type MapStyle } from '../style';
import { wholeStyle } from '../style/wholeStyle';

export class BrowserMap implements Renderer {
  private readonly map: MapLibre;
  private readonly overlays: OverlayStore;
  private readonly events: RendererEvents;
  private readonly failedTiles = new Map<string, Cell>();
  private readonly stopDrawing: () => void;

  constructor(container: HTMLElement, props: RendererProps) {
    const { events, overlays, firstPose } = props;
    this.events = events;
    this.overlays = overlays;
    this.map = new MapLibre({
      ...firstPose,
      container,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      locale: { 'Map.Title': props.accessibilityLabel },
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      renderWorldCopies: false,
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();
    this.restyle(props.mapStyle);

    this.stopDrawing = overlays.subscribe((id) => this.draw(id));
    this.map.on('style.load', () => OVERLAY_SOURCE_IDS.forEach((id) => this.draw(id)));
    this.map.on('click', ({ point, lngLat }) => events.tapped(point, lngLat.toArray()));
    // A long touch arrives as this, like a right click.
    this.map.on('contextmenu', ({ lngLat }) => events.longPressed(lngLat.toArray()));
    this.map.on('movestart', ({ originalEvent }) => originalEvent && events.gestureBegan());
    this.map.on('moveend', () =>
      events.settled({
        centre: this.map.getCenter().toArray(),
        zoom: this.map.getZoom(),
        bbox: this.map.getBounds().toArray().flat() as Bbox,
      }),
    );
    this.map.on('render', () => events.frameRendered());
    this.map.on('error', (event) => {
      // Tile errors are expected offline, and the screens already report the connection state.
      if (!('tile' in event)) return console.error(event.error);
      const { z, x, y } = (event.tile as Tile).tileID.canonical;
      this.failedTiles.set(`${z}/${x}/${y}`, { z, x, y });
    });
    events.attached(this);
  }

  restyle(style: MapStyle): void {
    // The two renderers each carry their own copy of the style's types. A test validates it for both.
    const whole = wholeStyle(style, this.overlays) as StyleSpecification;
    this.map.setStyle(whole, { validate: false, diff: this.styled });
  }

  retryTiles(): void {
    if (!this.styled) return;
    // Without `tileIds`, MapLibre marks an errored vector tile as loading but never requests it.
    const tileIds = [...this.failedTiles.values()];
    this.failedTiles.clear();
    BACKEND_SOURCES.forEach((sourceId) => this.map.refreshTiles(sourceId, tileIds));
  }

  move(pose: Pose, { easing, durationMs: duration }: Motion): void {
    if (duration === 0) this.map.jumpTo(pose);
    else if (easing === 'fly') this.map.flyTo({ ...pose, duration });
    else if (easing === 'ease') this.map.easeTo({ ...pose, duration });
    else this.map.easeTo({ ...pose, duration, easing: (share) => share, essential: true });
  }

  async featuresIn(box: ScreenBox, layers: string[]): Promise<Feature[]> {
    return this.styled ? this.map.queryRenderedFeatures(box, { layers }) : [];
  }

  async coordinateAt({ x, y }: ScreenPoint): Promise<LonLat> {
    return this.map.unproject([x, y]).toArray();
  }

  async hasDrawnRoads(): Promise<boolean> {
    return this.styled && this.map.isSourceLoaded('roads');
  }

  remove(): void {
    this.stopDrawing();
    this.events.attached(null);
    this.map.remove();
  }

  private get styled(): boolean {
    return this.map.getSource('live') !== undefined;
  }

  private draw(id: OverlaySourceId): void {
    void this.map.getSource<GeoJSONSource>(id)?.setData(this.overlays.dataOf(id));
  }
}
