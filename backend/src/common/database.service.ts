import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Kysely } from 'kysely';
import { DatabaseError, type Pool, type PoolClient } from 'pg';

import { Settings } from '../config/settings';
import { type Database, openDatabase, type Tables } from '../database';

const QUERY_LIMIT_MS = 5_000;
const SILENCE_GRACE_MS = 1_000;
const MAX_WAITING_QUERIES_PER_CONNECTION = 32;

// Connection, login, missing database or schema, replica conflict, resources, shutdown or timeout.
const OUTAGE_STATES = /^(08|28|3D|3F|40|42P01|53|55|57)/;
// pg gives these faults no code.
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying|Client (has encountered|was closed))/;

/** Tells a database that cannot answer just now from a query that is wrong. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DatabaseError) return OUTAGE_STATES.test(error.code ?? '');
  const { code = '', message = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  return /^E(?!RR_)/.test(code) || OUTAGE_MESSAGES.test(message);
}

/** PostgreSQL ends a slow query itself. A connection that stays silent even then is replaced. */
export function openWithTimeLimit(url: string, connections: number, limitMs: number): Database {
  const database = openDatabase(url, {
    min: connections,
    max: connections,
    connectionTimeoutMillis: limitMs,
    statement_timeout: limitMs,
  });
  const timers = new WeakMap<PoolClient, NodeJS.Timeout>();
  database.pool
    .on('acquire', (client) => {
      timers.set(
        client,
        setTimeout(() => void client.end(), limitMs + SILENCE_GRACE_MS),
      );
    })
    .on('release', (_error, client) => clearTimeout(timers.get(client)));
  return database;
}

/** The connections that requests share. It only reads, so it can point at a replica. */
@Injectable()
export class DatabaseService implements Database, OnApplicationShutdown {
  readonly db: Kysely<Tables>;
  readonly pool: Pool;
  readonly close: () => Promise<void>;

  constructor({ DATABASE_URL, DATABASE_POOL_SIZE }: Settings) {
    const database = openWithTimeLimit(DATABASE_URL, DATABASE_POOL_SIZE, QUERY_LIMIT_MS);
    this.db = database.db;
    this.pool = database.pool;
    this.close = database.close;
  }

  get isSaturated(): boolean {
    return this.pool.waitingCount >= MAX_WAITING_QUERIES_PER_CONNECTION * this.pool.options.max;
  }

  onApplicationShutdown(): Promise<void> {
    return this.close();
  }
}
