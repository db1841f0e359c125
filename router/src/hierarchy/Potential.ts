import { UNREACHABLE } from '../cost/bounds';
import type { Hierarchy } from '../graph/layout';

/**
 * The least cost, under one bound, between any hub and a set of seed hubs. Each hub's answer is
 * worked out when it is first asked for, from those of the hubs above it.
 */
export class Potential {
  /** The hubs that have an answer, each after all those above it. */
  readonly known: number[] = [];
  private readonly value: Int32Array;
  /** `round` once a hub has a value from below, and one more once that value is final. */
  private readonly stamp: Int32Array;
  private readonly pending: number[] = [];
  private round = 0;
  private costs: Int32Array = new Int32Array();

  /** `fromSeeds` is 1 to measure from the seeds to a hub, and 0 to measure towards them. */
  constructor(
    private readonly hierarchy: Hierarchy,
    private readonly fromSeeds: 0 | 1,
  ) {
    this.value = new Int32Array(hierarchy.hubFirstShortcut.length);
    this.stamp = new Int32Array(hierarchy.hubFirstShortcut.length);
  }

  reset(costs: Int32Array, seedHubs: readonly number[], seedCosts: readonly number[]): void {
    const { hubFirstShortcut, shortcutHead } = this.hierarchy;
    const { value, stamp } = this;
    if (this.round > UNREACHABLE) {
      stamp.fill(0);
      this.round = 0;
    }
    const round = (this.round += 2);
    this.costs = costs;
    this.known.length = 0;

    const above: number[] = [];
    seedHubs.forEach((seed, index) => {
      for (let hub = seed; hub >= 0 && stamp[hub] !== round; hub = this.parentOf(hub)) {
        stamp[hub] = round;
        value[hub] = UNREACHABLE;
        above.push(hub);
      }
      value[seed] = Math.min(value[seed], seedCosts[index]);
    });

    const side = 1 - this.fromSeeds;
    const ascending = new Int32Array(above).sort();
    for (let index = 0; index < ascending.length; index++) {
      const hub = ascending[index];
      const own = value[hub];
      for (let at = hubFirstShortcut[hub], end = hubFirstShortcut[hub + 1]; at < end; at++) {
        const through = own + costs[2 * at + side];
        if (through < value[shortcutHead[at]]) value[shortcutHead[at]] = through;
      }
    }
  }

  at(hub: number): number {
    if (this.stamp[hub] !== this.round + 1) this.resolve(hub);
    return this.value[hub];
  }

  private resolve(lowest: number): void {
    const { hubFirstShortcut, shortcutHead } = this.hierarchy;
    const { value, stamp, pending, costs, round, fromSeeds } = this;
    let count = 0;
    for (let hub = lowest; hub >= 0 && stamp[hub] <= round; hub = this.parentOf(hub)) {
      pending[count++] = hub;
    }
    while (count > 0) {
      const hub = pending[--count];
      let least = stamp[hub] === round ? value[hub] : UNREACHABLE;
      for (let at = hubFirstShortcut[hub], end = hubFirstShortcut[hub + 1]; at < end; at++) {
        const through = costs[2 * at + fromSeeds] + value[shortcutHead[at]];
        if (through < least) least = through;
      }
      value[hub] = least;
      stamp[hub] = round + 1;
      this.known.push(hub);
    }
  }

  private parentOf(hub: number): number {
    const { hubFirstShortcut, shortcutHead } = this.hierarchy;
    const first = hubFirstShortcut[hub];
    return first < hubFirstShortcut[hub + 1] ? shortcutHead[first] : -1;
  }
}
