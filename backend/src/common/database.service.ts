import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Kysely } from 'kysely';
import { DatabaseError, type Pool } from 'pg';

import { Settings } from '../config/settings';
import { type Database, openDatabase, type Tables } from '../database';

const STATEMENT_TIMEOUT_MS = 5_000;
const SILENT_SERVER_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1_000;
const MAX_WAITING_QUERIES = 256;

// Connection, login, missing database or schema, replica conflict, resources, shutdown or timeout.
const OUTAGE_STATES = /^(08|28|3D|3F|40|42P01|53|55|57)/;
// pg gives these faults no code.
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout|Client has encountered)/;

/** Tells a database that cannot answer just now from a query that is wrong. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DatabaseError) return OUTAGE_STATES.test(error.code ?? '');
  const { code = '', message = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  return /^E(?!RR_)/.test(code) || OUTAGE_MESSAGES.test(message);
}

/** The connections that requests share. It only reads, so it can point at a replica. */
@Injectable()
export class DatabaseService implements Database, OnApplicationShutdown {
  readonly db: Kysely<Tables>;
  readonly pool: Pool;
  readonly close: () => Promise<void>;

  constructor(settings: Settings) {
    const database = openDatabase(settings.DATABASE_URL, {
      max: settings.DATABASE_POOL_SIZE,
      min: settings.DATABASE_POOL_SIZE,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: SILENT_SERVER_TIMEOUT_MS,
    });
    this.db = database.db;
    this.pool = database.pool;
    this.close = database.close;
  }

  get isSaturated(): boolean {
    return this.pool.waitingCount >= MAX_WAITING_QUERIES;
  }

  onApplicationShutdown(): Promise<void> {
    return this.close();
  }
}
