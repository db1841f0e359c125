import { expect, type Page } from '@playwright/test';
import type { LatLon, TileLayer } from '@wide-berth/core';
import type { Map as MapLibre } from 'maplibre-gl';
import { PNG } from 'pngjs';

import type { OverlaySourceId } from '../../mobile/adapters/map/overlays/sources';

/** Finds MapLibre among the refs of the component that owns its element, so the app needs no hook. */
function mapLibreOf(element): MapLibre {
  const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
  for (let hook = fiber.return.memoizedState; hook; hook = hook.next) {
    const map = hook.memoizedState?.current?.map;
    if (map?.queryRenderedFeatures) return map;
  }
  throw new Error('No map is mounted on this element.');
}

/** The map on the screen in front, as it is really drawn. */
export class DrawnMap {
  constructor(private readonly page: Page) {}

  get element() {
    return this.page
      .locator('.maplibregl-map:not([aria-hidden="true"] *)')
      .filter({ visible: true })
      .last();
  }

  async evaluate<Result, Input>(read: (map: MapLibre, input: Input) => Result, input?: Input) {
    const map = await this.element.evaluateHandle(mapLibreOf);
    return map.evaluate(read as never, input) as Promise<Awaited<Result>>;
  }

  /** The camera has stopped and all that was asked for is drawn. On a dead connection, poll instead. */
  async settled() {
    await expect
      .poll(() => this.evaluate((map) => map.loaded() && !map.isMoving()), { timeout: 30_000 })
      .toBe(true);
  }

  camera() {
    return this.evaluate((map) => ({
      lon: map.getCenter().lng,
      lat: map.getCenter().lat,
      zoom: map.getZoom(),
      bearing: map.getBearing(),
      pitch: map.getPitch(),
    }));
  }

  /** A short cut for a lot of dragging and pinching. */
  async goTo({ lon, lat }: LatLon, zoom: number) {
    await this.evaluate(
      (map, to) => void map.jumpTo(to, { originalEvent: new Event('touchmove') }),
      {
        center: { lon, lat },
        zoom,
      },
    );
  }

  /** Where a coordinate lies on the page. */
  pointOf({ lon, lat }: LatLon) {
    return this.evaluate(
      (map, at) => {
        const { x, y } = map.project(at);
        const { left, top } = map.getContainer().getBoundingClientRect();
        return { x: left + x, y: top + y };
      },
      { lon, lat },
    );
  }

  async tap(at: LatLon) {
    await expect.poll(() => this.evaluate((map) => map.isMoving())).toBe(false);
    const { x, y } = await this.pointOf(at);
    await this.page.mouse.click(x, y);
  }

  async drag(right: number, down: number) {
    const { x, y, width, height } = await this.element.boundingBox();
    await this.page.mouse.move(x + width / 2, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 4 });
    await this.page.mouse.up();
  }

  /** The properties of what one overlay has on screen, such as `{ osmWayId, status }` for `roads`. */
  async overlay(name: OverlaySourceId, near?: LatLon) {
    const drawn = await this.drawn(near);
    return drawn.filter(({ source }) => source === name).map(({ properties }) => properties);
  }

  /** The same for a layer of the basemap. `kept` is true of what came from a downloaded region. */
  async basemap(name: TileLayer, near?: LatLon) {
    return (await this.drawn(near))
      .filter(({ sourceLayer }) => sourceLayer === name)
      .map(({ properties, source }): typeof properties => ({
        ...properties,
        kept: source.startsWith('kept:'),
      }));
  }

  /** The ids of the sources that draw one layer of the basemap. */
  async getBasemapSourceIds(name: TileLayer) {
    const features = (await this.drawn()).filter(({ sourceLayer }) => sourceLayer === name);
    return [...new Set(features.map(({ source }) => source))];
  }

  /** The names of places, roads and stops that are on screen. */
  async labels(): Promise<string[]> {
    return (await this.drawn())
      .filter(({ type, properties }) => type === 'symbol' && properties.name)
      .map(({ properties }) => properties.name);
  }

  /** The ids of the layers that are drawn at a place, from the top down, such as `flagged-hatching`. */
  async layersAt(at: LatLon) {
    return (await this.drawn(at)).map(({ layer }) => layer);
  }

  /** The colours of the pixels round a place, as `#RRGGBB`. */
  async coloursAt(at: LatLon, reach = 8) {
    const { x, y } = await this.pointOf(at);
    const clip = { x: x - reach, y: y - reach, width: reach * 2, height: reach * 2 };
    const pixels = PNG.sync.read(await this.page.screenshot({ clip })).data.toString('hex');
    return [...new Set(pixels.match(/.{8}/g).map((rgba) => `#${rgba.slice(0, 6).toUpperCase()}`))];
  }

  private async drawn(near?: LatLon) {
    return this.evaluate(
      (map, point) => {
        const features = point
          ? map.queryRenderedFeatures([
              [point.x - 4, point.y - 4],
              [point.x + 4, point.y + 4],
            ])
          : map.queryRenderedFeatures();
        return features.map(({ layer, source, sourceLayer, properties }) => {
          return { layer: layer.id, type: layer.type, source, sourceLayer, properties };
        });
      },
      near && (await this.pointOf(near)),
    );
  }
}
