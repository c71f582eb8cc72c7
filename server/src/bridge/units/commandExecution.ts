import type { UnitSettings } from '../../modules/commands/unitSettings.js';
import type { CommandMessage } from '../../mqtt/protocol.js';
import type { BridgeContext } from '../context.js';
import type { ServiceError } from '../homeAssistant/session.js';
import type { Climate } from './climate.js';
import {
  type ClimateService,
  planCommand,
  type PlanInput,
  REJECTION_CODES,
  type ServiceCall,
} from './commandPlan.js';

export type Outcome = { result: 'ok' } | { result: 'rejected'; errorCode: string };

const UNIT_UNAVAILABLE = 'unit_unavailable';

export type QueuedCommand = CommandMessage & Pick<PlanInput, 'inherited'>;

interface ExecutionOptions {
  command: QueuedCommand;
  entityId: string;
  previous: Partial<UnitSettings>;
  onCallSettled: () => void;
}

/** Calls each service that one command needs at most once, one after the other. */
export function createCommandExecution(
  { clock, logger, sessions }: BridgeContext,
  { command, entityId, previous, onCallSettled }: ExecutionOptions
) {
  const { commandId, state: target, inherited } = command;
  const calledServices = new Set<ClimateService>();
  let isModeChange: boolean | undefined;
  let isCalling = false;
  let callErrorCode: string | undefined;

  async function callService({ service, data }: ServiceCall): Promise<void> {
    calledServices.add(service);
    isCalling = true;
    try {
      await sessions.homeAssistant?.callClimateService(service, entityId, data);
    } catch (error) {
      const { code, message } = error as ServiceError;
      logger.warn({ commandId, entityId, service, cause: message }, 'service call failed');
      const isRefused = code === 'service_validation_error';
      callErrorCode = isRefused ? REJECTION_CODES[service] : UNIT_UNAVAILABLE;
    }
    isCalling = false;
    onCallSettled();
  }

  return {
    command,

    /** Makes the next call, if one is due. Returns undefined while the outcome is still open. */
    runStep(climate: Climate | undefined): Outcome | undefined {
      if (!climate) return { result: 'rejected', errorCode: UNIT_UNAVAILABLE };
      if (callErrorCode) return { result: 'rejected', errorCode: callErrorCode };
      if (isCalling) return undefined;

      isModeChange ??= climate.readSettings(target).mode !== target.mode;
      // Planned anew from each state, because a mode change can alter the other settings.
      const plan = planCommand(climate, {
        target,
        previous,
        inherited,
        isModeChange,
        calledServices,
      });
      if ('errorCode' in plan) return { result: 'rejected', errorCode: plan.errorCode };
      if (plan.calls.length === 0) return { result: 'ok' };

      const nextCall = plan.calls.find(({ service }) => !calledServices.has(service));
      // After expiry the app shows a failure, and a call could undo a change at the wall remote.
      if (nextCall && clock.now() < Date.parse(command.expiresAt)) void callService(nextCall);
      return undefined;
    },
  };
}

export type CommandExecution = ReturnType<typeof createCommandExecution>;
