import { ApiProperty } from '@nestjs/swagger';
import type { Bbox } from '@wide-berth/core';

import { TrafficHealthDto } from '../../traffic/dto/trafficHealth.dto';

class MapHealthDto {
  @ApiProperty() version!: string;
  @ApiProperty({ format: 'date-time', description: 'The date of the map data.' })
  fetchedAt!: string;
  @ApiProperty({ type: [Number], description: 'The bounds of its roads.' }) bbox!: Bbox;
}

export class HealthDto {
  @ApiProperty({ enum: ['ok'] }) status!: 'ok';
  @ApiProperty() map!: MapHealthDto;
  @ApiProperty() traffic!: TrafficHealthDto;
}
