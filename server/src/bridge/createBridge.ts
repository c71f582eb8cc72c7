import type { Logger } from 'pino';

import type { Clock } from '../clock.js';
import { SECOND_MS } from '../durations.js';
import { createHubTopics } from '../mqtt/protocol.js';
import { createScheduler } from '../scheduler.js';
import { listMappingProblems } from './check/mappingProblems.js';
import { type BridgeConfig, isSensorMapped } from './config.js';
import { runConnectionLoop } from './connectionLoop.js';
import type { BridgeContext, Reporter } from './context.js';
import { type HomeAssistantSession, openHomeAssistantSession } from './homeAssistant/session.js';
import { type HubSession, openHubSession } from './hubSession.js';
import { createHubStatusReporter } from './hubStatusReporter.js';
import { createSensorReporter } from './sensors/sensorReporter.js';
import { createWeatherReporter } from './sensors/weatherReporter.js';
import { createCommandReceiver } from './units/commandReceiver.js';
import { createUnitDriver, type MappedUnit } from './units/unitDriver.js';

export const SAMPLE_INTERVAL_MS = 15 * SECOND_MS;

interface BridgeOptions {
  config: BridgeConfig;
  clock: Clock;
  logger: Logger;
}

function listMappedUnits(config: BridgeConfig): MappedUnit[] {
  const units = Object.entries(config.units).flatMap(([id, { entity, ...mapping }]) =>
    entity ? [{ ...mapping, id, entity }] : []
  );
  return units.map(unit => ({
    ...unit,
    controllerEntityIds: units
      .filter(({ controllerId }) => controllerId === unit.controllerId)
      .map(({ entity }) => entity),
  }));
}

/** The bridge's composition root. Nothing connects until `run`. */
export function createBridge({ config, clock, logger }: BridgeOptions) {
  const scheduler = createScheduler(clock, logger);
  const sessions: BridgeContext['sessions'] = {};
  const topics = createHubTopics(config.mildair.hubId);
  const context = { clock, logger, scheduler, sessions, topics };
  const abortController = new AbortController();

  const drivers = listMappedUnits(config).map(unit => createUnitDriver(context, unit));
  const receiveCommand = createCommandReceiver(context, drivers);
  const reporters: Reporter[] = [
    createHubStatusReporter(context, config.mildair.hubId),
    ...drivers,
    ...Object.entries(config.sensors)
      .filter(([, mapping]) => isSensorMapped(mapping))
      .map(([sensorId, mapping]) => createSensorReporter(context, sensorId, mapping)),
    ...(config.weather ? [createWeatherReporter(context, config.weather)] : []),
  ];

  function publishReports(selectedReporters = reporters): void {
    if (abortController.signal.aborted) return;
    for (const reporter of selectedReporters) {
      scheduler.runNow('publish report', () => reporter.publishReport());
    }
  }

  function handleEntityChanged(entityId: string): void {
    if (!sessions.homeAssistant) return;
    publishReports(drivers.filter(({ unit }) => unit.entity === entityId));
  }

  function setHomeAssistantSession(session: HomeAssistantSession | undefined): void {
    sessions.homeAssistant = session;
    for (const problem of session ? listMappingProblems(config, session.entities) : []) {
      logger.warn({ problem }, 'mapping is not usable now');
    }
    publishReports();
  }

  function setHubSession(session: HubSession | undefined): void {
    sessions.hub = session;
    if (!session) return;
    reporters.forEach(reporter => reporter.handleHubConnected());
    // At startup, reporting before Home Assistant has connected would mark every device offline.
    if (sessions.homeAssistant) publishReports();
  }

  function stopBridge(): void {
    abortController.abort();
    scheduler.stop();
  }

  return {
    stop: stopBridge,

    /** Resolves after `stop`. Rejects when either side refuses its credential. */
    async run(): Promise<void> {
      const { signal } = abortController;
      scheduler.runEvery(SAMPLE_INTERVAL_MS, 'publish reports', () => publishReports());
      await Promise.all([
        runConnectionLoop({
          signal,
          logger: logger.child({ peer: 'homeAssistant' }),
          openSession: () => openHomeAssistantSession(config.homeAssistant, handleEntityChanged),
          onSessionChanged: setHomeAssistantSession,
        }),
        runConnectionLoop({
          signal,
          logger: logger.child({ peer: 'mildair' }),
          openSession: () => openHubSession(config.mildair, receiveCommand),
          onSessionChanged: setHubSession,
        }),
      ]).finally(stopBridge);
    },
  };
}
