import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

/** Serves a single-page build on a free loopback port. */
export async function serveBuild(folder: string) {
  if (!existsSync(path.join(folder, 'index.html'))) {
    throw new Error(`There is no web build in ${folder}. Run "npm run build:web" first.`);
  }
  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
