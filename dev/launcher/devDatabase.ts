import { Client, escapeIdentifier } from 'pg';

import { localDatabaseUrl } from '../support/localDatabase';
import { LaunchError } from './LaunchError';

const INVALID_LOGIN = /^28/;
const NOT_PERMITTED = '42501';
const SET_URL =
  'set DATABASE_URL, as in DATABASE_URL=postgres://user:password@127.0.0.1:5432/postgres';

function advice(
  { code = '', message }: NodeJS.ErrnoException,
  { host, port, user }: Client,
): string {
  if (code === NOT_PERMITTED) {
    return `The PostgreSQL role "${user}" may not create databases: run \`ALTER ROLE "${user}" CREATEDB\` as a superuser.`;
  }
  if (INVALID_LOGIN.test(code) || message.startsWith('SASL')) {
    return `PostgreSQL refused the login as "${user}": ${SET_URL}`;
  }
  return `No PostgreSQL server answered at ${host}:${port} (${code || message}): start one, or ${SET_URL}`;
}

/** Always a database of its own, so that a real map in DATABASE_URL is never replaced. */
export async function prepareDevDatabase(): Promise<string> {
  if (process.env.DATABASE_URL && !URL.canParse(process.env.DATABASE_URL)) {
    throw new LaunchError(`That is not a PostgreSQL address: ${SET_URL}`);
  }
  const name = process.env.DEV_DATABASE || 'wide_berth_dev';
  const client = new Client({
    connectionString: localDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
    return localDatabaseUrl(name);
  } catch (error) {
    throw new LaunchError(advice(error as Error, client));
  } finally {
    await client.end();
  }
}
