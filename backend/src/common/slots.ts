import { overloaded } from './errors';

/** Bounds the costly work under way at once. A job that does not fit is refused, not queued. */
export class Slots {
  private readonly heldBy = new Map<string, number>();

  constructor(
    private free: number,
    private readonly mostForOneClient = free,
  ) {}

  async run<Result>(
    { needed = 1, client = '' }: { needed?: number; client?: string },
    job: () => Promise<Result>,
  ): Promise<Result> {
    const allowed = this.mostForOneClient - (this.heldBy.get(client) ?? 0);
    if (needed > Math.min(this.free, allowed)) throw overloaded();
    this.take(client, needed);
    try {
      return await job();
    } finally {
      this.take(client, -needed);
    }
  }

  private take(client: string, count: number): void {
    const held = (this.heldBy.get(client) ?? 0) + count;
    this.free -= count;
    if (held > 0) this.heldBy.set(client, held);
    else this.heldBy.delete(client);
  }
}
