import type { Socket } from 'socket.io';

/** Above the events that one hub with 10,000 units causes when it connects. */
export const MAX_BACKLOG_PACKET_COUNT = 25_000;

/** Closes a connection whose client stopped reading; Engine.IO would queue without limit. */
export function limitBacklog(connection: Socket['conn']): void {
  let backlogCount = 0;
  connection.on('flush', () => {
    backlogCount = 0;
  });
  connection.on('packetCreate', () => {
    if (++backlogCount === MAX_BACKLOG_PACKET_COUNT) connection.close(true);
  });
}
