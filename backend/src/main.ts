import { loadEnvFile } from './config/envFile';
import { SettingsError } from './config/settings';
import { startServer } from './server';

async function main(): Promise<void> {
  loadEnvFile();
  const server = await startServer({ settings: process.env });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.close());
}

main().catch((error: unknown) => {
  console.error('Wide Berth cannot start.');
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
