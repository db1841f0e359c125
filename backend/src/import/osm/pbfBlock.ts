// Field numbers are those of osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
import { BoundedReader, ensure } from './boundedReader';
import type { ElementType, OsmNode, OsmRelation, OsmWay, Tags } from './elements';
import { checkId, checkLimit, checkPosition } from './limits';
import { NO_TAGS, type OsmVisitor } from './source';

const NANODEGREES = 1e9;
const MEMBER_TYPES: ElementType[] = ['node', 'way', 'relation'];
const GROUP_FIELD_TYPES: (ElementType | undefined)[] = [undefined, 'node', ...MEMBER_TYPES];

function undoDeltas(values: number[]): number[] {
  for (let i = 1; i < values.length; i++) values[i] += values[i - 1];
  return values;
}

/** One PrimitiveBlock: a table of strings, and groups of elements that refer to it. */
export class PbfBlock {
  private readonly reader: BoundedReader;
  private readonly strings: string[] = [];
  private stringTable: [start: number, end: number] = [0, 0];
  private readonly groups: [start: number, end: number][] = [];
  private granularity = 100;
  private latOffset = 0;
  private lonOffset = 0;
  private msPerTick = 1000;
  readonly types = new Set<ElementType>();
  /** When the newest of the ways and relations visited was edited, if the block says. */
  lastEditMs = 0;

  constructor(bytes: Uint8Array) {
    const reader = (this.reader = new BoundedReader(bytes));
    for (let field; (field = reader.nextField());) {
      if (field === 1) this.stringTable = this.skipMessage();
      else if (field === 2) this.groups.push(this.skipMessage());
      else if (field === 17) this.granularity = reader.readVarint();
      else if (field === 18) this.msPerTick = reader.readVarint();
      else if (field === 19) this.latOffset = reader.readVarint(true);
      else if (field === 20) this.lonOffset = reader.readVarint(true);
    }
    ensure(reader.pos === reader.length);
    // A group holds elements of one type, so its first field tells which.
    for (const [start, end] of this.groups) {
      const type = start < end && GROUP_FIELD_TYPES[bytes[start] >> 3];
      if (type) this.types.add(type);
    }
  }

  visit(visitor: OsmVisitor): void {
    const { reader } = this;
    reader.pos = this.stringTable[0];
    while (reader.nextField(this.stringTable[1])) this.strings.push(reader.readString());

    for (const [start, end] of this.groups) {
      reader.pos = start;
      for (let field; (field = reader.nextField(end));) {
        if (field === 1) visitor.node?.(this.readNode());
        else if (field === 2 && visitor.node) this.readDenseNodes(visitor);
        else if (field === 3) visitor.way?.(this.readWay());
        else if (field === 4) visitor.relation?.(this.readRelation());
      }
      ensure(reader.pos === end);
    }
  }

  private skipMessage(): [start: number, end: number] {
    const end = this.reader.readPackedEnd();
    const start = this.reader.pos;
    this.reader.pos = end;
    return [start, end];
  }

  private text(index: number): string {
    ensure(index < this.strings.length);
    return this.strings[index];
  }

  private tagsOf(keys: number[], values: number[]): Tags {
    if (keys.length === 0) return NO_TAGS;
    checkLimit('tags on an element', keys.length);
    // With no prototype V8 makes it a hash table, which suits countless different sets of keys.
    const tags: Record<string, string> = Object.create(null);
    for (let i = 0; i < keys.length; i++) tags[this.text(keys[i])] = this.text(values[i]);
    return tags;
  }

  private nodeOf(id: number, rawLon: number, rawLat: number, tags: Tags): OsmNode {
    const lon = (this.lonOffset + this.granularity * rawLon) / NANODEGREES;
    const lat = (this.latOffset + this.granularity * rawLat) / NANODEGREES;
    checkPosition(checkId(id), lon, lat);
    return { id, lon, lat, tags };
  }

  private readDenseNodes(visitor: OsmVisitor): void {
    const { reader } = this;
    const [ids, lats, lons, pairs]: number[][] = [[], [], [], []];
    for (let field, end = reader.readPackedEnd(); (field = reader.nextField(end));) {
      if (field === 1) reader.readPackedSVarint(ids);
      else if (field === 8) reader.readPackedSVarint(lats);
      else if (field === 9) reader.readPackedSVarint(lons);
      else if (field === 10) reader.readPackedVarint(pairs);
    }
    [ids, lats, lons].forEach(undoDeltas);

    // Each node's key and value pairs end with a zero.
    for (let i = 0, at = 0; i < ids.length; i++, at++) {
      let tags = NO_TAGS;
      if (at < pairs.length && pairs[at] !== 0) {
        const keys: number[] = [];
        const values: number[] = [];
        while (pairs[at]) {
          keys.push(pairs[at++]);
          values.push(pairs[at++]);
        }
        tags = this.tagsOf(keys, values);
      }
      visitor.node?.(this.nodeOf(ids[i], lons[i], lats[i], tags));
    }
  }

  /** Reads the tags that all three types keep in the same fields, and hands the rest on. */
  private readElement(readField: (field: number) => void): Tags {
    const { reader } = this;
    const keys: number[] = [];
    const values: number[] = [];
    for (let field, end = reader.readPackedEnd(); (field = reader.nextField(end));) {
      if (field === 2) reader.readPackedVarint(keys);
      else if (field === 3) reader.readPackedVarint(values);
      else if (field === 4) this.readEditTime();
      else readField(field);
    }
    return this.tagsOf(keys, values);
  }

  private readEditTime(): void {
    const { reader } = this;
    for (let field, end = reader.readPackedEnd(); (field = reader.nextField(end));) {
      if (field === 2)
        this.lastEditMs = Math.max(this.lastEditMs, reader.readVarint() * this.msPerTick);
    }
  }

  private readNode(): OsmNode {
    let [id, lat, lon] = [NaN, NaN, NaN];
    const tags = this.readElement((field) => {
      if (field === 1) id = this.reader.readSVarint();
      else if (field === 8) lat = this.reader.readSVarint();
      else if (field === 9) lon = this.reader.readSVarint();
    });
    return this.nodeOf(id, lon, lat, tags);
  }

  private readWay(): OsmWay {
    let id = NaN;
    const refs: number[] = [];
    const tags = this.readElement((field) => {
      if (field === 1) id = this.reader.readVarint(true);
      else if (field === 8) this.reader.readPackedSVarint(refs);
    });
    checkLimit('nodes in a way', refs.length);
    return { id: checkId(id), nodeIds: undoDeltas(refs), tags };
  }

  private readRelation(): OsmRelation {
    let id = NaN;
    const [roles, refs, types]: number[][] = [[], [], []];
    const tags = this.readElement((field) => {
      if (field === 1) id = this.reader.readVarint(true);
      else if (field === 8) this.reader.readPackedVarint(roles);
      else if (field === 9) this.reader.readPackedSVarint(refs);
      else if (field === 10) this.reader.readPackedVarint(types);
    });
    checkLimit('members in a relation', refs.length);
    const members = undoDeltas(refs).map((ref, i) => {
      ensure(types[i] < MEMBER_TYPES.length);
      return { type: MEMBER_TYPES[types[i]], ref, role: this.text(roles[i]) };
    });
    return { id: checkId(id), members, tags };
  }
}
