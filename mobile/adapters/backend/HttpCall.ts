import { REFUSAL_CODES, type ErrorBody } from '@wide-berth/core';

import { BackendError, type BackendFailure } from '../../src/services/backend';

export const TIMEOUT_MS = 10_000;

const REFUSED = 422;
const BUSY = [429, 503];

interface HttpRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
}

type HttpResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'body' | 'json'>;

export interface Connection {
  backendUrl: string;
  /** Must stream response bodies. */
  fetch(url: string, request: HttpRequest & { signal: AbortSignal }): Promise<HttpResponse>;
  onUnreachable(): void;
}

async function failureIn(response: HttpResponse): Promise<BackendFailure> {
  if (BUSY.includes(response.status)) return 'busy';
  if (response.status !== REFUSED) return 'failed';
  const { code }: ErrorBody = await response.json();
  return REFUSAL_CODES.find((known) => known === code) ?? 'failed';
}

/** One request to the backend, which fails only as a `BackendError`. */
export class HttpCall {
  private readonly controller = new AbortController();

  constructor(
    private readonly connection: Connection,
    private readonly caller?: AbortSignal,
  ) {
    if (caller?.aborted) this.controller.abort();
    caller?.addEventListener('abort', () => this.controller.abort());
  }

  async send(path: string, request?: HttpRequest): Promise<HttpResponse> {
    const { backendUrl, fetch } = this.connection;
    const response = await fetch(backendUrl + path, { ...request, signal: this.controller.signal });
    if (!response.ok) throw new BackendError(await failureIn(response));
    return response;
  }

  /** Gives this part of the call the whole timeout. */
  async inTime<Result>(part: () => Promise<Result>): Promise<Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const overdue = new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new BackendError('timeout')), TIMEOUT_MS);
    });
    try {
      return await Promise.race([part(), overdue]);
    } catch (error) {
      this.controller.abort();
      throw this.explain(error);
    } finally {
      clearTimeout(timer);
    }
  }

  private explain(error: unknown): BackendError {
    if (error instanceof SyntaxError) return new BackendError('failed');
    const known = error instanceof BackendError ? error : new BackendError('offline');
    const unreachable = known.failure === 'offline' || known.failure === 'timeout';
    if (unreachable && !this.caller?.aborted) this.connection.onUnreachable();
    return known;
  }
}
