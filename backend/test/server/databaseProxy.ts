import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { Client } from 'pg';

/** A loopback relay to PostgreSQL, so that a test can cut its own connections and no others. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;

  const relay = createServer((client) => {
    if (isCut) return void client.destroy();
    const server = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const [from, to] of [
      [client, server],
      [server, client],
    ]) {
      sockets.add(from);
      from
        .on('error', () => to.destroy())
        .on('close', () => sockets.delete(from))
        .pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${login}@127.0.0.1:${(relay.address() as AddressInfo).port}/${database}`,
    cut() {
      isCut = true;
      sockets.forEach((socket) => socket.destroy());
    },
    /** The open connections stay open and carry nothing, as when a server's address moves. */
    silence: () => sockets.forEach((socket) => socket.unpipe().unref()),
    restore: () => void (isCut = false),
  };
}
