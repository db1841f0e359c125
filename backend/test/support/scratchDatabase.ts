import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client } from 'pg';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

function urlOf(database: string): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432`);
  url.pathname = `/${database}`;
  return url.href;
}

async function administer(...statements: string[]): Promise<void> {
  const client = new Client(urlOf('postgres'));
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database on the server in DATABASE_URL, or the local one. The role needs CREATEDB. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `wide_berth_test_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    url: urlOf(name),
    // WITH (FORCE) fails for an ordinary role whenever autovacuum is connected.
    drop: () =>
      administer(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = '${name}' AND usename = current_user`,
        `DROP DATABASE IF EXISTS ${name}`,
      ),
  };
}
