import type { Bbox, SpeedCamera } from '@wide-berth/core';
import { GraphBuilder } from '@wide-berth/router';

import { copyCells, copyRows, saveGraph } from '../database';
import { createBasemapSink } from './basemap';
import type { OsmSource } from './osm/source';
import { createPlacesSink } from './places';
import type { OnProgress, Stage } from './progress';
import { readMap } from './readMap';
import { RoadCells } from './roads/roadCells';
import type { FeatureSink, SinkContext } from './sink';
import type { ImportSummary } from './summary';

type BuiltMap = Omit<ImportSummary, 'map'> & { bbox: Bbox };

const SINKS: [Stage, (context: SinkContext) => FeatureSink][] = [
  ['Indexing places', createPlacesSink],
  ['Cutting tiles', createBasemapSink],
];

/** Its own function, so that the graph's memory is free again before the tiles are cut. */
async function buildRoads(
  sources: readonly OsmSource[],
  { database, schema, scratchDir }: SinkContext,
  featureSinks: FeatureSink[],
  onProgress: OnProgress,
): Promise<BuiltMap> {
  const builder = new GraphBuilder();
  const roadCells = new RoadCells(scratchDir);
  const cameras: SpeedCamera[] = [];
  const { bbox, flaws } = await readMap(sources, {
    featureSinks,
    onProgress,
    roadSink: {
      addWay(way) {
        roadCells.add(way.road, way.geometry);
        builder.addWay(way);
      },
      addRestriction: (restriction) => builder.addRestriction(restriction),
      addCamera(entry) {
        cameras.push(entry.camera);
        builder.addCamera(entry);
      },
    },
  });

  const cells = roadCells.cells((share) => onProgress('Storing roads', share));
  await copyCells(database, { schema, table: 'road_cell' }, cells);
  await copyRows(
    database,
    { schema, table: 'camera', columns: ['id', 'lon', 'lat', 'limit_mph', 'direction'] },
    cameras.map(({ id, lon, lat, limitMph, direction }) => [id, lon, lat, limitMph, direction]),
  );

  onProgress('Building the graph', 0);
  const { sections, stats } = builder.finish();
  await saveGraph(database, schema, sections);

  flaws.unusableRestrictions += stats.unusedRestrictions;
  const counts = {
    roads: stats.ways,
    junctions: stats.junctions,
    'turn restrictions': stats.restrictions,
    cameras: cameras.length,
  };
  return { bbox, flaws, counts };
}

/** Fills a new map's schema. */
export async function buildMap(
  sources: readonly OsmSource[],
  context: SinkContext,
  onProgress: OnProgress,
): Promise<BuiltMap> {
  const sinks = new Map(SINKS.map(([stage, create]) => [stage, create(context)]));
  const built = await buildRoads(sources, context, [...sinks.values()], onProgress);
  for (const [stage, sink] of sinks) {
    onProgress(stage, 0);
    const counts = await sink.finish({
      bbox: built.bbox,
      onProgress: (share) => onProgress(stage, share),
    });
    Object.assign(built.counts, counts);
    sinks.delete(stage);
  }
  return built;
}
