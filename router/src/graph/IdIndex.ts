const RUN_BITS = 3;
const GOLDEN_RATIO = 0x9e3779b1;

/** Finds OSM ids in an array of them. A Map would stop at 16.7 million, and take far more memory. */
export class IdIndex {
  /** Each holds an index into `ids`, plus one. */
  private readonly slots: Uint32Array;
  private readonly shift: number;

  constructor(private readonly ids: Float64Array) {
    const bits = Math.max(8, Math.ceil(Math.log2(ids.length * 2 + 1)));
    this.slots = new Uint32Array(2 ** bits);
    this.shift = 32 - bits;
  }

  /** Records the id at `index` unless it is known, and gives the index that it was first seen at. */
  add(index: number): number {
    const slot = this.slotOf(this.ids[index]);
    return (this.slots[slot] ||= index + 1) - 1;
  }

  /** The first recorded index of an id, or -1. */
  find(id: number): number {
    return this.slots[this.slotOf(id)] - 1;
  }

  private slotOf(id: number): number {
    const { slots, ids } = this;
    const mask = slots.length - 1;
    // A way's ids are often consecutive, so short runs of them share a cache line.
    const run = Math.imul(id >>> RUN_BITS, GOLDEN_RATIO) >>> this.shift;
    let slot = (run + (id & ((1 << RUN_BITS) - 1))) & mask;
    for (let step = 1; slots[slot] !== 0 && ids[slots[slot] - 1] !== id; step++) {
      slot = (slot + step * 9) & mask;
    }
    return slot;
  }
}
