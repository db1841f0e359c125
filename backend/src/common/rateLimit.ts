import type { ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { ThrottlerModuleOptions, ThrottlerStorage } from '@nestjs/throttler';

import type { Settings } from '../config/settings';

const WINDOW_MS = 60_000;

/** How many times `RATE_LIMIT_PER_MINUTE` one client may call this endpoint. The default is once. */
export const RateLimitFactor = Reflector.createDecorator<number>();

/** One counter a client and endpoint. The stock store rescans all of a client's hits on each one. */
class WindowCounters implements ThrottlerStorage {
  private readonly hits = new Map<string, number>();
  private windowEndsAt = 0;

  async increment(
    key: string,
    ttl: number,
    limit: number,
  ): ReturnType<ThrottlerStorage['increment']> {
    const now = performance.now();
    if (now >= this.windowEndsAt) {
      this.hits.clear();
      this.windowEndsAt = now + ttl;
    }
    const totalHits = (this.hits.get(key) ?? 0) + 1;
    this.hits.set(key, totalHits);
    const timeToExpire = Math.ceil((this.windowEndsAt - now) / 1000);
    return {
      totalHits,
      timeToExpire,
      isBlocked: totalHits > limit,
      timeToBlockExpire: timeToExpire,
    };
  }
}

export function rateLimitOptions(settings: Settings): ThrottlerModuleOptions {
  const reflector = new Reflector();
  const limit = (context: ExecutionContext): number =>
    settings.RATE_LIMIT_PER_MINUTE * (reflector.get(RateLimitFactor, context.getHandler()) ?? 1);
  return { throttlers: [{ ttl: WINDOW_MS, limit }], storage: new WindowCounters() };
}
