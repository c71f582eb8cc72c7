import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';

import { listenOnFreePort } from './listenOnFreePort';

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
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
