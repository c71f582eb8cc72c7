import type { Client } from 'aedes';

import type { Context } from '../context.js';
import type { DeviceService } from '../modules/devices/deviceService.js';

/** A client id is the hub id with an optional `:suffix`. */
export function getHubId(client: Client): string {
  return client.id.replace(/:.*/s, '');
}

/** Tracks each hub's open connections; a hub is online while it has any. */
export function createHubConnections({ scheduler }: Context, devices: DeviceService) {
  const clientsByHubId = new Map<string, Set<Client>>();

  function storeConnectivity(hubId: string, isConnected: boolean): void {
    scheduler.runNow('store hub connectivity', () => devices.setHubConnected(hubId, isConnected));
  }

  return {
    listClients: (hubId: string): Client[] => [...(clientsByHubId.get(hubId) ?? [])],

    addClient: (client: Client): void => {
      const hubId = getHubId(client);
      const clients = clientsByHubId.get(hubId) ?? new Set();
      clientsByHubId.set(hubId, clients.add(client));
      if (clients.size === 1) storeConnectivity(hubId, true);
    },

    removeClient: (client: Client): void => {
      const hubId = getHubId(client);
      const clients = clientsByHubId.get(hubId);
      if (clients?.delete(client) && clients.size === 0) storeConnectivity(hubId, false);
    },
  };
}
