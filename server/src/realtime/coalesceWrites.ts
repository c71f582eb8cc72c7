import type { Socket } from 'socket.io';

/**
 * Sends the packets that Engine.IO flushes together in one system call. Without this, a bulk
 * command costs one write per unit and phone.
 */
export function coalesceWrites(connection: Socket['conn']): void {
  const tcpSocket = connection.request.socket;
  connection.on('flush', () => tcpSocket.cork());
  connection.on('drain', () => tcpSocket.uncork());
}
