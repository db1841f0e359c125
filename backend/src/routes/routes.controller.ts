import { Body, Controller, HttpCode, Post, Query, Res, UseGuards } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';

import type { LoadedMap } from '../map/liveMap.service';
import { RequestMap } from '../map/requestMap';
import { RoutesQueryDto, RoutesRequestDto } from './dto/routesRequest.dto';
import { RoutesResponseDto } from './dto/routesResponse.dto';
import { PlannerLoadGuard } from './plannerLoad.guard';
import { RoutesService } from './routes.service';

@Controller('routes')
@UseGuards(PlannerLoadGuard)
export class RoutesController {
  constructor(private readonly routes: RoutesService) {}

  @Post()
  @HttpCode(200)
  @ApiOkResponse({
    description: 'Up to three routes, for the app to judge.',
    type: RoutesResponseDto,
  })
  async plan(
    @Body() request: RoutesRequestDto,
    @Query() { geometry }: RoutesQueryDto,
    @RequestMap() map: LoadedMap,
    @Res() response: Response,
  ): Promise<void> {
    const client = new AbortController();
    response.once('close', () => client.abort('closed'));
    const json = await this.routes.plan(map, request, geometry, client.signal);
    response.type('json').send(Buffer.from(json.buffer, json.byteOffset, json.byteLength));
  }
}
