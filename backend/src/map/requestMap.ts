import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { MAP_VERSION_HEADER } from '@wide-berth/core';
import type { RequestHandler, Response } from 'express';

import { unavailable } from '../common/errors';
import type { LiveMapService, LoadedMap } from './liveMap.service';

/** Ties a request to one map, so that its answer and its version header agree across an import. */
export const pinLiveMap =
  (maps: LiveMapService): RequestHandler =>
  (_request, response, next) => {
    response.locals.map = maps.map;
    if (maps.map) response.setHeader(MAP_VERSION_HEADER, maps.map.version);
    next();
  };

/** The map that a request is answered from. Without one, the answer is 503. */
export function mapOf(context: ExecutionContext): LoadedMap {
  const map: LoadedMap | null = context.switchToHttp().getResponse<Response>().locals.map;
  if (!map) throw unavailable('No map is loaded yet.');
  return map;
}

export const RequestMap = createParamDecorator((_: unknown, context) => mapOf(context));
