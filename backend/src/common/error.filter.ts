import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { ErrorBody } from '@wide-berth/core';
import type { Response } from 'express';

import { isDatabaseOutage } from './database.service';
import { ApiError, unavailable } from './errors';
import { MAX_BODY_KB } from './jsonBody';
import { Log } from './log';

const RETRY_AFTER_S = 1;

/** What Express and Nest refuse before a controller is reached. Their wording quotes the input. */
const FRAMEWORK_ERRORS: Record<number, [code: string, message: string]> = {
  400: ['malformed', 'The request has a malformed URL or a body that is not a JSON object.'],
  404: ['not_found', 'There is no such endpoint.'],
  413: ['too_large', `The request body is over ${MAX_BODY_KB} kB.`],
  415: ['unsupported_body', 'Send the body as uncompressed UTF-8 JSON.'],
  429: ['rate_limited', 'Too many requests. Try again shortly.'],
};

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    if (response.destroyed) return;
    const { statusCode, code, message } = this.explain(error);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (statusCode === 503) response.setHeader('Retry-After', RETRY_AFTER_S);
    response.removeHeader('ETag');
    response.setHeader('Cache-Control', 'no-store');
    response.status(statusCode).type('json').json({ statusCode, code, message });
  }

  private explain(error: unknown): ErrorBody {
    if (error instanceof ApiError) return error;
    const status =
      error instanceof HttpException ? error.getStatus() : Number(Object(error).statusCode);
    if (status in FRAMEWORK_ERRORS) return new ApiError(status, ...FRAMEWORK_ERRORS[status]);
    if (isDatabaseOutage(error)) return unavailable('The map database is not answering.');
    this.log.error('A request failed', error);
    return new ApiError(500, 'internal', 'Something went wrong on the server.');
  }
}
