import { once } from 'node:events';
import { createServer } from 'node:net';

import { LaunchError } from './LaunchError';

/** The port in this setting, once it is known to be free. */
export async function freePort(setting: string, fallback: number): Promise<number> {
  const port = Number(process.env[setting] || fallback);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new LaunchError(`${setting} must be a port number from 1 to 65535.`);
  }
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch(() => {
    throw new LaunchError(
      `Port ${port} is in use: stop the program that holds it, or run \`${setting}=${port + 1} npm run dev\`.`,
    );
  });
  await once(probe.close(), 'close');
  return port;
}
