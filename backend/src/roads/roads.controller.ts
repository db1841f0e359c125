import { Controller, Get, Query, Res, UseGuards } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';

import { refuseUnservedBox } from '../common/bbox.dto';
import { DatabaseLoadGuard } from '../common/databaseLoad.guard';
import { RateLimitFactor } from '../common/rateLimit';
import { cacheByMapVersion, sendGzipped } from '../common/responses';
import { CellsService } from '../map/cells.service';
import type { LoadedMap } from '../map/liveMap.service';
import { RequestMap } from '../map/requestMap';
import { RoadSegmentDto } from './dto/road.dto';
import { RoadsQueryDto } from './dto/roadsQuery.dto';
import { cellMatching, RoadsService } from './roads.service';

const MAX_SIDE_KM = { full: 40, overview: 250 };
// A new import may lower a limit, so a cached copy is checked on every use.
const ROADS_MAX_AGE_S = 0;

@Controller('roads')
@UseGuards(DatabaseLoadGuard)
export class RoadsController {
  constructor(
    private readonly roads: RoadsService,
    private readonly cells: CellsService,
  ) {}

  @Get()
  @RateLimitFactor(25)
  @ApiOkResponse({ description: 'Every road that reaches into the box.', type: [RoadSegmentDto] })
  async within(
    @Query() { bbox, detail }: RoadsQueryDto,
    @RequestMap() map: LoadedMap,
    @Res() response: Response,
  ): Promise<void> {
    refuseUnservedBox(bbox, MAX_SIDE_KM[detail]);
    cacheByMapVersion(response, map.version, ROADS_MAX_AGE_S);
    if (response.req.fresh) return void response.sendStatus(304);

    const cell = cellMatching(bbox, detail);
    if (!cell) return void response.json(await this.roads.within(map, bbox, detail));
    const stored = await this.cells.readOne(map, 'roads', cell);
    if (stored) await sendGzipped(response, 'json', stored);
    else response.json([]);
  }
}
