import { cellBbox } from '@wide-berth/core';

import { copyCells } from '../../database';
import { boxTouchesUk } from '../../uk';
import type { FeatureSink, SinkContext } from '../sink';
import { CellSet } from './cellSet';
import { cutTiles } from './cut';
import { isDrawn, shapesOf } from './drawings';
import { bundledCities, bundledLakes } from './ground/bundled';
import { ShapeStore } from './shapeStore';

export function createBasemapSink({ database, schema, scratchDir }: SinkContext): FeatureSink {
  const store = new ShapeStore(scratchDir);
  const withRoads = new CellSet();
  const withWater = new CellSet();
  const cities = new Set<string>();

  return {
    wants: isDrawn,

    add(feature) {
      for (const shape of shapesOf(feature)) {
        const [layer, , properties] = shape.drawing;
        if (layer === 'road' || (layer === 'link' && properties.kind === 'track')) {
          withRoads.mark(shape.outline[0]);
        }
        if (layer === 'water') withWater.mark(shape.outline[0]);
        if (layer === 'place' && properties.kind === 'city') cities.add(properties.name);
        store.add(shape);
      }
    },

    async finish({ onProgress }) {
      withRoads.closeGaps();
      store.fixCells();
      for (const lake of bundledLakes()) if (!withWater.touches(lake.outline[0])) store.add(lake);
      for (const city of bundledCities(cities)) store.add(city);

      const cells = store.cells().filter((cell) => boxTouchesUk(cellBbox(cell)));
      const tiles = cutTiles({ cells, store, mapped: withRoads.boxes(), onProgress });
      return { tiles: await copyCells(database, { schema, table: 'tile' }, tiles) };
    },
  };
}
