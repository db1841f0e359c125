import { PbfReader } from 'pbf';

import { DAMAGED, FileFault } from './limits';

export function ensure(condition: boolean): void {
  if (!condition) throw new FileFault(DAMAGED);
}

const WIRE_TYPES = [0, 1, 2, 5];

/** A protocol buffer reader for untrusted bytes. The plain one follows any length, without end. */
export class BoundedReader extends PbfReader {
  override readPackedEnd(): number {
    const end = super.readPackedEnd();
    ensure(end >= this.pos && end <= this.length);
    return end;
  }

  override readVarint(isSigned?: boolean): number {
    try {
      return super.readVarint(isSigned);
    } catch {
      throw new FileFault(DAMAGED);
    }
  }

  override skip(wireType: number): void {
    ensure(WIRE_TYPES.includes(wireType));
    super.skip(wireType);
  }
}
