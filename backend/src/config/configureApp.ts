import type { NestExpressApplication } from '@nestjs/platform-express';
import { MAP_VERSION_HEADER } from '@wide-berth/core';
import compression from 'compression';
import helmet from 'helmet';

import { acceptJsonBodies } from '../common/jsonBody';
import { Log } from '../common/log';
import { logRequests } from '../common/requestLog';
import { LiveMapService } from '../map/liveMap.service';
import { pinLiveMap } from '../map/requestMap';
import { limitConnections } from './connections';
import { serveOpenApi } from './openApi';
import { Settings, splitList } from './settings';

const PREFLIGHT_CACHE_S = 86_400;
// On road JSON this is over three times as fast as the default level, and an eighth larger.
const GZIP_LEVEL = 3;
const HEADERS_THE_APP_READS = [
  MAP_VERSION_HEADER,
  'Accept-Ranges',
  'Content-Length',
  'Content-Range',
  'ETag',
  'Retry-After',
];

export function configureApp(app: NestExpressApplication): void {
  const settings = app.get(Settings);
  const origins = splitList(settings.CORS_ORIGINS);

  limitConnections(app.getHttpServer());
  app.set('trust proxy', splitList(settings.TRUSTED_PROXIES));
  // What can be cached is tagged with the map's version, which spares hashing each body.
  app.set('etag', false);
  app.use(logRequests(app.get(Log)));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.enableCors({
    origin: origins.includes('*') ? '*' : origins.map((origin) => new URL(origin).origin),
    methods: ['GET', 'HEAD', 'POST'],
    exposedHeaders: HEADERS_THE_APP_READS,
    maxAge: PREFLIGHT_CACHE_S,
  });
  app.use(compression({ level: GZIP_LEVEL }));
  acceptJsonBodies(app);
  app.use(pinLiveMap(app.get(LiveMapService)));
  serveOpenApi(app);
}
