import type { Bbox, SpeedCamera } from '@wide-berth/core';
import { GraphBuilder } from '@wide-berth/router';

import { copyCells, copyRows, saveGraph } from '../database';
import type { OsmSource } from './osm/source';
import type { OnProgress } from './progress';
import { readMap } from './readMap';
import { RoadCells } from './roads/roadCells';
import type { SinkContext } from './sink';
import type { ImportSummary } from './summary';
import type { SinkThreads } from './threads/sinkThreads';

type BuiltMap = Omit<ImportSummary, 'map'> & { bbox: Bbox };

/** Fills a new map's schema. */
export async function buildMap(
  sources: readonly OsmSource[],
  { database, schema, scratchDir }: SinkContext,
  sinks: SinkThreads,
  onProgress: OnProgress,
): Promise<BuiltMap> {
  const builder = new GraphBuilder();
  const roadCells = new RoadCells(scratchDir);
  const cameras: SpeedCamera[] = [];
  const { bbox, flaws } = await readMap(sources, {
    featureIntake: sinks,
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
  const sinksFinished = await sinks.startFinishing(bbox);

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
    ...(await sinksFinished(onProgress)),
  };
  return { bbox, flaws, counts };
}
