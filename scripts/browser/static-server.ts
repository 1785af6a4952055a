import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves `directory` on a free loopback port until the process exits. Resolves to the base URL. */
export async function serveDirectory(directory: string): Promise<string> {
  const server = createServer(sirv(directory, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  server.unref();
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
