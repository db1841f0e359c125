import { type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import { ApiError, malformed } from '../common/errors';

// Longer than the 60 s for which load balancers commonly keep an idle connection.
const KEEP_ALIVE_MS = 65_000;
const SLOW_REQUEST_MS = 15_000;
const MAX_CONNECTIONS = 10_000;
const DRAIN_LIMIT_MS = 20_000;
const IDLE_SWEEP_MS = 50;

/** Node refuses these before Express sees them, and would send no body. */
function answerUnreadableRequest(fault: NodeJS.ErrnoException, socket: Duplex): void {
  const { statusCode, code, message } =
    fault.code === 'ERR_HTTP_REQUEST_TIMEOUT'
      ? new ApiError(408, 'too_slow', 'The request took too long to arrive.')
      : malformed('The request is not valid HTTP, or its URL and headers are over 16 kB.');
  const body = JSON.stringify({ statusCode, code, message });
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}

export function limitConnections(server: Server): void {
  server.on('clientError', answerUnreadableRequest);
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
