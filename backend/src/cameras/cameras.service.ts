import { Injectable } from '@nestjs/common';
import type { Bbox, SpeedCamera } from '@wide-berth/core';

import { DatabaseService } from '../common/database.service';
import { isWithinBox, type MapVersion } from '../database';

@Injectable()
export class CamerasService {
  constructor(private readonly database: DatabaseService) {}

  within(map: MapVersion, box: Bbox): Promise<SpeedCamera[]> {
    return this.database.db
      .withSchema(map.schema)
      .selectFrom('camera')
      .select(['id', 'lat', 'lon', 'limit_mph as limitMph', 'direction'])
      .where(isWithinBox(box))
      .orderBy('id')
      .execute();
  }
}
