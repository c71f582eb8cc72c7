import type { Context } from '../context.js';
import type { CoreServices } from '../createCoreServices.js';
import { ProblemError, requireRecord } from '../problem.js';
import { parseInput } from '../validation.js';
import {
  ackMessageSchema,
  parseHubTopic,
  readingsMessageSchema,
  stateMessageSchema,
  statusMessageSchema,
  weatherMessageSchema,
} from './protocol.js';

export interface HubMessage {
  hubId: string;
  topic: string;
  payload: Buffer;
}

function parseJson(payload: Buffer): unknown {
  try {
    return JSON.parse(payload.toString());
  } catch (error) {
    throw new ProblemError('invalid_request', `payload is not JSON: ${(error as Error).message}`);
  }
}

/** Returns a function that applies one message. It throws only when the database does. */
export function createMessageHandler({ clock }: Context, services: CoreServices) {
  const { devices, hubDiagnostics, ingestion, sites, units, unitReports } = services;

  function routeMessage({ hubId, topic, payload }: HubMessage): void {
    const { route, id } = parseHubTopic(topic);
    const body = parseJson(payload);

    const resolveDevice = (deviceId: string) => {
      const device = requireRecord(devices.findHubDevice(hubId, deviceId), 'device', deviceId);
      hubDiagnostics.recordMessage(deviceId, topic, payload);
      return device;
    };
    const resolveUnit = () => {
      const record = units.getHubUnitRecord(hubId, id);
      devices.recordActivity(resolveDevice(record.unit.controllerId), clock.now());
      return record;
    };

    switch (route) {
      case 'sensors/+/readings': {
        const { readings } = parseInput(readingsMessageSchema, body);
        const device = resolveDevice(id);
        const sensor = requireRecord(device.kind === 'sensor' ? device : undefined, 'sensor', id);
        const warnings = ingestion.ingestReadings(sensor, readings);
        if (warnings.length > 0)
          hubDiagnostics.recordRejection(hubId, topic, payload, warnings.join('; '));
        break;
      }
      case 'devices/+/status': {
        const { status, faultCode } = parseInput(statusMessageSchema, body);
        devices.recordStatus(resolveDevice(id), status, faultCode ?? null);
        break;
      }
      case 'units/+/state': {
        const report = parseInput(stateMessageSchema, body);
        unitReports.recordState(resolveUnit(), report);
        break;
      }
      case 'units/+/ack': {
        const ack = parseInput(ackMessageSchema, body);
        unitReports.recordAck(resolveUnit(), ack);
        break;
      }
      case 'weather':
        sites.recordWeather(resolveDevice(hubId).siteId, parseInput(weatherMessageSchema, body));
        break;
      default:
        throw new ProblemError('not_found', 'topic is not one that a hub publishes to');
    }
  }

  return (message: HubMessage): void => {
    try {
      routeMessage(message);
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      hubDiagnostics.recordRejection(message.hubId, message.topic, message.payload, error.message);
    }
  };
}
