import { decodeRoutes, type Bbox, type RoutesResponse } from '@wide-berth/core';

import { BackendError, type Backend } from '../../src/services/backend';
import { HttpCall, type HttpClient } from './HttpCall';

const PARTIAL_CONTENT = 206;

type Query = Record<string, string>;

const pathWith = (path: string, query: Query): string => `${path}?${new URLSearchParams(query)}`;
const inBox = (bbox: Bbox): Query => ({ bbox: bbox.join(',') });

export function createHttpBackend(client: HttpClient): Backend {
  function json<Reply>(path: string, signal?: AbortSignal, body?: object): Promise<Reply> {
    const call = new HttpCall(client, signal);
    const request = body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    };
    return call.runWithTimeout(async () => (await call.send(path, request)).json());
  }

  return {
    search: ({ text, near }, signal) =>
      json(
        pathWith('/search', { q: text, ...(near && { near: `${near.lat},${near.lon}` }) }),
        signal,
      ),

    roads: (bbox, detail, signal) =>
      json(
        pathWith('/roads', { ...inBox(bbox), ...(detail === 'overview' && { detail }) }),
        signal,
      ),

    routes: async (request, signal) =>
      decodeRoutes(
        await json<RoutesResponse<string>>(
          pathWith('/routes', { geometry: 'polyline6' }),
          signal,
          request,
        ),
      ),

    cameras: (bbox, signal) => json(pathWith('/cameras', inBox(bbox)), signal),

    regions: {
      estimate: (bbox, signal) => json(pathWith('/regions/estimate', inBox(bbox)), signal),

      async download(bbox, resume, signal) {
        const call = new HttpCall(client, signal);
        const headers = resume && { Range: `bytes=${resume.offset}-`, 'If-Range': resume.etag };
        const response = await call.runWithTimeout(async () => {
          const received = await call.send(pathWith('/regions/download', inBox(bbox)), { headers });
          // A proxy that re-encodes the body drops the length, without which no end can be trusted.
          if (!received.headers.has('Content-Length')) throw new BackendError('failed');
          return received;
        });
        const startOffset = resume && response.status === PARTIAL_CONTENT ? resume.offset : 0;
        const reader = response.body?.getReader();
        return {
          etag: response.headers.get('ETag') ?? '',
          startOffset,
          totalBytes: startOffset + Number(response.headers.get('Content-Length')),
          read: () => call.runWithTimeout(async () => (await reader?.read())?.value ?? null),
        };
      },
    },
  };
}
