import type { ListQuery } from '../../db/paging.js';
import type { DeviceRow } from '../../db/schema/devices.js';
import { createHubTopics } from '../../mqtt/protocol.js';
import type { ConsoleServices } from '../createConsoleServices.js';

export interface TopicGroup {
  /** The unit that the topics belong to; absent for the device's own topics. */
  unitName?: string;
  topics: string[];
}

/** Collects what an installer needs: topics, last messages and rejections. */
export function describeHub(services: ConsoleServices, hub: DeviceRow, query: ListQuery) {
  const { hubRegistry, deviceRegistry, hubDiagnostics } = services;
  const topics = createHubTopics(hub.id);
  const hubUnits = hubRegistry.listHubUnits(hub.id);

  function listTopicGroups({ id, kind }: DeviceRow): TopicGroup[] {
    const statusTopic = topics.getStatusTopic(id);
    if (kind === 'hub') return [{ topics: [topics.weather, statusTopic] }];
    if (kind === 'sensor') return [{ topics: [topics.getReadingsTopic(id), statusTopic] }];

    const unitGroups = hubUnits
      .filter(unit => unit.controllerId === id)
      .map(unit => ({
        unitName: unit.name,
        topics: [
          topics.getStateTopic(unit.id),
          topics.getCommandTopic(unit.id),
          topics.getAckTopic(unit.id),
        ],
      }));
    return [{ topics: [statusTopic] }, ...unitGroups];
  }

  const describeTraffic = (device: DeviceRow) => ({
    topicGroups: listTopicGroups(device),
    lastMessage: hubDiagnostics.findLastMessage(device.id),
  });

  const page = deviceRegistry.listHubDevices(hub.id, query);
  return {
    hub,
    ...describeTraffic(hub),
    devicePage: {
      ...page,
      rows: page.rows.map(row => ({ ...row, ...describeTraffic(row.device) })),
    },
    rejections: hubDiagnostics.listRejections(hub.id),
  };
}

export type HubDescription = ReturnType<typeof describeHub>;
