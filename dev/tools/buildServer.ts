import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves the output of `npm run build:dev` on a free loopback port until the process exits. */
export async function startBuildServer(): Promise<{ baseURL: string }> {
  const server = createServer(sirv('dev/dist', { etag: true }));
  server.listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { baseURL: `http://127.0.0.1:${port}` };
}
