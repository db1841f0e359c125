import { randomBytes } from 'node:crypto';

import { localDatabaseUrl } from '@wide-berth/dev/support/localDatabase';
import { Client } from 'pg';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

async function administer(...statements: string[]): Promise<void> {
  const client = new Client(localDatabaseUrl('postgres'));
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
    url: localDatabaseUrl(name),
    // WITH (FORCE) fails for an ordinary role whenever autovacuum is connected.
    drop: () =>
      administer(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = '${name}' AND usename = current_user`,
        `DROP DATABASE IF EXISTS ${name}`,
      ),
  };
}
