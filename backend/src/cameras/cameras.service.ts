import { Injectable } from '@nestjs/common';
import type { Bbox, SpeedCamera } from '@wide-berth/core';
import { sql } from 'kysely';

import { DatabaseService } from '../common/database.service';
import type { MapVersion } from '../database';

@Injectable()
export class CamerasService {
  constructor(private readonly database: DatabaseService) {}

  within(map: MapVersion, [west, south, east, north]: Bbox): Promise<SpeedCamera[]> {
    return this.database.db
      .withSchema(map.schema)
      .selectFrom('camera')
      .select(['id', 'lat', 'lon', 'limit_mph as limitMph', 'direction'])
      .where(
        sql<boolean>`point(lon, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
      )
      .orderBy('id')
      .execute();
  }
}
