import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { type DefaultEventsMap, Server as SocketServer } from 'socket.io';

import type { Endpoint, ResponseBody } from '~common/api/endpoints';
import type { ClientToServerEvents, ServerEvent } from '~common/api/socketClient';
import type { FeedbackDraft, Problem } from '~common/api/types';
import type { SiteSnapshot } from '~features/Site/siteRecords';

import { createSnapshot } from './factories';

const REFUSAL_STATUSES = { unauthorized: 401, account_unavailable: 403, forbidden: 403 };

export interface StubSwitches {
  /** Delays each HTTP response. Its body is from before the delay, as on a slow network. */
  delayMs: number;
  /** Refuses every HTTP request and socket handshake with this problem code. */
  refusal: keyof typeof REFUSAL_STATUSES | null;
}

function createProblem(code: Problem['code'], status: number): Problem {
  return { code, status, title: code, detail: `The stub server answered ${code}` };
}

function getResponseBodies(snapshot: SiteSnapshot): { [E in Endpoint]?: ResponseBody<E> } {
  return {
    'GET /health': { status: 'ok' },
    'GET /me': snapshot.me,
    'GET /spaces': snapshot.spaces,
    'GET /devices': snapshot.devices,
    'GET /presets': snapshot.presets,
    'GET /feedback': {
      items: [],
      nextCursor: null,
      openCount: 0,
      oldestOpenAt: null,
      unreadCount: 0,
    },
  };
}

/** Serves one site over HTTP and Socket.IO on loopback, for tests of the app's failure handling. */
export function createStubServer(snapshot: SiteSnapshot = createSnapshot()) {
  const switches: StubSwitches = { delayMs: 0, refusal: null };
  const requests: { endpoint: string; authorization: string | undefined }[] = [];
  const receivedDrafts: FeedbackDraft[] = [];
  let sockets: SocketServer<ClientToServerEvents, DefaultEventsMap> | null = null;
  let port = 0;

  const getRefusal = () =>
    switches.refusal && createProblem(switches.refusal, REFUSAL_STATUSES[switches.refusal]);

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const endpoint = `${request.method} ${request.url}`;
    requests.push({ endpoint, authorization: request.headers.authorization });
    const body = getResponseBodies(snapshot)[endpoint.split('?')[0] as Endpoint];
    const problem = getRefusal() ?? (body ? null : createProblem('not_found', 404));
    const json = JSON.stringify(problem ?? body);
    await delay(switches.delayMs, undefined, { ref: false });
    response.writeHead(problem?.status ?? 200, { 'Content-Type': 'application/json' }).end(json);
  }

  return {
    snapshot,
    switches,
    requests,
    receivedDrafts,

    /** Returns the URL. After `stop`, listens on the same port again. */
    async start() {
      const httpServer = createServer(handleRequest);
      sockets = new SocketServer(httpServer);
      sockets.use((_socket, next) => {
        const problem = getRefusal();
        next(problem ? Object.assign(new Error(problem.code), { data: problem }) : undefined);
      });
      sockets.on('connection', socket => {
        socket.on('feedback:send', (draft, acknowledge) => {
          receivedDrafts.push(draft);
          acknowledge({ problem: createProblem('not_found', 404) });
        });
      });
      await once(httpServer.listen(port, '127.0.0.1'), 'listening');
      port = (httpServer.address() as AddressInfo).port;
      return `http://127.0.0.1:${port}`;
    },

    async stop() {
      const closure = sockets?.close();
      (sockets?.httpServer as Server | undefined)?.closeAllConnections();
      sockets = null;
      await closure;
    },

    /** Sends the events to every connected app, in order. */
    emitEvents(script: ServerEvent[]) {
      script.forEach(({ type, payload }) => sockets?.emit(type, payload));
    },

    /** Ends every socket, as the server does when an account changes. */
    disconnectSockets: () => sockets?.disconnectSockets(),
  };
}
