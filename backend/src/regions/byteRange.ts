import type { Response } from 'express';

import { ApiError } from '../common/errors';
import type { ByteRange } from './regions.service';

/** Sets the status and headers for a file or the one part of it that was asked for. */
export function answerRange(response: Response, sizeBytes: number, etag: string): ByteRange {
  // A client that holds the start of another version is sent the whole of this one.
  const isSameFile = (response.req.get('If-Range') ?? etag) === etag;
  const asked = isSameFile ? response.req.range(sizeBytes, { combine: true }) : undefined;
  if (asked === -1) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError(416, 'bad_range', 'That range lies outside the file.');
  }

  let range = { start: 0, end: sizeBytes - 1 };
  if (Array.isArray(asked) && asked.type === 'bytes' && asked.length === 1) {
    range = asked[0];
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  response.set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range.end + 1 - range.start,
    ETag: etag,
  });
  return range;
}
