import express, { type Express } from 'express';
import type { Logger } from 'pino';
import { render } from 'preact-render-to-string';
import { z } from 'zod';

import { createProblemHandler } from '../../src/http/problemResponse.js';
import type { Mail } from '../../src/modules/auth/mailer.js';
import { parseInput } from '../../src/validation.js';
import type { HubSimulator } from '../simulator/hubSimulator.js';
import { PanelPage } from './PanelPage.js';

// Each action takes a form from the page, or the same fields as JSON from a test.
const booleanSchema = z.union([z.boolean(), z.stringbool()]);
const switchSchema = z.object({ enabled: booleanSchema });
const allowEmpty = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(value => (value === '' || value === null ? undefined : value), schema.optional())
    .optional();

export function createPanelApp(
  simulator: HubSimulator,
  receivedMail: Mail[],
  logger: Logger
): Express {
  const app = express();
  app.use(express.json(), express.urlencoded());

  function addAction<Schema extends z.ZodType>(
    name: string,
    schema: Schema,
    action: (input: z.output<Schema>) => unknown
  ) {
    app.post(`/simulator/${name}`, async (request, response) => {
      await action(parseInput(schema, request.body));
      if (request.is('json')) response.sendStatus(204);
      else response.redirect(303, '/');
    });
  }

  app.get('/', (_request, response) => {
    response.send(
      `<!doctype html>${render(<PanelPage simulator={simulator} mail={receivedMail} />)}`
    );
  });
  app.get('/mail', ({ query }, response) => {
    response.json(receivedMail.filter(mail => query.to === undefined || mail.to === query.to));
  });

  addAction(
    'withhold-acks',
    switchSchema,
    ({ enabled }) => (simulator.switches.isWithholdingAcks = enabled)
  );
  addAction('freeze', switchSchema, ({ enabled }) => (simulator.switches.isFrozen = enabled));
  addAction('disconnect', switchSchema, ({ enabled }) =>
    enabled ? simulator.disconnect() : simulator.connect()
  );
  addAction(
    'co2',
    z.object({ spaceId: z.string(), co2Ppm: allowEmpty(z.coerce.number()) }),
    ({ spaceId, co2Ppm }) => simulator.setCo2(spaceId, co2Ppm)
  );
  addAction(
    'fault',
    z.object({ deviceId: z.string(), faultCode: allowEmpty(z.string()) }),
    ({ deviceId, faultCode }) => simulator.setFault(deviceId, faultCode)
  );
  addAction(
    'wall-remote',
    z.object({
      unitId: z.string(),
      power: booleanSchema.optional(),
      setpointC: allowEmpty(z.coerce.number()),
    }),
    ({ unitId, ...change }) => simulator.useWallRemote(unitId, change)
  );

  app.use(createProblemHandler(logger));
  return app;
}
