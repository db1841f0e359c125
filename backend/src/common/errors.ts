import type { ErrorBody, RefusalCode } from '@wide-berth/core';

/** An answer other than success, in the one shape that every error has. */
export class ApiError extends Error implements ErrorBody {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const malformed = (message: string): ApiError => new ApiError(400, 'malformed', message);

export const refused = (code: RefusalCode, message: string): ApiError =>
  new ApiError(422, code, message);

export const unavailable = (message: string): ApiError => new ApiError(503, 'unavailable', message);

export const overloaded = (): ApiError =>
  new ApiError(503, 'overloaded', 'The server is busy. Try again in a moment.');
