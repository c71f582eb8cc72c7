import mqtt, { ErrorWithReasonCode, type MqttClient } from 'mqtt';

import { createHubTopics, parseHubTopic } from '../mqtt/protocol.js';
import { generateId } from '../secrets.js';
import type { BridgeConfig } from './config.js';
import { CONNECT_TIMEOUT_MS, CredentialError, type Session } from './connectionLoop.js';

const KEEPALIVE_SECONDS = 30;
const BAD_CREDENTIALS_CODE = 4;

export interface HubSession extends Session {
  /** Resolves with true once the server has stored the message, or false if the session ends. */
  publishJson(topic: string, body: object): Promise<boolean>;
}

async function connectClient({ url, hubId, secret, ca }: BridgeConfig['mildair']) {
  const options = {
    username: hubId,
    password: secret,
    // The suffix lets `check` connect without disconnecting a running bridge.
    clientId: `${hubId}:bridge-${generateId()}`,
    ca,
    keepalive: KEEPALIVE_SECONDS,
    connectTimeout: CONNECT_TIMEOUT_MS,
    // The client's own reconnection has no backoff, and would resend outdated unit states.
    reconnectPeriod: 0,
  };
  try {
    return await mqtt.connectAsync(url, options, false);
  } catch (error) {
    if (error instanceof ErrorWithReasonCode && error.code === BAD_CREDENTIALS_CODE) {
      throw new CredentialError(`Mildair rejected MILDAIR_HUB_SECRET for mildair.hubId ${hubId}`);
    }
    throw error;
  }
}

function waitForClose(client: MqttClient): Promise<void> {
  return new Promise(resolve => {
    client.on('error', () => client.end(true));
    client.once('close', () => {
      // Ending the client fails the publishes that still await a PUBACK.
      client.end(true);
      resolve();
    });
  });
}

/** Connects to Mildair as a hub, and subscribes to the commands of all its units. */
export async function openHubSession(
  config: BridgeConfig['mildair'],
  onCommand: (unitId: string, payload: Buffer) => void
): Promise<HubSession> {
  const client = await connectClient(config);
  const closed = waitForClose(client);
  client.on('message', (topic, payload) => onCommand(parseHubTopic(topic).id, payload));
  await client.subscribeAsync(createHubTopics(config.hubId).getCommandTopic('+'), { qos: 1 });

  return {
    closed,
    close: () => client.end(true),
    publishJson: (topic, body) =>
      client.publishAsync(topic, JSON.stringify(body), { qos: 1 }).then(
        () => true,
        () => false
      ),
  };
}
