import { promisify } from 'node:util';
import zlib from 'node:zlib';

import type { Response } from 'express';

// Each output chunk is a round trip to the thread pool, and the default is only 16 KiB.
const GUNZIP_OPTIONS = { chunkSize: 512 * 1024 };

export const gunzip = (gzipped: Buffer): Promise<Buffer> =>
  promisify(zlib.gunzip)(gzipped, GUNZIP_OPTIONS);

/** Sends bytes as they are stored, unpacking them only for a client that cannot. */
export async function sendGzipped(response: Response, type: string, body: Buffer): Promise<void> {
  response.type(type).vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(body);
  else response.send(await gunzip(body));
}

/** Marks an answer as good until the next import. `request.fresh` then says if the client has it. */
export function cacheByMapVersion(response: Response, version: string, maxAgeS: number): void {
  response.set({ ETag: `W/"${version}"`, 'Cache-Control': `public, max-age=${maxAgeS}` });
}
