import type { Bbox } from '../geo';

export const MAX_TILE_ZOOM = 14;

/**
 * Sea and land are cut for all of each box down to its zoom, and magnified from there. Closer
 * tiles exist only where the imported map has something to show.
 */
export const BACKDROPS = {
  europe: { zoom: 3, bbox: [-45, 22, 45, 79] },
  isles: { zoom: 7, bbox: [-14, 49, 5.6, 61.6] },
} as const satisfies Record<string, { zoom: number; bbox: Bbox }>;

/** From the least to the most important. */
export const TILE_ROAD_KINDS = [
  'service',
  'minor',
  'tertiary',
  'secondary',
  'primary',
  'trunk',
  'motorway',
] as const;
export type TileRoadKind = (typeof TILE_ROAD_KINDS)[number];

/** The layers of a basemap tile, and the properties of their features. */
export interface TileLayers {
  /** Sea fills the tile and land lies on it. Land with road data is `mapped`. */
  ground: { kind: 'sea' | 'land' | 'mapped' };
  cover: {
    kind: 'town' | 'works' | 'heath' | 'grass' | 'sand' | 'wood' | 'campsite' | 'parking';
  };
  water: Record<string, never>;
  waterway: { kind: 'river' | 'stream'; name?: string };
  building: Record<string, never>;
  /** Lines that are no public road. */
  link: { kind: 'rail' | 'ferry' | 'runway' | 'track' };
  road: { kind: TileRoadKind; slip?: true; level?: 'bridge' | 'tunnel' };
  /** Drawn in the direction of travel. */
  one_way: Record<string, never>;
  road_name: { kind: TileRoadKind; name: string };
  road_number: { kind: TileRoadKind; name: string };
  water_name: { name: string };
  stop: { kind: 'campsite' | 'fuel' | 'services' | 'layby'; name?: string };
  place: {
    kind: 'city' | 'town' | 'village' | 'suburb' | 'hamlet' | 'island';
    name: string;
    population: number;
  };
}

export type TileLayer = keyof TileLayers;
