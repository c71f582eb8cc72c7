import { SECOND_MS } from '../../durations.js';
import type { UnitSettings } from '../../modules/commands/unitSettings.js';
import type { CommandMessage } from '../../mqtt/protocol.js';
import type { UnitMapping } from '../config.js';
import type { BridgeContext } from '../context.js';
import { findAvailableEntity } from '../homeAssistant/entity.js';
import { createReportFilter } from '../reportFilter.js';
import { createClimate } from './climate.js';
import {
  type CommandExecution,
  createCommandExecution,
  type Outcome,
  type QueuedCommand,
} from './commandExecution.js';

/** How long after its expiry a command that was started can still be acknowledged. */
const LATE_ACK_WINDOW_MS = 60 * SECOND_MS;

export interface MappedUnit extends UnitMapping {
  id: string;
  entity: string;
  /** The entities of all units behind the same controller, this one included. */
  controllerEntityIds: string[];
}

/** Runs one unit's commands in order, and reports its state between them. */
export function createUnitDriver(context: BridgeContext, unit: MappedUnit) {
  const { clock, scheduler, sessions, topics } = context;
  const logger = context.logger.child({ unitId: unit.id });
  const filter = createReportFilter(clock);
  const queue: QueuedCommand[] = [];
  const unsentAcks = new Set<object>();
  let execution: CommandExecution | undefined;
  /** Mirrors what the server holds, as far as this process has told it. */
  let serverSettings: Partial<UnitSettings> = {};

  const getOverdueMs = ({ expiresAt }: CommandMessage) => clock.now() - Date.parse(expiresAt);
  const findEntity = (entityId: string) =>
    findAvailableEntity(sessions.homeAssistant?.entities, entityId);

  function findClimate() {
    const entity = findEntity(unit.entity);
    const temperatureUnit = sessions.homeAssistant?.temperatureUnit;
    return entity && temperatureUnit
      ? createClimate(entity, temperatureUnit, unit.fanModes)
      : undefined;
  }

  function recordSettings(settings: Partial<UnitSettings>): void {
    const definedEntries = Object.entries<unknown>(settings).filter(
      ([, value]) => value !== undefined
    );
    serverSettings = { ...serverSettings, ...Object.fromEntries(definedEntries) };
  }

  async function publishAck(ack: object): Promise<void> {
    unsentAcks.add(ack);
    if (await sessions.hub?.publishJson(topics.getAckTopic(unit.id), ack)) unsentAcks.delete(ack);
  }

  function finishCommand({ commandId, state: target }: CommandMessage, outcome: Outcome): void {
    if (outcome.result === 'ok') recordSettings(target);
    const state = findClimate()?.readSettings(serverSettings);
    recordSettings(state ?? {});
    void publishAck({ commandId, ...outcome, state });
    logger.info({ commandId, ...outcome }, 'command finished');
    // Any acknowledgement marks the controller online, so an offline status has to be repeated.
    filter.reset();
  }

  function startNextCommand(): CommandExecution | undefined {
    for (let command = queue.shift(); command; command = queue.shift()) {
      if (getOverdueMs(command) < 0) {
        const options = { command, entityId: unit.entity, previous: serverSettings };
        return createCommandExecution(context, { ...options, onCallSettled: publishReport });
      }
      logger.warn({ commandId: command.commandId }, 'command expired behind an earlier one');
    }
    return undefined;
  }

  /** One at a time: a slow unit's old state could otherwise confirm the newer command. */
  function runCommands(): void {
    execution ??= startNextCommand();
    while (execution) {
      const { command } = execution;
      const allowedOverdueMs = queue.length > 0 ? 0 : LATE_ACK_WINDOW_MS;
      if (getOverdueMs(command) >= allowedOverdueMs) {
        logger.warn({ commandId: command.commandId }, 'entity did not reach the commanded state');
      } else {
        const outcome = execution.runStep(findClimate());
        if (!outcome) return;
        finishCommand(command, outcome);
      }
      execution = startNextCommand();
    }
  }

  function publishReport(): void {
    runCommands();
    // A state halfway through a command would be logged as a change at the wall remote.
    if (execution && getOverdueMs(execution.command) < 0) return;

    const state = findClimate()?.readSettings(serverSettings);
    if (state) {
      recordSettings(state);
      if (filter.acceptReport(state)) {
        void sessions.hub?.publishJson(topics.getStateTopic(unit.id), state);
      }
    } else if (!unit.controllerEntityIds.some(findEntity)) {
      const status = { status: 'offline' };
      if (filter.acceptReport(status)) {
        void sessions.hub?.publishJson(topics.getStatusTopic(unit.controllerId), status);
      }
    }
  }

  return {
    unit,
    publishReport,

    handleHubConnected(): void {
      filter.reset();
      for (const ack of unsentAcks) void publishAck(ack);
    },

    enqueueCommand(command: CommandMessage): void {
      const pendingCommand = queue.at(-1) ?? execution?.command;
      queue.push({ ...command, inherited: pendingCommand?.state });
      scheduler.runAfter(-getOverdueMs(command), 'end overdue command', publishReport);
      publishReport();
    },
  };
}

export type UnitDriver = ReturnType<typeof createUnitDriver>;
