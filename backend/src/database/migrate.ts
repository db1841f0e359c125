import { Migrator } from 'kysely';

import type { Database } from './connection';
import { MIGRATIONS } from './migrations';

export async function migrate({ db }: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
