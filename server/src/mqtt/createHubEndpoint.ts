import type { Socket } from 'node:net';
import { promisify } from 'node:util';

import { Aedes, type AedesOptions, type AuthenticateError, type Client } from 'aedes';

import type { Context } from '../context.js';
import type { CoreServices } from '../createCoreServices.js';
import { SECOND_MS } from '../durations.js';
import type { Events } from '../events.js';
import { generateId } from '../secrets.js';
import { formatTimestamp } from '../validation.js';
import { createCommitQueue } from './commitQueue.js';
import { createHubConnections, getHubId } from './hubConnections.js';
import { createMessageHandler } from './messageHandler.js';
import { createPacketSizeGuard } from './packetSizeGuard.js';
import { type CommandMessage, createHubTopics, MAX_PACKET_BYTES } from './protocol.js';

const MAX_CONNECTIONS_PER_HUB = 32;
const CONNACK_CODES = { identifierRejected: 2, serverUnavailable: 3, badCredentials: 4 };

function createConnectError(returnCode: number, message: string): AuthenticateError {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-enum-assignment -- aedes declares the enum but has no runtime export of it
  return Object.assign(new Error(message), { returnCode });
}

/** The MQTT 3.1.1 endpoint. The caller owns the TCP or TLS listener. */
export function createHubEndpoint(context: Context, services: CoreServices) {
  const { events, logger } = context;
  const connections = createHubConnections(context, services.devices);
  const queue = createCommitQueue(context, createMessageHandler(context, services));

  function findConnectError(client: Client, hubId: string, secret: string) {
    if (!services.devices.verifyHubSecret(hubId, secret)) {
      return createConnectError(CONNACK_CODES.badCredentials, 'unknown hub id or wrong secret');
    }
    // Otherwise one hub could disconnect another by taking over its client id.
    if (getHubId(client) !== hubId) {
      return createConnectError(
        CONNACK_CODES.identifierRejected,
        'client id must start with the hub id'
      );
    }
    if (connections.listClients(hubId).length >= MAX_CONNECTIONS_PER_HUB) {
      return createConnectError(
        CONNACK_CODES.serverUnavailable,
        'too many connections for this hub'
      );
    }
    return null;
  }

  const authenticate: AedesOptions['authenticate'] = (client, username = '', password, done) => {
    let connectError: AuthenticateError | null;
    try {
      connectError = findConnectError(client, username, password?.toString() ?? '');
    } catch (error) {
      // aedes does not catch it, so a failed database read would end the process.
      logger.error({ err: error }, 'hub authentication failed');
      connectError = createConnectError(CONNACK_CODES.serverUnavailable, 'database unavailable');
    }
    done(connectError, connectError === null);
  };

  // aedes sends PUBACK right after this hook, so the commit has to happen inside it.
  const authorizePublish: AedesOptions['authorizePublish'] = (client, packet, done) => {
    const hubId = client && getHubId(client);
    if (hubId === null || !packet.topic.startsWith(createHubTopics(hubId).prefix)) {
      done(new Error("topic is outside the hub's prefix"));
      return;
    }
    packet.retain = false;
    const { topic, payload } = packet;
    queue.enqueueMessage(
      { hubId, topic, payload: Buffer.isBuffer(payload) ? payload : Buffer.from(payload) },
      done
    );
  };

  const broker = new Aedes({
    // With a limit, one hub that stops reading would hold the slots that all hubs share.
    concurrency: 0,
    connectTimeout: 10 * SECOND_MS,
    drainTimeout: 10 * SECOND_MS,
    maxSubscriptions: 10_000,
    // A QoS 2 packet stays in memory until the hub releases it; the default admits 250 MB of them.
    maxInflightInbound: 20,
    preConnect(_client, packet, done) {
      // A persistent session would deliver a command to a hub long after it was skipped or failed.
      packet.clean = true;
      packet.clientId ||= `${packet.username ?? ''}:${generateId()}`;
      done(null, true);
    },
    authenticate,
    authorizePublish,
    authorizeSubscribe(client, subscription, done) {
      const isOwnTopic = subscription.topic.startsWith(createHubTopics(getHubId(client)).prefix);
      done(null, isOwnTopic ? subscription : null);
    },
    // Only the server's commands are delivered; what a hub publishes has a `clientId`.
    authorizeForward: (_client, packet) =>
      'clientId' in packet && packet.clientId ? null : packet,
  });

  function publishCommand({
    hubId,
    unitId,
    commandId,
    expiresAt,
    state,
  }: Events['commandIssued']): void {
    const message: CommandMessage = { commandId, expiresAt: formatTimestamp(expiresAt), state };
    const topic = createHubTopics(hubId).getCommandTopic(unitId);
    broker.publish(
      {
        cmd: 'publish',
        topic,
        payload: JSON.stringify(message),
        qos: 1,
        retain: false,
        dup: false,
      },
      error => {
        if (error) logger.error({ err: error, commandId }, 'command was not published');
      }
    );
  }

  return {
    async start(): Promise<void> {
      await broker.listen();
      broker.on('client', connections.addClient);
      broker.on('clientDisconnect', connections.removeClient);
      broker.on('clientError', (client, { message }) => {
        logger.warn({ clientId: client.id.slice(0, 100), cause: message }, 'hub connection closed');
      });
      events.subscribe('commandIssued', publishCommand);
      events.subscribe('hubAccessRevoked', ({ hubId }) => {
        connections.listClients(hubId).forEach(client => client.close());
      });
    },

    handleConnection: (socket: Socket): void => {
      broker.handle(socket);
      const isWithinLimit = createPacketSizeGuard(MAX_PACKET_BYTES);
      // aedes reads through 'readable', so this listener observes chunks without consuming them.
      socket.on('data', (chunk: Buffer) => {
        if (!isWithinLimit(chunk))
          socket.destroy(new Error(`packet exceeds ${MAX_PACKET_BYTES} bytes`));
      });
    },

    async stop(): Promise<void> {
      await promisify(broker.close.bind(broker))();
      queue.commitEntries();
    },
  };
}
