import type { HubGraph } from './links';

/** Stands in `depth` for a hub outside the part being cut, so that no search enters it. */
const OUTSIDE = -3;
const SINK = -2;
const UNSEEN = -1;

/** Finds the fewest links that part one set of hubs from another, by maximum flow. */
export class MinimumCut {
  private readonly flow: Int8Array;
  /** Links from the sources, along links with room for more flow. */
  private readonly depth: Int32Array;
  private readonly queue: Uint32Array;
  private readonly trail: Uint32Array;

  constructor(private readonly hubs: HubGraph) {
    const count = hubs.hubPoint.length;
    this.flow = new Int8Array(hubs.linkHead.length);
    this.depth = new Int32Array(count).fill(OUTSIDE);
    this.queue = new Uint32Array(count);
    this.trail = new Uint32Array(count);
  }

  /**
   * Cuts between the first and last `ends` hubs of `part`, giving up at `limit` links. The hubs on
   * the near side are valid until the next call.
   */
  cut(part: Uint32Array, ends: number, limit: number): { size: number; near: Uint32Array } | null {
    const { firstLink } = this.hubs;
    const { depth, flow } = this;
    let size = 0;
    let reached = 0;
    for (let before = -1; size > before && size < limit;) {
      before = size;
      const arrivals: number[] = [];
      reached = this.measureDepths(part, ends, arrivals);
      for (const link of arrivals) if (this.augment(link)) size++;
    }
    for (let index = 0; index < part.length; index++) {
      const hub = part[index];
      depth[hub] = OUTSIDE;
      for (let link = firstLink[hub]; link < firstLink[hub + 1]; link++) flow[link] = 0;
    }
    return size < limit ? { size, near: this.queue.subarray(0, reached) } : null;
  }

  /** Searches breadth first from the sources, noting the links by which it meets a sink. */
  private measureDepths(part: Uint32Array, ends: number, arrivals: number[]): number {
    const { firstLink, linkHead } = this.hubs;
    const { depth, flow, queue } = this;
    let reached = 0;
    for (let index = 0; index < part.length; index++) {
      if (index < ends) queue[reached++] = part[index];
      depth[part[index]] = index < ends ? 0 : index < part.length - ends ? UNSEEN : SINK;
    }
    for (let next = 0; next < reached; next++) {
      const hub = queue[next];
      for (let link = firstLink[hub], end = firstLink[hub + 1]; link < end; link++) {
        const head = linkHead[link];
        const state = depth[head];
        if (state >= 0 || state === OUTSIDE || flow[link] > 0) continue;
        if (state === SINK) arrivals.push(link);
        else {
          depth[head] = depth[hub] + 1;
          queue[reached++] = head;
        }
      }
    }
    return reached;
  }

  /** Walks back from a link into a sink to any source, and sends one unit of flow that way. */
  private augment(arrival: number): boolean {
    const { firstLink, linkHead, linkTwin } = this.hubs;
    const { depth, flow, trail } = this;
    trail[0] = linkTwin[arrival];
    for (let top = 0; top >= 0;) {
      const hub = linkHead[trail[top]];
      const nearer = depth[hub] - 1;
      if (nearer === -1) {
        for (; top >= 0; top--) {
          flow[trail[top]]--;
          flow[linkTwin[trail[top]]]++;
        }
        return true;
      }
      const end = firstLink[hub + 1];
      let link = nearer < 0 ? end : firstLink[hub];
      while (link < end && (depth[linkHead[link]] !== nearer || flow[link] < 0)) link++;
      if (link < end) trail[++top] = link;
      else {
        depth[hub] = UNSEEN;
        top--;
      }
    }
    return false;
  }
}
