import { escapeIdentifier, escapeLiteral } from 'pg';
import { to as copyTo } from 'pg-copy-streams';

import { type Database, withClient } from './connection';

export type StoredGraph = Record<string, SharedArrayBuffer>;

const CHUNK_BYTES = 8 * 1024 * 1024;

// Binary COPY of one value starts with a signature, two flag words, a field count and a length.
const COPY_PREAMBLE_BYTES = 11 + 4 + 4 + 2 + 4;

export async function saveGraph(
  { db }: Database,
  schema: string,
  graph: StoredGraph,
): Promise<void> {
  for (const [section, buffer] of Object.entries(graph)) {
    const bytes = Buffer.from(buffer);
    const chunkCount = Math.max(1, Math.ceil(bytes.length / CHUNK_BYTES));
    for (let position = 0; position < chunkCount; position++) {
      const data = bytes.subarray(position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES);
      await db
        .withSchema(schema)
        .insertInto('graph_chunk')
        .values({ section, position, size: data.length, data })
        .execute();
    }
  }
}

/** Fills `target` from one bytea value. A plain query would send it as hex, at twice the size. */
function readValueInto(database: Database, select: string, target: Buffer): Promise<void> {
  return withClient(database, async (client) => {
    const stream = client.query(copyTo(`COPY (${select}) TO STDOUT (FORMAT binary)`));
    let offset = -COPY_PREAMBLE_BYTES;
    for await (const piece of stream as AsyncIterable<Buffer>) {
      const from = Math.min(piece.length, Math.max(0, -offset));
      if (offset < target.length) piece.copy(target, Math.max(0, offset), from);
      offset += piece.length;
    }
    if (offset < target.length) throw new Error('The stored road graph is incomplete.');
  });
}

/** Reads a map's graph straight into memory that worker threads can share. */
export async function loadGraph(
  database: Database,
  { schema }: { schema: string },
): Promise<StoredGraph> {
  const chunks = await database.db
    .withSchema(schema)
    .selectFrom('graph_chunk')
    .select(['section', 'position', 'size'])
    .orderBy('position')
    .execute();

  const graph: StoredGraph = {};
  for (const section of new Set(chunks.map((chunk) => chunk.section))) {
    const own = chunks.filter((chunk) => chunk.section === section);
    graph[section] = new SharedArrayBuffer(own.reduce((total, { size }) => total + size, 0));
    let offset = 0;
    for (const { position, size } of own) {
      const select = `SELECT data FROM ${escapeIdentifier(schema)}.graph_chunk
        WHERE section = ${escapeLiteral(section)} AND position = ${position}`;
      await readValueInto(database, select, Buffer.from(graph[section], offset, size));
      offset += size;
    }
  }
  return graph;
}
