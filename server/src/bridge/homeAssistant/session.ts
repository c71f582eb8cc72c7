import {
  callService,
  createConnection,
  getEntityStatesStore,
  subscribeConfig,
} from 'home-assistant-js-websocket';

import type { BridgeConfig } from '../config.js';
import type { Session } from '../connectionLoop.js';
import type { Entities } from './entity.js';
import { openAuthenticatedSocket } from './socket.js';

export interface Instance {
  entities: Entities;
  /** The unit of every climate entity's temperatures: °C or °F. */
  temperatureUnit: string;
}

/** The `error` of a failed command. */
export interface ServiceError {
  code?: string;
  message?: string;
}

export interface HomeAssistantSession extends Session, Instance {
  version: string;
  /** Rejects with a ServiceError. */
  callClimateService(service: string, entityId: string, data: object): Promise<unknown>;
}

/** Resolves once the configuration and every entity's state have arrived. */
export async function openHomeAssistantSession(
  config: BridgeConfig['homeAssistant'],
  onEntityChanged: (entityId: string) => void
): Promise<HomeAssistantSession> {
  const connection = await createConnection({
    createSocket: () => openAuthenticatedSocket(config),
  });
  const store = getEntityStatesStore(connection);
  let resolveClosed: () => void;

  const session: HomeAssistantSession = {
    version: connection.haVersion,
    entities: store.states,
    temperatureUnit: '',
    closed: new Promise(resolve => (resolveClosed = resolve)),
    close() {
      connection.close();
      resolveClosed();
    },
    callClimateService: (service, entityId, data) =>
      callService(connection, 'climate', service, data, { entity_id: entityId }),
  };
  // Closing stops the client's own reconnection, which would keep the old states meanwhile.
  connection.addEventListener('disconnected', () => session.close());

  await new Promise<void>((resolve, reject) => {
    const resolveIfLoaded = () => {
      if (store.ready && session.temperatureUnit) resolve();
    };
    subscribeConfig(connection, ({ unit_system }) => {
      session.temperatureUnit = unit_system.temperature;
      resolveIfLoaded();
    });
    store.subscribe((_states, { changed }) => {
      resolveIfLoaded();
      for (const entityId of changed.keys()) onEntityChanged(entityId);
    });
    void session.closed.then(() =>
      reject(new Error('connection closed before the states arrived'))
    );
  });
  return session;
}
