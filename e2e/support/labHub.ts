import { connectAsync } from 'mqtt';

import { LAB_HUB } from '../../server/dev/logins';
import { test as baseTest } from './fixtures';

interface LabHub {
  /** Publishes under the hub's topic prefix, and resolves when the server has committed it. */
  publish(topic: string, payload: object): Promise<unknown>;
}

/** Adds an MQTT client that acts as the hub of the lab site, which has three spaces. */
export const test = baseTest.extend<{ labHub: LabHub }>({
  async labHub({ server }, use) {
    const { id, secret } = LAB_HUB;
    const client = await connectAsync(server.mqttUrl, {
      clientId: id,
      username: id,
      password: secret,
    });
    await use({
      publish: (topic, payload) =>
        client.publishAsync(`hubs/${id}/${topic}`, JSON.stringify(payload), { qos: 1 }),
    });
    await client.endAsync();
  },
});
