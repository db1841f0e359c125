import { userInfo } from 'node:os';

/** A database on the server in DATABASE_URL, or on the local server as the current user. */
export function localDatabaseUrl(database: string): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432`);
  url.pathname = `/${database}`;
  return url.href;
}
