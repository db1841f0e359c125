import { REFUSAL_CODES, type ErrorBody } from '@wide-berth/core';

import { BackendError, isConnectionFailure, type BackendFailure } from '../../src/services/backend';

export const TIMEOUT_MS = 10_000;

const UNPROCESSABLE_STATUS = 422;
const BUSY_STATUSES = [429, 503];

interface HttpRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
}

type HttpResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'body' | 'json'>;

export interface HttpClient {
  backendUrl: string;
  /** Must stream response bodies. */
  fetch(url: string, request: HttpRequest & { signal: AbortSignal }): Promise<HttpResponse>;
  /** Called after a network error or a timeout. */
  onUnreachable?(): void;
}

async function readFailure(response: HttpResponse): Promise<BackendFailure> {
  if (BUSY_STATUSES.includes(response.status)) return 'busy';
  if (response.status !== UNPROCESSABLE_STATUS) return 'failed';
  const { code }: ErrorBody = await response.json();
  return REFUSAL_CODES.find((knownCode) => knownCode === code) ?? 'failed';
}

/** One request to the backend, which fails only as a `BackendError`. */
export class HttpCall {
  private readonly controller = new AbortController();

  constructor(
    private readonly client: HttpClient,
    private readonly callerSignal?: AbortSignal,
  ) {
    if (callerSignal?.aborted) this.controller.abort();
    callerSignal?.addEventListener('abort', () => this.controller.abort());
  }

  async send(path: string, request?: HttpRequest): Promise<HttpResponse> {
    const { backendUrl, fetch } = this.client;
    const response = await fetch(backendUrl + path, { ...request, signal: this.controller.signal });
    if (!response.ok) throw new BackendError(await readFailure(response));
    return response;
  }

  /** Each `operation` has the whole of `TIMEOUT_MS`. If it fails, the request is aborted. */
  async runWithTimeout<Result>(operation: () => Promise<Result>): Promise<Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new BackendError('timeout')), TIMEOUT_MS);
    });
    try {
      return await Promise.race([operation(), timeout]);
    } catch (cause) {
      this.controller.abort();
      const error = toBackendError(cause);
      const isUnreachable = isConnectionFailure(error.failure);
      if (isUnreachable && !this.callerSignal?.aborted) this.client.onUnreachable?.();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }
}

function toBackendError(cause: unknown): BackendError {
  if (cause instanceof BackendError) return cause;
  // A `SyntaxError` means that a response arrived, with a body that is not JSON.
  return new BackendError(cause instanceof SyntaxError ? 'failed' : 'offline');
}
