import type { Server as HttpServer } from 'node:http';

import type { RequestHandler } from 'express';
import { Server, type Socket } from 'socket.io';

import type { Context } from '../context.js';
import type { Services } from '../createServices.js';
import { toProblem } from '../http/problemResponse.js';
import type { Session } from '../modules/auth/sessionService.js';
import { feedbackDraftSchema, type FeedbackSendResult } from '../modules/feedback/schemas.js';
import { parseInput } from '../validation.js';
import { coalesceWrites } from './coalesceWrites.js';
import { forwardEvents } from './forwardEvents.js';
import { limitBacklog } from './limitBacklog.js';
import { getManagerRoom, getSessionRoom, getSiteRoom, getUserRoom } from './rooms.js';
import type { ClientEvents, ServerEvents } from './schemas.js';

const MAX_INCOMING_BYTES = 16 * 1024;

type ClientSocket = Socket<ClientEvents, ServerEvents>;

export function createRealtimeServer(context: Context, services: Services) {
  const io = new Server<ClientEvents, ServerEvents>({
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_BYTES,
  });

  const authenticateSocket = (socket: ClientSocket): Session =>
    services.sessions.authenticateToken(socket.handshake.auth.token);

  async function sendFeedback(socket: ClientSocket, draft: unknown): Promise<FeedbackSendResult> {
    try {
      const { user } = authenticateSocket(socket);
      return {
        feedback: await services.feedback.sendFeedback(
          user,
          parseInput(feedbackDraftSchema, draft)
        ),
      };
    } catch (error) {
      return { problem: toProblem(error, context.logger) };
    }
  }

  function registerSocket(socket: ClientSocket, { user, tokenHash }: Session): void {
    const userRoom = getUserRoom(user.id);
    void socket.join([getSiteRoom(user.siteId), userRoom, getSessionRoom(tokenHash)]);
    if (user.role === 'manager') void socket.join(getManagerRoom(user.siteId));

    socket.on('feedback:send', (draft, acknowledge) => {
      if (typeof acknowledge === 'function') void sendFeedback(socket, draft).then(acknowledge);
    });

    services.notifications.setUserConnected(user.id, true);
    socket.on('disconnect', () => {
      services.notifications.setUserConnected(user.id, io.sockets.adapter.rooms.has(userRoom));
    });
  }

  return {
    start(httpServer: HttpServer, middleware: RequestHandler[]): void {
      io.attach(httpServer);
      middleware.forEach(handler => io.engine.use(handler));
      io.engine.on('connection', limitBacklog);
      io.engine.on('connection', coalesceWrites);

      const sessionBySocket = new WeakMap<ClientSocket, Session>();
      io.use((socket, next) => {
        try {
          sessionBySocket.set(socket, authenticateSocket(socket));
        } catch (error) {
          const problem = toProblem(error, context.logger);
          next(Object.assign(new Error(problem.code), { data: problem }));
          return;
        }
        next();
      });
      io.on('connection', socket => {
        const session = sessionBySocket.get(socket);
        if (session) registerSocket(socket, session);
      });
      forwardEvents(context.events, io);
    },

    countSockets: (): number => io.sockets.sockets.size,

    /** Closes the transports without a disconnect packet, so that clients reconnect by themselves. */
    stop(): void {
      io.engine.close();
    },
  };
}
