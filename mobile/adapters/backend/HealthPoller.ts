import { HttpCall, type HttpClient } from './HttpCall';

export const HEALTHY_INTERVAL_MS = 60_000;
export const UNHEALTHY_INTERVAL_MS = 3000;

/** Requests `/health` repeatedly, and reports whether each request succeeded. */
export class HealthPoller {
  private pendingRequest: AbortController | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly client: HttpClient,
    private readonly onResult: (isHealthy: boolean) => void,
  ) {}

  /** A pending request is not restarted, so that frequent calls cannot postpone its timeout. */
  async pollNow(): Promise<void> {
    if (this.pendingRequest) return;
    clearTimeout(this.timer);
    const request = new AbortController();
    this.pendingRequest = request;
    const isHealthy = await this.checkHealth(request.signal);
    if (request.signal.aborted) return;

    this.pendingRequest = null;
    const intervalMs = isHealthy ? HEALTHY_INTERVAL_MS : UNHEALTHY_INTERVAL_MS;
    this.timer = setTimeout(() => this.pollNow(), intervalMs);
    this.onResult(isHealthy);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.pendingRequest?.abort();
    this.pendingRequest = null;
  }

  private async checkHealth(signal: AbortSignal): Promise<boolean> {
    const call = new HttpCall(this.client, signal);
    try {
      await call.runWithTimeout(() => call.send('/health', { method: 'HEAD' }));
      return true;
    } catch {
      return false;
    }
  }
}
