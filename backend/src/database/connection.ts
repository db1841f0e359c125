import { Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolClient, type PoolConfig } from 'pg';

import type { Tables } from './tables';

const CONNECT_TIMEOUT_MS = 5_000;

export interface Database {
  db: Kysely<Tables>;
  pool: Pool;
  close(): Promise<void>;
}

const ignore = (): void => undefined;

/** Connects lazily, and again after a lost connection. */
export function openDatabase(url: string, options: PoolConfig = {}): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // A lost connection fails the queries on it. Unheard, its event would also end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return { db, pool, close: () => pool.end() };
}

/** Lends one connection, which is discarded if the work fails half-way through a COPY. */
export async function withClient<Result>(
  { pool }: Database,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const result = await work(client);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}
