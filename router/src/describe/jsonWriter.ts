const ZERO = 48;
const MINUS = 45;
const POINT = 46;
const COMMA = 44;
const MAX_NUMBER_BYTES = 24;

/**
 * Writes JSON straight to bytes. Most of a plan is text that the graph already holds as JSON, and
 * copying that is several times quicker than parsing it for `JSON.stringify`.
 */
export class JsonWriter {
  bytes = Buffer.allocUnsafeSlow(1 << 16);
  length = 0;

  restart(): this {
    this.length = 0;
    return this;
  }

  /** Makes room for `count` more bytes, and gives the buffer to write them to. */
  reserve(count: number): Buffer {
    if (this.length + count > this.bytes.length) {
      const longer = Buffer.allocUnsafeSlow(2 * (this.length + count));
      this.bytes.copy(longer, 0, 0, this.length);
      this.bytes = longer;
    }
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

  copy(json: Uint8Array): this {
    this.reserve(json.length).set(json, this.length);
    this.length += json.length;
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
    let rest = Math.abs(scaled);
    let digits = 1;
    for (let limit = 10; limit <= rest || digits <= places; limit *= 10) digits++;
    let at = (this.length += places > 0 ? digits + 1 : digits);
    for (let written = 1; written <= digits; written++) {
      const tens = Math.floor(rest / 10);
      bytes[--at] = ZERO + (rest - 10 * tens);
      rest = tens;
      if (written === places) bytes[--at] = POINT;
    }
    return this;
  }

  /** Ends a list whose every item was followed by a comma. */
  endList(): this {
    if (this.bytes[this.length - 1] === COMMA) this.length--;
    return this.syntax(']');
  }

  /** What has been written, in a buffer of its own that can move to another thread. */
  finished(): Uint8Array {
    return new Uint8Array(this.bytes.subarray(0, this.length));
  }
}
