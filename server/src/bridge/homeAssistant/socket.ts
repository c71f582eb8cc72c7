import {
  createLongLivedTokenAuth,
  type HaWebSocket,
  MSG_TYPE_AUTH_INVALID,
  MSG_TYPE_AUTH_OK,
  MSG_TYPE_AUTH_REQUIRED,
} from 'home-assistant-js-websocket';
import { WebSocket } from 'ws';

import { SECOND_MS } from '../../durations.js';
import type { BridgeConfig } from '../config.js';
import { CONNECT_TIMEOUT_MS, CredentialError } from '../connectionLoop.js';

export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

interface AuthMessage {
  type?: string;
  ha_version?: string;
  message?: string;
}

/** Without it, a host that loses power leaves the socket open, and old values would be resent. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

function parseAuthMessage(data: Buffer): AuthMessage {
  try {
    return { ...(JSON.parse(data.toString()) as AuthMessage) };
  } catch {
    return {};
  }
}

/**
 * The client's `createSocket` option. Its built-in one needs a global WebSocket, takes no private
 * certificate authority and hides why a connection failed.
 */
export function openAuthenticatedSocket({ url, token, ca }: BridgeConfig['homeAssistant']) {
  const { wsUrl } = createLongLivedTokenAuth(new URL(url).href, token);
  const socket = new WebSocket(wsUrl, { ca });

  return new Promise<HaWebSocket>((resolve, reject) => {
    const timer = setTimeout(
      () => failHandshake(new Error(`no response within ${CONNECT_TIMEOUT_MS} ms`)),
      CONNECT_TIMEOUT_MS
    );

    function failHandshake(error: Error): void {
      clearTimeout(timer);
      socket.terminate();
      reject(error);
    }

    function handleAuthMessage(data: Buffer): void {
      const { type, ha_version: haVersion, message = '' } = parseAuthMessage(data);
      if (type === MSG_TYPE_AUTH_REQUIRED) {
        socket.send(JSON.stringify({ type: 'auth', access_token: token }));
      } else if (type === MSG_TYPE_AUTH_OK) {
        clearTimeout(timer);
        socket.off('message', handleAuthMessage);
        startHeartbeat(socket);
        resolve(Object.assign(socket, { haVersion }) as unknown as HaWebSocket);
      } else if (type === MSG_TYPE_AUTH_INVALID) {
        failHandshake(
          new CredentialError(`Home Assistant rejected HOME_ASSISTANT_TOKEN: ${message}`)
        );
      } else {
        failHandshake(new Error(`${wsUrl} is not Home Assistant's WebSocket API`));
      }
    }

    socket.on('message', handleAuthMessage);
    socket.on('error', failHandshake);
    socket.on('close', () => failHandshake(new Error('connection closed during authentication')));
  });
}
