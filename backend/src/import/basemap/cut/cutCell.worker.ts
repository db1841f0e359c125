import { BACKDROPS, type Cell, cellBbox, cellsCovering, MAX_TILE_ZOOM } from '@wide-berth/core';

import { type Band, BANDS, NATIONAL, TILE_BUFFER, TILE_EXTENT } from '../grid';
import { cellFeatures, type CellJob, type DrawnFeature } from './cellFeatures';
import { TileBuilder } from './tileBuilder';

/** The cutter keeps several copies of all that it is given. */
const BATCH_FEATURES = 500;

export interface CutTile extends Cell {
  gzipped: Uint8Array;
}

/** Each batch holds features that first appear at one zoom, so no tile has to sift them. */
function* batchesOf(job: CellJob, band: Band): Generator<[fromZoom: number, DrawnFeature[]]> {
  const waiting = new Map<number, DrawnFeature[]>();
  for (const feature of cellFeatures(job, band)) {
    const zoom = Math.max(band.minZoom, feature.properties.drawing[1]);
    const batch = waiting.get(zoom) ?? [];
    waiting.set(zoom, batch);
    if (batch.push(feature) === BATCH_FEATURES) yield [zoom, batch.splice(0)];
  }
  yield* waiting;
}

function* tilesOf(cell: Cell, band: Band): Generator<Cell> {
  const { europe, isles } = BACKDROPS;
  for (let z = band.minZoom; z <= band.maxZoom; z++) {
    const { bbox } = z <= europe.zoom ? europe : isles;
    yield* cellsCovering(band === NATIONAL ? [...bbox] : cellBbox(cell), z);
  }
}

/** Cuts every tile of one cell, through all the zooms of its band. */
export async function cutCell(job: CellJob): Promise<CutTile[]> {
  // The file that this package offers to `require` exports nothing under Node.
  const { GeoJSONVT } = await import('@maplibre/geojson-vt');
  const band = BANDS.find(({ minZoom }) => minZoom === job.cell.z) ?? NATIONAL;
  const tiles = Array.from(tilesOf(job.cell, band), (tile) => ({
    ...tile,
    builder: new TileBuilder(),
  }));

  for (const [fromZoom, features] of batchesOf(job, band)) {
    // The cutter takes the cell for its whole world, so it never has to work down from zoom 0.
    const cutter = new GeoJSONVT(
      { type: 'FeatureCollection', features },
      {
        coordinates: 'unitSquare',
        wrap: false,
        extent: TILE_EXTENT,
        buffer: TILE_BUFFER,
        indexMaxZoom: 0,
        maxZoom: MAX_TILE_ZOOM - band.minZoom,
      },
    );
    for (const { z, x, y, builder } of tiles) {
      if (z < fromZoom) continue;
      const depth = z - band.minZoom;
      const tile = cutter.getTile(depth, x % 2 ** depth, y % 2 ** depth);
      for (const clippedFeature of tile?.features ?? []) builder.add(clippedFeature);
    }
  }
  return tiles.map(({ builder, ...tile }) => ({ ...tile, gzipped: builder.gzipped() }));
}
