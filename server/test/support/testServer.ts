import { pino } from 'pino';
import request from 'supertest';
import { onTestFinished } from 'vitest';

import { parseConfig } from '../../src/config.js';
import { createServer } from '../../src/createServer.js';
import { createFakeClock } from './fakeClock.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

export const REQUIRED_VARIABLES = {
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'mildair@example.com',
};

/**
 * Starts the real server on free loopback ports with an empty database, a fake clock and a
 * recording mailer. `variables` extends the environment; the rest replaces adapters.
 */
export async function startTestServer({ variables = {}, ...adapterOverrides } = {}) {
  const sentMail = [];
  const logLines = [];
  const config = parseConfig({
    ...REQUIRED_VARIABLES,
    PORT: '0',
    MQTT_PORT: '0',
    DATA_DIR: variables.DATA_DIR ?? createTemporaryDirectory(),
    ...variables,
  });
  const adapters = {
    config,
    clock: createFakeClock(),
    logger: pino({}, { write: line => logLines.push(line) }),
    mailer: {
      sendMail: async mail => sentMail.push(mail),
      verifyConnection: async () => undefined,
    },
    ...adapterOverrides,
  };

  let stopListening;
  const server = {
    config,
    clock: adapters.clock,
    sentMail,
    logLines,

    /** Starts on the same ports and data as before. */
    async start() {
      const { context, services, start } = await createServer(adapters);
      const { port, mqttPort, metricsPort, stop } = await start();
      Object.assign(config, { port, mqttPort, metricsPort });
      Object.assign(server, {
        context,
        services,
        db: context.db,
        url: `http://127.0.0.1:${port}`,
        mqttUrl: `mqtt://127.0.0.1:${mqttPort}`,
      });
      stopListening = stop;
    },
    async stop() {
      await stopListening?.();
      stopListening = undefined;
    },
    async restart() {
      await server.stop();
      await server.start();
    },

    /** Returns a supertest agent that sends `user`'s bearer token, or none. */
    createClient(user) {
      const agent = request.agent(server.url);
      return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
    },
  };

  await server.start();
  onTestFinished(() => server.stop());
  return server;
}
