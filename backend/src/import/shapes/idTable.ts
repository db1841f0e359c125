const PAGE_IDS = 65_536;
const GROWTH = 1.5;

/** The rows whose ids share their high bits, sorted by the low sixteen. */
interface Page {
  count: number;
  keys: Uint16Array;
  values: Int32Array;
}

const NO_KEYS = new Uint16Array(0);
const NO_VALUES = new Int32Array(0);

/** The first row whose key is not below this one. */
function rowFor({ count, keys }: Page, key: number): number {
  if (count === 0 || keys[count - 1] < key) return count;
  let low = 0;
  for (let high = count - 1; low < high;) {
    const middle = (low + high) >> 1;
    if (keys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Maps OSM ids, in any order, to `width` integers each. An id costs two bytes, and there is no
 * ceiling, where a Map stops at 16.7 million entries. With a width of 0 it is a set.
 */
export class IdTable {
  private readonly pages = new Map<number, Page>();
  private page: Page = { count: 0, keys: NO_KEYS, values: NO_VALUES };
  private pageNumber = NaN;
  private row = 0;

  constructor(private readonly width = 0) {}

  /** Selects the id's row for `get`, if it has one. */
  seek(id: number): boolean {
    if (!this.turnTo(Math.floor(id / PAGE_IDS))) return false;
    const key = id - this.pageNumber * PAGE_IDS;
    this.row = rowFor(this.page, key);
    return this.row < this.page.count && this.page.keys[this.row] === key;
  }

  /** Selects the id's row for `set`, and says whether the id is new. */
  add(id: number): boolean {
    const pageNumber = Math.floor(id / PAGE_IDS);
    if (!this.turnTo(pageNumber)) {
      this.pages.set(pageNumber, { count: 0, keys: NO_KEYS, values: NO_VALUES });
    }
    if (this.seek(id)) return false;

    const { page, row, width } = this;
    if (page.count === page.keys.length) this.grow(page);
    if (row < page.count) {
      page.keys.copyWithin(row + 1, row, page.count);
      page.values.copyWithin((row + 1) * width, row * width, page.count * width);
    }
    page.keys[row] = id - pageNumber * PAGE_IDS;
    page.count++;
    return true;
  }

  get(column: number): number {
    return this.page.values[this.row * this.width + column];
  }

  set(column: number, value: number): void {
    this.page.values[this.row * this.width + column] = value;
  }

  private turnTo(pageNumber: number): boolean {
    if (pageNumber === this.pageNumber) return true;
    const page = this.pages.get(pageNumber);
    if (!page) return false;
    this.page = page;
    this.pageNumber = pageNumber;
    return true;
  }

  private grow(page: Page): void {
    const capacity = Math.min(PAGE_IDS, Math.ceil(page.count * GROWTH) + 8);
    const { keys, values } = page;
    page.keys = new Uint16Array(capacity);
    page.keys.set(keys);
    if (this.width === 0) return;
    page.values = new Int32Array(capacity * this.width);
    page.values.set(values);
  }
}
