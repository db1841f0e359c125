import { Controller, Get, Header, Query, UseGuards } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { SearchResult } from '@wide-berth/core';

import { DatabaseLoadGuard } from '../common/databaseLoad.guard';
import { RateLimitFactor } from '../common/rateLimit';
import type { LoadedMap } from '../map/liveMap.service';
import { RequestMap } from '../map/requestMap';
import { SearchQueryDto, SearchResultDto } from './dto/search.dto';
import { SearchService } from './search.service';

@Controller('search')
@UseGuards(DatabaseLoadGuard)
export class SearchController {
  constructor(private readonly places: SearchService) {}

  @Get()
  @RateLimitFactor(5)
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ description: 'Up to ten places, the best first.', type: [SearchResultDto] })
  search(
    @Query() { q, near }: SearchQueryDto,
    @RequestMap() map: LoadedMap,
  ): Promise<SearchResult[]> {
    return this.places.search(map, q, near);
  }
}
