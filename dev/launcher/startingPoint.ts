import { gunzipSync } from 'node:zlib';

import { currentMap, type Database } from '@wide-berth/backend';
import {
  isMainRoad,
  isOneWay,
  ROAD_CELL_ZOOM,
  toLatLon,
  type LatLon,
  type RoadSegment,
} from '@wide-berth/core';

/** A point on a main road in the busiest part of the loaded map. */
export async function busiestPoint(database: Database): Promise<LatLon> {
  const map = await currentMap(database);
  if (!map) throw new Error('The dev database has no map.');
  const { data } = await database.db
    .withSchema(map.schema)
    .selectFrom('road_cell')
    .select('data')
    .where('z', '=', ROAD_CELL_ZOOM.full)
    .orderBy('size', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  const roads: RoadSegment[] = JSON.parse(gunzipSync(data).toString());
  const { geometry } = roads.find((road) => isMainRoad(road) && !isOneWay(road)) ?? roads[0];
  return toLatLon(geometry[Math.floor(geometry.length / 2)]);
}
