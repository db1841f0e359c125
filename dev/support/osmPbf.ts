// Field numbers: https://wiki.openstreetmap.org/wiki/PBF_Format
import { deflateSync } from 'node:zlib';

import type { OsmNode, OsmRelation, OsmWay, Tags } from '@wide-berth/backend';
import { PbfWriter } from 'pbf';

export interface PbfContent {
  nodes: Iterable<OsmNode>;
  ways: Iterable<OsmWay>;
  relations?: Iterable<OsmRelation>;
  date?: Date;
  /** Leaves blocks uncompressed. */
  raw?: boolean;
}

type StringNumber = (text: string) => number;

const BLOCK_ELEMENTS = 8_000;
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

const deltas = (values: number[]): number[] => values.map((n, i) => (i ? n - values[i - 1] : n));

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const nest = (pbf: PbfWriter, field: number, write: () => void): void =>
  pbf.writeMessage(field, write, null);

function blob(kind: string, body: Uint8Array, raw = false): Buffer {
  const data = message((pbf) => {
    if (raw) return pbf.writeBytesField(1, body);
    pbf.writeVarintField(2, body.length);
    pbf.writeBytesField(3, deflateSync(body));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, kind);
    pbf.writeVarintField(3, data.length);
  });
  const size = Buffer.alloc(4);
  size.writeUInt32BE(header.length);
  return Buffer.concat([size, header, data]);
}

function writeNodes(pbf: PbfWriter, nodes: OsmNode[], numberOf: StringNumber): void {
  const pairs: number[] = [];
  for (const { tags } of nodes) {
    for (const key in tags) pairs.push(numberOf(key), numberOf(tags[key] ?? ''));
    pairs.push(0);
  }
  nest(pbf, 2, () => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE))));
    pbf.writePackedVarint(10, pairs);
  });
}

function writeIdAndTags(pbf: PbfWriter, id: number, tags: Tags, numberOf: StringNumber): void {
  const keys = Object.keys(tags);
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, keys.map(numberOf));
  pbf.writePackedVarint(
    3,
    keys.map((key) => numberOf(tags[key] ?? '')),
  );
}

function writeWays(pbf: PbfWriter, ways: OsmWay[], numberOf: StringNumber): void {
  for (const { id, tags, nodeIds } of ways) {
    nest(pbf, 3, () => {
      writeIdAndTags(pbf, id, tags, numberOf);
      pbf.writePackedSVarint(8, deltas(nodeIds));
    });
  }
}

function writeRelations(pbf: PbfWriter, relations: OsmRelation[], numberOf: StringNumber): void {
  for (const { id, tags, members } of relations) {
    nest(pbf, 4, () => {
      writeIdAndTags(pbf, id, tags, numberOf);
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => numberOf(role)),
      );
      pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    });
  }
}

function* batchesOf<Item>(items: Iterable<Item>): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < BLOCK_ELEMENTS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

function* dataBlobs<Item>(
  items: Iterable<Item>,
  writeGroup: (pbf: PbfWriter, batch: Item[], numberOf: StringNumber) => void,
  raw?: boolean,
): Generator<Buffer> {
  for (const batch of batchesOf(items)) {
    // Number 0 is reserved, since it ends a node's tags.
    const numbers = new Map<string, number>();
    const numberOf: StringNumber = (text) =>
      numbers.get(text) ?? numbers.set(text, numbers.size + 1).size;
    const block = message((pbf) => {
      nest(pbf, 2, () => writeGroup(pbf, batch, numberOf));
      nest(pbf, 1, () => ['', ...numbers.keys()].forEach((text) => pbf.writeStringField(1, text)));
    });
    yield blob('OSMData', block, raw);
  }
}

/** Writes elements as the bytes of an `.osm.pbf` file, a block at a time. */
export function* toOsmPbf({
  nodes,
  ways,
  relations = [],
  date,
  raw,
}: PbfContent): Generator<Buffer> {
  const header = message((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
    if (date) pbf.writeVarintField(32, Math.floor(date.getTime() / 1000));
  });
  yield blob('OSMHeader', header, raw);
  yield* dataBlobs(nodes, writeNodes, raw);
  yield* dataBlobs(ways, writeWays, raw);
  yield* dataBlobs(relations, writeRelations, raw);
}
