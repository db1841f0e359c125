import {
  boundsOf,
  boxesOverlap,
  boxHolds,
  toLonLat,
  type RoadSegment,
  type RoutesResponse,
  type SearchResult,
  type SpeedCamera,
} from '@wide-berth/core';

import { BackendError, type Backend, type BackendFailure } from '../src/services/backend';

const CHUNK_BYTES = 1024;

export type Method = 'search' | 'roads' | 'routes' | 'cameras' | 'estimate' | 'download' | 'chunk';

export interface Records {
  search: SearchResult[];
  roads: RoadSegment[];
  routes: RoutesResponse;
  cameras: SpeedCamera[];
  region: { etag: string; bytes: Uint8Array };
}

/** The backend's five methods over fixed records. It fails or delays on demand. */
export class MemoryBackend implements Backend {
  readonly records: Records;
  readonly calls: { method: Method; args: unknown[] }[] = [];
  private readonly failures = new Map<Method, BackendFailure>();
  private readonly delays = new Map<Method, Promise<void>>();

  constructor(records: Partial<Records> = {}) {
    this.records = {
      search: [],
      roads: [],
      routes: { candidates: [], notices: [] },
      cameras: [],
      region: { etag: '"empty"', bytes: new Uint8Array() },
      ...records,
    };
  }

  fail(method: Method, failure: BackendFailure) {
    this.failures.set(method, failure);
  }

  recover(method: Method) {
    this.failures.delete(method);
  }

  /** Holds back the next call's answer until the returned function is called. */
  delayNext(method: Method) {
    let release = () => {};
    this.delays.set(method, new Promise((resolve) => (release = resolve)));
    return release;
  }

  search: Backend['search'] = (query) =>
    this.answer(
      'search',
      [query],
      this.records.search.filter(({ label }) =>
        label.toLowerCase().includes(query.text.toLowerCase()),
      ),
    );

  roads: Backend['roads'] = (bbox, detail) =>
    this.answer(
      'roads',
      [bbox, detail],
      this.records.roads.filter(({ geometry }) => boxesOverlap(bbox, boundsOf(geometry))),
    );

  routes: Backend['routes'] = (request) => {
    const { candidates, notices } = this.records.routes;
    return this.answer('routes', [request], {
      candidates: candidates.map((route) => ({ ...route, planId: request.plan.id })),
      notices,
    });
  };

  cameras: Backend['cameras'] = (bbox) =>
    this.answer(
      'cameras',
      [bbox],
      this.records.cameras.filter((camera) => boxHolds(bbox, toLonLat(camera))),
    );

  regions: Backend['regions'] = {
    estimate: (bbox) =>
      this.answer('estimate', [bbox], {
        sizeBytes: this.records.region.bytes.length,
        placeName: null,
      }),

    download: (bbox, resume) => {
      const { etag, bytes } = this.records.region;
      let offset = resume?.etag === etag ? resume.offset : 0;
      return this.answer('download', [bbox, resume], {
        etag,
        totalBytes: bytes.length,
        startOffset: offset,
        read: () =>
          this.answer(
            'chunk',
            [offset],
            offset < bytes.length ? bytes.slice(offset, (offset += CHUNK_BYTES)) : null,
          ),
      });
    },
  };

  private async answer<Reply>(method: Method, args: unknown[], reply: Reply) {
    this.calls.push({ method, args });
    const delay = this.delays.get(method);
    this.delays.delete(method);
    await delay;
    const failure = this.failures.get(method);
    if (failure) throw new BackendError(failure);
    return reply;
  }
}
