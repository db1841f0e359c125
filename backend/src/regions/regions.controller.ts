import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';

import { Controller, Get, Query, Res, UseGuards } from '@nestjs/common';
import { ApiOkResponse, ApiPartialContentResponse, ApiProduces } from '@nestjs/swagger';
import { MAX_REGION_SIDE_KM, type RegionEstimate } from '@wide-berth/core';
import type { Response } from 'express';

import { BboxQueryDto, refuseUnservedBox } from '../common/bbox.dto';
import { DatabaseLoadGuard } from '../common/databaseLoad.guard';
import { RateLimitFactor } from '../common/rateLimit';
import { Slots } from '../common/slots';
import type { LoadedMap } from '../map/liveMap.service';
import { RequestMap } from '../map/requestMap';
import { answerRange } from './byteRange';
import { RegionEstimateDto } from './dto/regionEstimate.dto';
import { RegionsService } from './regions.service';

const ARCHIVE_TYPE = 'application/vnd.pmtiles';
const MAX_ESTIMATES = 32;
const MAX_DOWNLOADS = 128;
const MAX_DOWNLOADS_EACH = 16;
const STALLED_CLIENT_MS = 30_000;

@Controller('regions')
@UseGuards(DatabaseLoadGuard)
export class RegionsController {
  private readonly estimates = new Slots(MAX_ESTIMATES);
  private readonly downloads = new Slots(MAX_DOWNLOADS, MAX_DOWNLOADS_EACH);

  constructor(private readonly regions: RegionsService) {}

  @Get('estimate')
  @RateLimitFactor(3)
  @ApiOkResponse({ description: 'The size of the download.', type: RegionEstimateDto })
  estimate(@Query() { bbox }: BboxQueryDto, @RequestMap() map: LoadedMap): Promise<RegionEstimate> {
    refuseUnservedBox(bbox, MAX_REGION_SIDE_KM);
    return this.estimates.run({}, () => this.regions.estimate(map, bbox));
  }

  @Get('download')
  @ApiProduces(ARCHIVE_TYPE)
  @ApiOkResponse({ description: 'The archive.', schema: { type: 'string', format: 'binary' } })
  @ApiPartialContentResponse({ description: 'The part named by `Range`.' })
  download(
    @Query() { bbox }: BboxQueryDto,
    @RequestMap() map: LoadedMap,
    @Res() response: Response,
  ): Promise<void> {
    refuseUnservedBox(bbox, MAX_REGION_SIDE_KM);
    return this.downloads.run({ client: response.req.ip }, async () => {
      const layout = await this.regions.layOut(map, bbox);
      // The head holds every cell's checksum, so it stands for the whole file.
      const etag = `"${createHash('sha256').update(layout.head).digest('base64url')}"`;
      const range = answerRange(response, layout.sizeBytes, etag);
      // The app keeps the file, so a second copy in the phone's HTTP cache would only take room.
      response.type(ARCHIVE_TYPE).set('Cache-Control', 'no-store, no-transform');
      if (response.req.fresh) return void response.sendStatus(304);
      if (response.req.method === 'HEAD') return void response.end();

      response.setTimeout(STALLED_CLIENT_MS);
      await pipeline(this.regions.read(map, layout, range), response);
    });
  }
}
