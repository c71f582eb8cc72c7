import mqtt from 'mqtt';
import { onTestFinished, vi } from 'vitest';

import { createHubTopics, parseHubTopic } from '../../src/mqtt/protocol.js';
import { generateId } from '../../src/secrets.js';

export const WAIT_OPTIONS = { timeout: 15_000, interval: 5 };

/** Connects a real MQTT client as `hub`. Each publish resolves at its PUBACK, after the commit. */
export async function connectHub(server, hub, options = {}) {
  const client = await mqtt.connectAsync(server.mqttUrl, {
    username: hub.id,
    password: hub.secret,
    clientId: `${hub.id}:${generateId()}`,
    reconnectPeriod: 0,
    ...options,
  });
  client.stream.setNoDelay(true);
  onTestFinished(() => client.end(true));

  const topics = createHubTopics(hub.id);
  const commands = [];
  client.on('message', (topic, payload) => {
    commands.push({ unitId: parseHubTopic(topic).id, ...JSON.parse(payload.toString()) });
  });
  await client.subscribeAsync(topics.getCommandTopic('+'), { qos: 1 });

  const publishJson = (topic, body) => client.publishAsync(topic, JSON.stringify(body), { qos: 1 });

  return {
    client,
    topics,
    /** Every command received so far, with its `unitId`. */
    commands,
    publishJson,
    publishReadings: (sensor, ...readings) =>
      publishJson(topics.getReadingsTopic(sensor.id), { readings }),
    publishStatus: (deviceId, status, faultCode) =>
      publishJson(topics.getStatusTopic(deviceId), { status, faultCode }),
    publishState: (unit, state) => publishJson(topics.getStateTopic(unit.id), state),
    publishWeather: weather => publishJson(topics.weather, weather),
    publishAck: ({ unitId, commandId }, ack = {}) =>
      publishJson(topics.getAckTopic(unitId), { commandId, result: 'ok', ...ack }),
    waitForCommand: (index = 0) => vi.waitUntil(() => commands[index], WAIT_OPTIONS),

    /** Resolves once the server counts the hub as offline. */
    async disconnect() {
      await client.endAsync();
      await vi.waitUntil(
        () => !server.services.devices.findHubDevice(hub.id, hub.id).isOnline,
        WAIT_OPTIONS
      );
    },
  };
}
