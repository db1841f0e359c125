import { test as base, expect } from '@playwright/test';
import type { RunningServer, ServerOptions } from '@wide-berth/backend';

import { App } from './App';
import { hostApp } from './appHost';
import { importedDatabase, startBackend } from './backend';
import { Signal } from './Signal';

/** Chromium's own remarks on failed requests and software WebGL. The app cannot silence them. */
const BROWSER_NOISE = /Failed to load resource|GL Driver Message/;

interface TestFixtures {
  backendOptions: Partial<ServerOptions>;
  /** This test's own backend, with the default rate limits. */
  backend: RunningServer;
  signal: Signal;
  app: App;
}

interface WorkerFixtures {
  /** A real extract's name, such as `rutland-2022`. Null is the sample district. */
  extract: string | null;
  databaseUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  extract: [null, { option: true, scope: 'worker' }],
  backendOptions: [{}, { option: true }],

  databaseUrl: [
    async ({ extract }, provide) => {
      const database = await importedDatabase(extract);
      await provide(database.url);
      await database.drop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  async backend({ databaseUrl, backendOptions }, provide) {
    const { url, close } = await startBackend(databaseUrl, backendOptions);
    let closed: Promise<void> | undefined;
    const backend = { url, close: () => (closed ??= close()) };
    await provide(backend);
    await backend.close();
  },

  async signal({ backend }, provide) {
    const signal = await Signal.to(backend.url);
    await provide(signal);
    signal.close();
  },

  // Every test also proves that the console stays clean and that nothing leaves for another host.
  async app({ page, signal }, provide) {
    const host = await hostApp(signal.url);
    const ownOrigins = [host.url, signal.url];
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const loud = message.type() === 'error' || message.type() === 'warning';
      if (loud && !BROWSER_NOISE.test(message.text())) complaints.push(message.text());
    });
    page.context().on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol.startsWith('http') && !ownOrigins.includes(origin))
        complaints.push(`Requested ${origin}`);
    });
    await provide(new App(page, host.url));
    const beforeClosing = [...complaints];
    host.close();
    expect(beforeClosing).toEqual([]);
  },
});

export { expect };
