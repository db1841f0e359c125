import { Controller, Get, Query, UseGuards } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { SpeedCamera } from '@wide-berth/core';

import { BboxQueryDto, refuseUnservedBox } from '../common/bbox.dto';
import { DatabaseLoadGuard } from '../common/databaseLoad.guard';
import { RateLimitFactor } from '../common/rateLimit';
import type { LoadedMap } from '../map/liveMap.service';
import { RequestMap } from '../map/requestMap';
import { CamerasService } from './cameras.service';
import { SpeedCameraDto } from './dto/camera.dto';

@Controller('cameras')
@UseGuards(DatabaseLoadGuard)
export class CamerasController {
  constructor(private readonly cameras: CamerasService) {}

  @Get()
  @RateLimitFactor(10)
  @ApiOkResponse({ description: 'The mapped speed cameras in the box.', type: [SpeedCameraDto] })
  within(@Query() { bbox }: BboxQueryDto, @RequestMap() map: LoadedMap): Promise<SpeedCamera[]> {
    refuseUnservedBox(bbox);
    return this.cameras.within(map, bbox);
  }
}
