import { appendFileSync, closeSync, openSync, readSync } from 'node:fs';

const BUFFER_BYTES = 32 * 1024 * 1024;
const MAX_BYTES_PER_CHARACTER = 3;
const COMMA = 0x2c;

/** Pairs of start and end offsets. */
type Extents = number[];

function extentsOf(index: Map<number, Extents>, bucket: number): Extents {
  let extents = index.get(bucket);
  if (!extents) index.set(bucket, (extents = []));
  return extents;
}

/** Sorts a country's worth of JSON records into numbered buckets on disk, in bounded memory. */
export class Spool<Item> {
  private buffer = Buffer.alloc(0);
  private used = 0;
  private readonly inBuffer = new Map<number, Extents>();
  private fileBytes = 0;
  private readonly inFile = new Map<number, Extents>();

  constructor(private readonly path: string) {}

  add(bucket: number, item: Item): void {
    this.addJson(bucket, JSON.stringify(item));
  }

  /** For a record that goes into several buckets, and so is serialised once by the caller. */
  addJson(bucket: number, json: string): void {
    const room = json.length * MAX_BYTES_PER_CHARACTER + 1;
    if (this.used + room > this.buffer.length) {
      this.flush();
      if (room > this.buffer.length) this.buffer = Buffer.allocUnsafe(Math.max(room, BUFFER_BYTES));
    }
    const start = this.used;
    this.buffer[this.used++] = COMMA;
    this.used += this.buffer.write(json, this.used);
    extentsOf(this.inBuffer, bucket).push(start, this.used);
  }

  /** The buckets that hold anything, in rising order. */
  buckets(): number[] {
    this.flush();
    return [...this.inFile.keys()].sort((a, b) => a - b);
  }

  /** A bucket's records, in the order that they were added. */
  read(bucket: number): Item[] {
    return JSON.parse(this.readJson(bucket).toString());
  }

  /** A bucket's records as the bytes of a JSON array. */
  readJson(bucket: number): Buffer {
    this.flush();
    this.buffer = Buffer.alloc(0);
    const extents = this.inFile.get(bucket);
    if (!extents) return Buffer.from('[]');

    const size = extents.reduce((total, offset, i) => total + (i % 2 ? offset : -offset), 0);
    const json = Buffer.allocUnsafe(size + 1);
    const file = openSync(this.path, 'r');
    try {
      for (let i = 0, at = 0; i < extents.length; i += 2) {
        at += readSync(file, json, at, extents[i + 1] - extents[i], extents[i]);
      }
    } finally {
      closeSync(file);
    }
    // Every record follows a comma, and the first comma becomes the opening bracket.
    json.write('[', 0);
    json.write(']', size);
    return json;
  }

  private flush(): void {
    if (this.used === 0) return;
    const sorted = Buffer.allocUnsafe(this.used);
    let at = 0;
    for (const [bucket, extents] of this.inBuffer) {
      const start = at;
      for (let i = 0; i < extents.length; i += 2) {
        at += this.buffer.copy(sorted, at, extents[i], extents[i + 1]);
      }
      extentsOf(this.inFile, bucket).push(this.fileBytes + start, this.fileBytes + at);
    }
    appendFileSync(this.path, sorted);
    this.fileBytes += at;
    this.used = 0;
    this.inBuffer.clear();
  }
}
