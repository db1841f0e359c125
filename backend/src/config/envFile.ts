import { existsSync } from 'node:fs';
import { join } from 'node:path';

const ENV_FILE = join(__dirname, '../../.env');

/** Adds backend/.env to the environment. Variables that are already set win. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
}
