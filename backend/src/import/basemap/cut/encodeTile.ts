import { gzipSync } from 'node:zlib';

import { type Feature, fromGeojsonVt } from '@maplibre/vt-pbf';
import { TILE_ROAD_KINDS } from '@wide-berth/core';

import { ringArea, TILE_EXTENT } from '../grid';
import type { Drawing } from '../shape';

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

/** Packs a tile's pieces, each tagged with its `drawing`. Those drawn alike become one feature. */
export function encodeTile(pieces: Feature[]): Buffer {
  const alike = new Map<Drawing, Feature[]>();
  for (const piece of pieces.filter(isSound)) {
    const drawing: Drawing = piece.tags?.drawing;
    const others = alike.get(drawing);
    if (others) others.push(piece);
    else alike.set(drawing, [piece]);
  }

  const layers: Record<string, { features: Feature[] }> = {};
  for (const [[layer, , properties], parts] of [...alike].sort(([a], [b]) => depth(a) - depth(b))) {
    (layers[layer] ??= { features: [] }).features.push({
      type: parts[0].type,
      tags: properties,
      geometry: parts.flatMap<unknown>(({ geometry }) => geometry),
    } as Feature);
  }
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
}
