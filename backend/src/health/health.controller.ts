import { Controller, Get, Header } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';

import { unavailable } from '../common/errors';
import { LiveMapService } from '../map/liveMap.service';
import { TrafficService } from '../traffic/traffic.service';
import { HealthDto } from './dto/health.dto';

@Controller('health')
export class HealthController {
  constructor(
    private readonly maps: LiveMapService,
    private readonly traffic: TrafficService,
  ) {}

  @Get()
  @SkipThrottle()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ description: 'The server can plan.', type: HealthDto })
  async report(): Promise<HealthDto> {
    if (!(await this.maps.check())) throw unavailable('The map database is not answering.');
    const { map, whyNoMap } = this.maps;
    if (!map) throw unavailable(whyNoMap);
    const { version, fetchedAt, bbox } = map;
    return { status: 'ok', map: { version, fetchedAt, bbox }, traffic: this.traffic.health(map) };
  }
}
