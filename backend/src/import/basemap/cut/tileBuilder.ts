import { gzipSync } from 'node:zlib';

import { type Feature, fromGeojsonVt } from '@maplibre/vt-pbf';
import { TILE_ROAD_KINDS } from '@wide-berth/core';

import { ringArea, TILE_EXTENT } from '../grid';
import { type Drawing, pointsOf, type Steps, stepsOf } from '../shape';

const POINT = 1;
const POLYGON = 3;

/** Features are drawn in the order that a tile holds them. */
const BOTTOM_UP: readonly unknown[] = [
  ...['sea', 'land', 'mapped'],
  ...['town', 'works', 'heath', 'grass', 'sand', 'campsite', 'wood', 'parking'],
  ...TILE_ROAD_KINDS,
];

const depth = ([, , properties]: Drawing): number =>
  'kind' in properties ? BOTTOM_UP.indexOf(properties.kind) : 0;

/** Rounding can flatten a sliver or turn it inside out, and it would then pass for a hole. */
const isSound = (piece: Feature): boolean =>
  piece.type !== POLYGON || ringArea(piece.geometry[0]) > 0;

/** Gathers a tile's pieces, each tagged with its `drawing`. Those drawn alike become one feature. */
export class TileBuilder {
  private readonly features = new Map<Drawing, { type: Feature['type']; parts: Steps[] }>();

  add(piece: Feature): void {
    if (!isSound(piece)) return;
    const drawing: Drawing = piece.tags?.drawing;
    let feature = this.features.get(drawing);
    if (!feature) this.features.set(drawing, (feature = { type: piece.type, parts: [] }));
    for (const part of piece.type === POINT ? [piece.geometry] : piece.geometry)
      feature.parts.push(stepsOf(part));
  }

  gzipped(): Buffer {
    const layers: Record<string, { features: Feature[] }> = {};
    const inOrder = [...this.features].sort(([a], [b]) => depth(a) - depth(b));
    for (const [[layer, , tags], { type, parts }] of inOrder) {
      const geometry = parts.map(pointsOf);
      (layers[layer] ??= { features: [] }).features.push(
        type === POINT ? { type, tags, geometry: geometry.flat() } : { type, tags, geometry },
      );
    }
    return gzipSync(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
  }
}
