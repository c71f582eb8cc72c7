import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveStatic from 'serve-static';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dev/dist');

/** Serves the dev entry's web export. */
export async function startAppHost() {
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} does not exist; run "npm run export:dev" first`);
  }
  const serveFile = serveStatic(EXPORT_DIRECTORY);
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end())
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
