import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';

import { malformed } from './errors';

export const MAX_BODY_KB = 32;
const MAX_BODY_DEPTH = 8;

const nestsDeeperThan = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, depth - 1)));

// Validation walks a body recursively, so its depth is settled first.
const refuseDeepNesting: RequestHandler = ({ body }, _response, next) => {
  if (!nestsDeeperThan(body, MAX_BODY_DEPTH)) next();
  else next(malformed(`The request body nests more than ${MAX_BODY_DEPTH} levels deep.`));
};

export function acceptJsonBodies(app: NestExpressApplication): void {
  app.useBodyParser('json', { limit: `${MAX_BODY_KB}kb`, inflate: false });
  app.use(refuseDeepNesting);
}
