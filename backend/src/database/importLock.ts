import type { Database } from './connection';

/** Any number would do: advisory locks belong to one database. */
const IMPORT_LOCK = 0x57494445;

export interface ImportLock {
  /** Throws if the connection that holds the lock has been lost. */
  confirm(): Promise<void>;
  release(): Promise<void>;
}

/** Null while another import holds it. The server frees it when its holder dies. */
export async function takeImportLock({ pool }: Database): Promise<ImportLock | null> {
  const client = await pool.connect();
  const release = async (): Promise<void> => {
    await client.query('SELECT pg_advisory_unlock_all()').catch(() => undefined);
    client.release(true);
  };
  let held = false;
  try {
    const { rows } = await client.query('SELECT pg_try_advisory_lock($1) AS held', [IMPORT_LOCK]);
    held = rows[0].held;
  } finally {
    if (!held) await release();
  }
  return held ? { confirm: async () => void (await client.query('SELECT')), release } : null;
}
