import { Controller, Get, Param, Res, UseGuards } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';

import { DatabaseLoadGuard } from '../common/databaseLoad.guard';
import { RateLimitFactor } from '../common/rateLimit';
import { cacheByMapVersion, sendGzipped } from '../common/responses';
import type { LoadedMap } from '../map/liveMap.service';
import { RequestMap } from '../map/requestMap';
import { TileParamsDto } from './dto/tile.dto';
import { TilesService } from './tiles.service';

const TILE_TYPE = 'application/vnd.mapbox-vector-tile';
const TILE_MAX_AGE_S = 3_600;

@Controller('tiles')
@UseGuards(DatabaseLoadGuard)
export class TilesController {
  constructor(private readonly tiles: TilesService) {}

  @Get(':z/:x/:y.mvt')
  @RateLimitFactor(50)
  @ApiProduces(TILE_TYPE)
  @ApiOkResponse({ description: 'A basemap tile.', schema: { type: 'string', format: 'binary' } })
  @ApiNoContentResponse({ description: 'The map has nothing there.' })
  async tile(
    @Param() cell: TileParamsDto,
    @RequestMap() map: LoadedMap,
    @Res() response: Response,
  ): Promise<void> {
    cacheByMapVersion(response, map.version, TILE_MAX_AGE_S);
    if (response.req.fresh) return void response.sendStatus(304);
    const tile = await this.tiles.getTile(map, cell);
    if (tile) await sendGzipped(response, TILE_TYPE, tile);
    else response.sendStatus(204);
  }
}
