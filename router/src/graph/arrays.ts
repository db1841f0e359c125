export type NumberArray = Uint8Array | Int32Array | Uint32Array | Float32Array | Float64Array;

interface NumberArrayType<T extends NumberArray> {
  new (buffer: SharedArrayBuffer): NumberArray;
  readonly prototype: T;
  readonly BYTES_PER_ELEMENT: number;
}

/** A zeroed array that worker threads can read without a copy. */
export const sharedArray = <T extends NumberArray>(type: NumberArrayType<T>, length: number): T =>
  new type(new SharedArrayBuffer(length * type.BYTES_PER_ELEMENT)) as T;

export function sharedCopy<T extends NumberArray>(
  type: NumberArrayType<T>,
  values: ArrayLike<number>,
): T {
  const copy = sharedArray(type, values.length);
  copy.set(values);
  return copy;
}

/** A longer array that starts with the same values. */
export function grown<T extends NumberArray>(values: T, length = values.length * 2): T {
  const longer = new (values.constructor as new (length: number) => T)(length);
  longer.set(values);
  return longer;
}

/** A typed array that grows as it is filled. */
export class Column<T extends NumberArray> {
  values: T;
  length = 0;

  constructor(type: { new (length: number): NumberArray; readonly prototype: T }) {
    this.values = new type(256) as T;
  }

  push(value: number): void {
    if (this.length === this.values.length) this.values = grown(this.values);
    this.values[this.length++] = value;
  }

  /** Adds room for `count` values, and gives the array to write them to. */
  extend(count: number): T {
    this.length += count;
    if (this.length > this.values.length) {
      this.values = grown(this.values, Math.ceil(this.length * 1.5));
    }
    return this.values;
  }

  view(): T {
    return this.values.subarray(0, this.length) as T;
  }
}

/** The first index below `length` whose key is at least `key`, or else `length`. */
export function lowerBound(length: number, keyAt: (index: number) => number, key: number): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keyAt(middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Sorts indexes by a small whole key. Those with key `k` are `members[first[k]..first[k + 1]]`. */
export function groupBy(
  length: number,
  keyCount: number,
  keyAt: (index: number) => number,
): { first: Uint32Array; members: Uint32Array } {
  const first = sharedArray(Uint32Array, keyCount + 1);
  for (let index = 0; index < length; index++) first[keyAt(index)]++;
  for (let key = 1; key <= keyCount; key++) first[key] += first[key - 1];
  const members = sharedArray(Uint32Array, length);
  for (let index = length - 1; index >= 0; index--) members[--first[keyAt(index)]] = index;
  return { first, members };
}
