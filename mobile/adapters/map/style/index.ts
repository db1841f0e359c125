import type {
  LayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { BACKDROPS, MAX_TILE_ZOOM, type Bbox } from '@wide-berth/core';

import type { MapArchive } from '../../../src/services/map';
import { lineLayers } from '../overlays/lineLayers';
import { markLayers } from '../overlays/markLayers';
import type { OverlayLayer } from '../overlays/sources';
import { labelLayers } from './labelLayers';
import { groundLayers, landLayers, waterLayer } from './landLayers';
import { PALETTES } from './palette';
import { roadLayers } from './roadLayers';
import type { BasemapLayer } from './tileLayer';

/** Where a renderer finds things. */
export interface MapAddresses {
  backendUrl: string;
  /** The folder of glyphs and icons. */
  assetsUrl: string;
  archiveTilesUrl(fileName: string): string;
}

export interface MapStyle {
  basemap: StyleSpecification;
  /** Each goes just under its slot in the basemap. */
  overlayLayers: OverlayLayer[];
}

interface TileSource {
  id: string;
  spec: VectorSourceSpecification;
}

export const BACKEND_SOURCES = ['europe', 'isles', 'live'] as const;

/** An archive's source has the id `<role>:<fileName>`. Undefined for any other source. */
export const getArchiveFileName = (sourceId: string): string | undefined => sourceId.split(':')[1];

/** A phone adds overlay layers in no fixed order, so each has a hidden layer to hold its place. */
export const slotOf = ({ id }: OverlayLayer): string => `slot:${id}`;

const slot = (layer: OverlayLayer): LayerSpecification => ({
  id: slotOf(layer),
  type: 'background',
  layout: { visibility: 'none' },
});

const tileSource = (
  id: string,
  url: string,
  bounds: Readonly<Bbox>,
  [minzoom, maxzoom = minzoom]: number[],
): TileSource => ({
  id,
  spec: { type: 'vector', tiles: [url], bounds: [...bounds], minzoom, maxzoom },
});

const drawn = ({ id }: TileSource, layers: BasemapLayer[]): LayerSpecification[] =>
  layers.map((layer) => ({ ...layer, id: `${layer.id}@${id}`, source: id }));

/**
 * Stacks magnified sea and land, then the backend's tiles, then each downloaded region's. Tiles are
 * opaque, so the best one to hand shows, and losing the connection changes nothing in the style.
 */
export function mapStyle(
  scheme: keyof typeof PALETTES,
  archives: readonly MapArchive[],
  { backendUrl, assetsUrl, archiveTilesUrl }: MapAddresses,
): MapStyle {
  const palette = PALETTES[scheme];
  const { europe, isles } = BACKDROPS;
  const liveUrl = `${backendUrl}/tiles/{z}/{x}/{y}.mvt`;
  const kept = (prefix: string, zooms: number[]): TileSource[] =>
    archives.map(({ fileName, bbox }) =>
      tileSource(`${prefix}:${fileName}`, archiveTilesUrl(fileName), bbox, zooms),
    );

  const backdrops = [
    tileSource('europe', liveUrl, europe.bbox, [europe.zoom]),
    tileSource('isles', liveUrl, isles.bbox, [isles.zoom]),
    ...kept('around', [isles.zoom]),
  ];
  const details = [
    tileSource('live', liveUrl, isles.bbox, [0, MAX_TILE_ZOOM]),
    ...kept('kept', [0, MAX_TILE_ZOOM]),
  ];

  const ground = groundLayers(palette);
  const surface = [...ground, ...landLayers(palette), ...roadLayers(palette)];
  const labels = labelLayers(palette);
  const lines = lineLayers(palette);
  const marks = markLayers(palette);
  return {
    overlayLayers: [...lines, ...marks],
    basemap: {
      version: 8,
      glyphs: `${assetsUrl}/{fontstack}-{range}.pbf`,
      sprite: `${assetsUrl}/sprite`,
      sources: Object.fromEntries([...backdrops, ...details].map(({ id, spec }) => [id, spec])),
      layers: [
        { id: 'blank', type: 'background', paint: { 'background-color': palette.unmapped } },
        ...backdrops.flatMap((source) => drawn(source, [...ground, waterLayer(palette)])),
        ...details.flatMap((source) => drawn(source, surface)),
        ...lines.map(slot),
        ...details.flatMap((source) => drawn(source, labels)),
        ...marks.map(slot),
      ],
    },
  };
}
