import { overloaded } from './errors';

/** Bounds the costly work under way at once. A job that does not fit is refused, not queued. */
export class Slots {
  constructor(private free: number) {}

  async run<Result>(needed: number, job: () => Promise<Result>): Promise<Result> {
    if (needed > this.free) throw overloaded();
    this.free -= needed;
    try {
      return await job();
    } finally {
      this.free += needed;
    }
  }
}
