import { pipeline } from 'node:stream/promises';

import { escapeIdentifier } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import { type Database, withClient } from './connection';

export type CopyValue = string | number | boolean | Buffer | null | undefined;
export type CopyRows = Iterable<readonly CopyValue[]> | AsyncIterable<readonly CopyValue[]>;

export interface CopyTarget {
  /** The default schema when absent. */
  schema?: string;
  table: string;
  columns: readonly string[];
}

const BATCH_CHARACTERS = 256 * 1024;

// PostgreSQL text cannot hold a zero byte, so one in a mapper's text is dropped.
const ESCAPES: Record<string, string> = {
  '\\': '\\\\',
  '\t': '\\t',
  '\n': '\\n',
  '\r': '\\r',
  '\0': '',
};

function encodeValue(value: CopyValue): string {
  if (value === null || value === undefined) return '\\N';
  if (typeof value === 'string') return value.replace(/[\\\t\n\r\0]/g, (found) => ESCAPES[found]);
  return typeof value === 'object' ? `\\\\x${value.toString('hex')}` : String(value);
}

/** Streams rows into a table, all or none, and gives their number. */
export function copyRows(database: Database, target: CopyTarget, rows: CopyRows): Promise<number> {
  const schema = target.schema ? `${escapeIdentifier(target.schema)}.` : '';
  const columns = target.columns.map(escapeIdentifier).join(', ');
  const statement = `COPY ${schema}${escapeIdentifier(target.table)} (${columns}) FROM STDIN`;
  let count = 0;

  async function* batches(): AsyncGenerator<Buffer> {
    let text = '';
    for await (const row of rows) {
      count++;
      text += `${row.map(encodeValue).join('\t')}\n`;
      if (text.length < BATCH_CHARACTERS) continue;
      yield Buffer.from(text);
      text = '';
    }
    if (text) yield Buffer.from(text);
  }

  return withClient(database, async (client) => {
    await pipeline(batches, client.query(copyFrom(statement)));
    return count;
  });
}
