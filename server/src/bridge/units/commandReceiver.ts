import { type CommandMessage, commandMessageSchema } from '../../mqtt/protocol.js';
import { formatTimestamp, parseInput } from '../../validation.js';
import type { BridgeContext } from '../context.js';
import type { UnitDriver } from './unitDriver.js';

/** Returns a function that passes each valid, new and unexpired command to its unit's driver. */
export function createCommandReceiver({ clock, logger }: BridgeContext, drivers: UnitDriver[]) {
  const driversByUnitId = new Map(drivers.map(driver => [driver.unit.id, driver]));
  const expiryByCommandId = new Map<string, number>();

  function parseCommand(payload: Buffer): CommandMessage | undefined {
    try {
      return parseInput(commandMessageSchema, JSON.parse(payload.toString()));
    } catch (error) {
      logger.warn({ cause: (error as Error).message }, 'malformed command dropped');
      return undefined;
    }
  }

  return (unitId: string, payload: Buffer): void => {
    const driver = driversByUnitId.get(unitId);
    // An unmapped unit may be served by another connection of the same hub.
    const command = driver && parseCommand(payload);
    if (!command || expiryByCommandId.has(command.commandId)) return;

    const { commandId, expiresAt } = command;
    const now = clock.now();
    if (Date.parse(expiresAt) <= now) {
      logger.warn(
        { unitId, commandId, expiresAt, now: formatTimestamp(now) },
        "expired command dropped; check this computer's clock"
      );
      return;
    }

    for (const [id, expiry] of expiryByCommandId) if (expiry <= now) expiryByCommandId.delete(id);
    expiryByCommandId.set(commandId, Date.parse(expiresAt));
    driver.enqueueCommand(command);
  };
}
