import type { Server } from 'socket.io';

import type { EventBus } from '../eventBus.js';
import { getManagerRoom, getSessionRoom, getSiteRoom, getUserRoom } from './rooms.js';
import type { ClientEvents, ServerEvents } from './schemas.js';

/** Sends each bus event to the sockets that may see it. */
export function forwardEvents(events: EventBus, io: Server<ClientEvents, ServerEvents>): void {
  events.subscribe('latestReadingChanged', ({ siteId, reading }) => {
    io.to(getSiteRoom(siteId)).emit('reading', reading);
  });
  events.subscribe('deviceChanged', ({ device }) => {
    io.to(getSiteRoom(device.siteId)).emit('device', device);
  });
  events.subscribe('unitChanged', ({ siteId, unit }) => {
    io.to(getSiteRoom(siteId)).emit('unit', unit);
  });
  events.subscribe('siteChanged', ({ siteId, affectsManagersOnly }) => {
    const room = affectsManagersOnly ? getManagerRoom(siteId) : getSiteRoom(siteId);
    io.to(room).emit('site', { siteId });
  });
  events.subscribe('feedbackChanged', ({ userId, feedback }) => {
    io.to(getUserRoom(userId)).emit('feedback', feedback);
  });
  events.subscribe('messageCreated', ({ userId, message }) => {
    io.to(getUserRoom(userId)).emit('message', message);
  });
  events.subscribe('notificationCreated', ({ userId, notification }) => {
    io.to(getUserRoom(userId)).emit('notification', notification);
  });

  // Rooms are assigned at the handshake, so a changed account has to repeat it.
  events.subscribe('accountChanged', ({ userId }) => {
    io.in(getUserRoom(userId)).disconnectSockets(true);
  });
  events.subscribe('sessionRevoked', ({ tokenHash }) => {
    io.in(getSessionRoom(tokenHash)).disconnectSockets(true);
  });
}
