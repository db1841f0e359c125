import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { basename, join } from 'node:path';

import express from 'express';

import { BUILT_BACKEND_URL } from './webBuild';

const BUNDLES = '/_expo/static/js/web';

/** Serves the production web build, pointed at this backend. */
export async function hostApp(backendUrl: string) {
  const folder = process.env.WEB_BUILD_DIR!;
  const server = express()
    .get(`${BUNDLES}/:name`, async (request, response) => {
      const bundle = await readFile(join(folder, BUNDLES, basename(request.params.name)), 'utf8');
      response.type('js').send(bundle.replaceAll(BUILT_BACKEND_URL, backendUrl));
    })
    .use(express.static(folder, { dotfiles: 'allow' }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
