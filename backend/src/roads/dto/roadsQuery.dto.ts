import { ApiPropertyOptional } from '@nestjs/swagger';
import { ROAD_CELL_ZOOM, type RoadDetail } from '@wide-berth/core';
import { IsIn } from 'class-validator';

import { BboxQueryDto } from '../../common/bbox.dto';

const DETAILS = Object.keys(ROAD_CELL_ZOOM);

export class RoadsQueryDto extends BboxQueryDto {
  @ApiPropertyOptional({
    enum: DETAILS,
    default: 'full',
    description: 'An overview has only main roads and those with a width or limit, simplified.',
  })
  @IsIn(DETAILS)
  detail: RoadDetail = 'full';
}
