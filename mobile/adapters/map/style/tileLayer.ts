import type {
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { TileLayer } from '@wide-berth/core';

export type Unsourced<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;

/** A layer that is drawn once for the backend's tiles, and once for each downloaded region's. */
export type BasemapLayer = Unsourced<
  FillLayerSpecification | LineLayerSpecification | SymbolLayerSpecification
> & { 'source-layer': TileLayer };
