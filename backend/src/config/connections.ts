import type { Server } from 'node:http';

// Longer than the 60 s for which load balancers commonly keep an idle connection.
const KEEP_ALIVE_MS = 65_000;
const SLOW_REQUEST_MS = 15_000;
const MAX_CONNECTIONS = 10_000;
const DRAIN_LIMIT_MS = 20_000;
const IDLE_SWEEP_MS = 50;

export function limitConnections(server: Server): void {
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  server.headersTimeout = server.requestTimeout = SLOW_REQUEST_MS;
  server.maxConnections = MAX_CONNECTIONS;
}

/** Runs `close`, ending each kept-alive connection after its answer so that closing can finish. */
export async function drain(server: Server, close: () => Promise<void>): Promise<void> {
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT_MS);
  try {
    await close();
  } finally {
    clearInterval(sweep);
    clearTimeout(cutOff);
  }
}
