import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import tls from 'node:tls';

import type { Config } from './config.js';
import { MINUTE_MS, SECOND_MS } from './durations.js';

/** How long requests in progress may take after a shutdown begins. */
const SHUTDOWN_GRACE_MS = 5 * SECOND_MS;
/** A reconnecting phone opens several connections; past the backlog, the kernel drops them. */
const LISTEN_BACKLOG = 4096;

function readPemFile(variableName: string, filePath: string): Buffer {
  try {
    return readFileSync(filePath);
  } catch (error) {
    throw new Error(`${variableName}: ${(error as Error).message}`, { cause: error });
  }
}

function readCredentials({ certFile, keyFile }: NonNullable<Config['tls']>) {
  return {
    cert: readPemFile('TLS_CERT_FILE', certFile),
    key: readPemFile('TLS_KEY_FILE', keyFile),
  };
}

export function createHttpListener(
  config: Config,
  handleRequest: http.RequestListener
): http.Server {
  return config.tls
    ? https.createServer(readCredentials(config.tls), handleRequest)
    : http.createServer(handleRequest);
}

export function createMqttListener(
  config: Config,
  handleConnection: (socket: net.Socket) => void
): net.Server {
  // TCP keep-alive ends the dead connection of a hub that turned MQTT's own keep-alive off.
  const options = { noDelay: true, keepAlive: true, keepAliveInitialDelay: MINUTE_MS };
  return config.tls
    ? tls.createServer({ ...options, ...readCredentials(config.tls) }, handleConnection)
    : net.createServer(options, handleConnection);
}

/** Returns the bound port, which differs from `port` when that is 0, and a function to close. */
export async function startListener(server: net.Server, port: number, host: string) {
  const sockets = new Set<net.Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, host, LISTEN_BACKLOG), 'listening');

  return {
    port: (server.address() as net.AddressInfo).port,
    async close(): Promise<void> {
      const timer = setTimeout(
        () => sockets.forEach(socket => socket.destroy()),
        SHUTDOWN_GRACE_MS
      );
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
