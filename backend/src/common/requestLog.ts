import type { RequestHandler } from 'express';

import type { Log } from './log';

/** Logs a route's pattern, never its URL: a tile's path and a query string both give a position. */
export const logRequests =
  (log: Log): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.once('close', () =>
      log.info('request', {
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.writableFinished ? response.statusCode : 'abandoned',
        ms: Math.round(performance.now() - startedAt),
      }),
    );
    next();
  };
