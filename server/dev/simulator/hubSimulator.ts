import { setTimeout as delay } from 'node:timers/promises';

import mqtt, { type MqttClient } from 'mqtt';

import { SECOND_MS } from '../../src/durations.js';
import { mergeSettings, type UnitSettings } from '../../src/modules/commands/unitSettings.js';
import { commandMessageSchema, createHubTopics, parseHubTopic } from '../../src/mqtt/protocol.js';
import { DEMO_HUB } from '../logins.js';
import type { SimulatedOffice } from './simulatedOffice.js';

/** Each tick advances the rooms by one minute, so a change shows its effect six times sooner. */
const TICK_INTERVAL_MS = 10 * SECOND_MS;
/** Long enough for the pending state to be seen. */
const ACK_DELAY_MS = 900;

/** The demo site's hub: an ordinary MQTT client in front of the simulated office. */
export function createHubSimulator(mqttUrl: string, office: SimulatedOffice) {
  const topics = createHubTopics(DEMO_HUB.id);
  const switches = { isWithholdingAcks: false, isFrozen: false };
  let client: MqttClient | undefined;
  let tickTimer: NodeJS.Timeout | undefined;

  async function publishJson(topic: string, body: object): Promise<void> {
    if (client?.connected) await client.publishAsync(topic, JSON.stringify(body), { qos: 1 });
  }

  async function publishSnapshot(): Promise<void> {
    const now = Date.now();
    const weather = {
      tempC: Number(office.getOutdoorTempC(now).toFixed(1)),
      humidityPct: 64,
      condition: 'sunny',
    };
    await Promise.all([
      publishJson(topics.weather, weather),
      ...office
        .listReachableUnits()
        .map(([unitId, state]) => publishJson(topics.getStateTopic(unitId), state)),
      ...office
        .readSensors(now)
        .map(({ sensorId, reading }) =>
          publishJson(topics.getReadingsTopic(sensorId), { readings: [reading] })
        ),
    ]);
  }

  function publishStatus(deviceId: string): Promise<void> {
    const faultCode = office.faultCodes.get(deviceId);
    return publishJson(topics.getStatusTopic(deviceId), {
      status: faultCode ? 'fault' : 'online',
      faultCode,
    });
  }

  async function executeCommand(topic: string, payload: Buffer): Promise<void> {
    const { commandId, expiresAt, state } = commandMessageSchema.parse(
      JSON.parse(payload.toString())
    );
    if (switches.isWithholdingAcks || Date.parse(expiresAt) < Date.now()) return;

    await delay(ACK_DELAY_MS);
    const { id: unitId } = parseHubTopic(topic);
    office.unitSettings.set(unitId, state);
    await publishJson(topics.getAckTopic(unitId), { commandId, result: 'ok', state });
  }

  function runTick(): void {
    if (switches.isFrozen) return;
    office.advanceRooms(Date.now());
    publishSnapshot().catch(console.error);
  }

  return {
    switches,
    isConnected: () => client !== undefined,

    async connect(): Promise<void> {
      if (client) return;
      client = await mqtt.connectAsync(mqttUrl, {
        clientId: `${DEMO_HUB.id}:simulator`,
        username: DEMO_HUB.id,
        password: DEMO_HUB.secret,
      });
      client.on('error', console.error);
      client.on(
        'message',
        (topic, payload) => void executeCommand(topic, payload).catch(console.error)
      );
      await client.subscribeAsync(topics.getCommandTopic('+'), { qos: 1 });
      await Promise.all([publishSnapshot(), ...[...office.faultCodes.keys()].map(publishStatus)]);
      tickTimer = setInterval(runTick, TICK_INTERVAL_MS);
    },

    async disconnect(): Promise<void> {
      clearInterval(tickTimer);
      await client?.endAsync();
      client = undefined;
    },

    /** Undefined returns the space to its daily cycle. */
    async setCo2(spaceId: string, co2Ppm: number | undefined): Promise<void> {
      if (co2Ppm === undefined) office.co2Overrides.delete(spaceId);
      else office.co2Overrides.set(spaceId, co2Ppm);
      await publishSnapshot();
    },

    /** Undefined clears the fault. */
    async setFault(deviceId: string, faultCode: string | undefined): Promise<void> {
      if (faultCode === undefined) office.faultCodes.delete(deviceId);
      else office.faultCodes.set(deviceId, faultCode);
      await publishStatus(deviceId);
    },

    async useWallRemote(unitId: string, change: Partial<UnitSettings>): Promise<void> {
      const settings = office.unitSettings.get(unitId);
      if (settings) office.unitSettings.set(unitId, mergeSettings(settings, change));
      await publishSnapshot();
    },
  };
}

export type HubSimulator = ReturnType<typeof createHubSimulator>;
