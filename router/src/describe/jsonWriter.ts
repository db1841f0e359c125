const ZERO = 48;
const MINUS = 45;
const POINT = 46;
const COMMA = 44;
const MAX_NUMBER_BYTES = 24;
const WORD_BYTES = 8;
const BILLION = 1e9;

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** ASCII that is written thousands of times a plan, packed eight characters to a number. */
export interface Token {
  words: Float64Array;
  length: number;
}

export function token(text: string): Token {
  const words = new Float64Array(Math.ceil(text.length / WORD_BYTES));
  return { words, length: Buffer.from(words.buffer).write(text) };
}

/**
 * Writes JSON straight to bytes. Most of a plan is text that the graph already holds as JSON, and
 * copying that is several times quicker than parsing it for `JSON.stringify`.
 *
 * Text moves eight bytes at a time as doubles. That is safe because no UTF-8 spells a NaN.
 */
export class JsonWriter {
  bytes = Buffer.allocUnsafeSlow(1 << 16);
  length = 0;
  private view = viewOf(this.bytes);

  restart(): this {
    this.length = 0;
    return this;
  }

  /** Makes room for `count` more bytes, and gives the buffer to write them to. */
  reserve(count: number): Buffer {
    if (this.length + count > this.bytes.length) this.grow(2 * (this.length + count));
    return this.bytes;
  }

  /** Punctuation and keys, in ASCII. */
  syntax(text: string): this {
    const bytes = this.reserve(text.length);
    const start = this.length;
    for (let i = 0; i < text.length; i++) bytes[start + i] = text.charCodeAt(i);
    this.length += text.length;
    return this;
  }

  token({ words, length }: Token): this {
    this.reserve(length + WORD_BYTES);
    const { view, length: start } = this;
    for (let i = 0; i < words.length; i++) view.setFloat64(start + WORD_BYTES * i, words[i], true);
    this.length += length;
    return this;
  }

  copy(json: DataView, start: number, end: number): this {
    const bytes = this.reserve(end - start);
    const { view } = this;
    let from = start;
    let to = this.length;
    for (; from + WORD_BYTES <= end; from += WORD_BYTES, to += WORD_BYTES) {
      view.setFloat64(to, json.getFloat64(from, true), true);
    }
    while (from < end) bytes[to++] = json.getUint8(from++);
    this.length = to;
    return this;
  }

  value(value: unknown): this {
    const json = JSON.stringify(value);
    this.length += this.reserve(3 * json.length).write(json, this.length);
    return this;
  }

  /** Writes an object without its closing brace, so that more members can follow. */
  openObject(members: object): this {
    this.value(members).length--;
    return this;
  }

  /** Writes a whole number with its last `places` digits after the decimal point. */
  decimal(scaled: number, places: number): this {
    const bytes = this.reserve(MAX_NUMBER_BYTES);
    if (scaled < 0) bytes[this.length++] = MINUS;
    const size = Math.abs(scaled);
    if (size < BILLION) return this.digits(size | 0, places + 1, places);
    // In two halves, since 32-bit division is far quicker.
    const billions = (size / BILLION) | 0;
    return this.digits(billions, 1, 0).digits((size - billions * BILLION) | 0, 9, places);
  }

  /** Ends a list whose every item was followed by a comma. */
  endList(): this {
    if (this.bytes[this.length - 1] === COMMA) this.length--;
    return this.syntax(']');
  }

  /** What has been written, in a buffer of its own that can move to another thread. */
  finished(): Uint8Array {
    const copy = Buffer.allocUnsafeSlow(this.length);
    this.bytes.copy(copy, 0, 0, this.length);
    return copy;
  }

  private digits(value: number, atLeast: number, places: number): this {
    const { bytes } = this;
    let count = 1;
    for (let limit = 10; limit <= value; limit *= 10) count++;
    count = Math.max(count, atLeast);
    let at = (this.length += places > 0 ? count + 1 : count);
    for (let rest = value, written = 1; written <= count; written++) {
      const tens = (rest / 10) | 0;
      bytes[--at] = ZERO + rest - 10 * tens;
      rest = tens;
      if (written === places) bytes[--at] = POINT;
    }
    return this;
  }

  private grow(size: number): void {
    const longer = Buffer.allocUnsafeSlow(size);
    this.bytes.copy(longer, 0, 0, this.length);
    this.bytes = longer;
    this.view = viewOf(longer);
  }
}
