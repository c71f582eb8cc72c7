import type { RequestHandler } from 'express';

import { type Adapters, createContext } from './context.js';
import { createApp } from './createApp.js';
import { createServices, startServices } from './createServices.js';
import { prepareDatabase } from './db/prepareDatabase.js';
import { createHttpListener, createMqttListener, startListener } from './listeners.js';
import { createMetrics } from './metrics.js';
import { createHubEndpoint } from './mqtt/createHubEndpoint.js';
import { createRealtimeServer } from './realtime/createRealtimeServer.js';

interface ServerOptions extends Adapters {
  /** Runs before every HTTP route and Socket.IO request. */
  middleware?: RequestHandler[];
}

/** The composition root. It opens and migrates the database; nothing listens until `start`. */
export async function createServer({ middleware = [], ...adapters }: ServerOptions) {
  const { config } = adapters;
  const context = createContext(adapters, await prepareDatabase(config.dataDirectory));
  const services = createServices(context);
  const realtime = createRealtimeServer(context, services);
  const hubEndpoint = createHubEndpoint(context, services);
  const metrics = createMetrics(context, realtime.countSockets);
  const app = createApp(context, services, [metrics.measureRequest, ...middleware]);
  const httpServer = createHttpListener(config, app);
  const mqttServer = createMqttListener(config, hubEndpoint.handleConnection);

  async function startServer() {
    realtime.start(httpServer, middleware);
    await hubEndpoint.start();
    // Binding first keeps a second instance, started by mistake, from touching the first one's state.
    const httpListener = await startListener(httpServer, config.port, config.host);
    const mqttListener = await startListener(mqttServer, config.mqttPort, config.mqttHost);
    const metricsListener = await metrics.start();
    startServices(services);

    async function stopServer(): Promise<void> {
      context.scheduler.stop();
      const listenersClosed = Promise.all([
        httpListener.close(),
        mqttListener.close(),
        metricsListener?.close(),
      ]);
      realtime.stop();
      await hubEndpoint.stop();
      await listenersClosed;
      context.db.$client.close();
    }
    return {
      port: httpListener.port,
      mqttPort: mqttListener.port,
      metricsPort: metricsListener?.port,
      stop: stopServer,
    };
  }

  return { context, services, start: startServer };
}
