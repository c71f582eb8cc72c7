import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { SECOND_MS } from '../../src/durations.js';
import { pickSettings } from '../../src/modules/commands/unitSettings.js';
import { createMessageHandler } from '../../src/mqtt/messageHandler.js';
import { createHubTopics } from '../../src/mqtt/protocol.js';
import { unitSettings } from '../support/arbitraries.js';
import { createOffice } from '../support/factories.js';
import { COOLING } from '../support/liveOffice.js';
import { startTestServer } from '../support/testServer.js';

const createStep = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const steps = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: createStep('command', { settings: unitSettings }) },
    {
      weight: 4,
      arbitrary: createStep('ack', { index: fc.nat(3), result: fc.constantFrom('ok', 'rejected') }),
    },
    { weight: 2, arbitrary: createStep('report', { settings: unitSettings }) },
    { weight: 3, arbitrary: createStep('wait', { seconds: fc.nat(20) }) },
    { weight: 1, arbitrary: createStep('restart') }
  ),
  { maxLength: 25, size: 'max' }
);

/** Runs the steps on a new office, and calls `onStep` with the unit and what the hub has claimed. */
async function runSteps(server, stepList, onStep = () => undefined) {
  const { site, hub, unit } = createOffice(server);
  const topics = createHubTopics(hub.id);
  const readUnit = () => server.services.units.listSiteUnits(site.id)[0];
  const sentCommands = [];
  const hubClaims = [COOLING];

  const publishJson = (topic, body) =>
    createMessageHandler(
      server.context,
      server.services
    )({ hubId: hub.id, topic, payload: Buffer.from(JSON.stringify(body)) });
  const handlers = {
    command(step) {
      server.services.devices.setHubConnected(hub.id, true);
      const request = { unitIds: [unit.id], action: 'set', ...step.settings };
      const [{ commandId }] = server.services.commands.sendCommands(site.id, request, {
        source: 'user',
      });
      sentCommands.unshift({ commandId, state: step.settings });
    },
    ack({ index, result }) {
      const command = sentCommands[index];
      if (!command) return;
      if (result === 'ok') hubClaims.push(command.state);
      publishJson(topics.getAckTopic(unit.id), { commandId: command.commandId, result });
    },
    report(step) {
      hubClaims.push(step.settings);
      publishJson(topics.getStateTopic(unit.id), step.settings);
    },
    wait: ({ seconds }) => server.clock.advanceBy(seconds * SECOND_MS),
    restart: () => server.restart(),
  };

  handlers.report({ settings: COOLING });
  for (const step of stepList) {
    await handlers[step.type](step);
    onStep(readUnit(), hubClaims);
  }
  return readUnit;
}

describe('any interleaving of commands, acknowledgements, timeouts, reports and restarts', () => {
  it('leaves no unit pending', async () => {
    const server = await startTestServer();
    const property = fc.asyncProperty(steps, async stepList => {
      const readUnit = await runSteps(server, stepList);
      server.clock.advanceBy(20 * SECOND_MS);
      expect(readUnit()).toMatchObject({
        state: expect.not.stringMatching('pending'),
        targetState: null,
      });
    });
    await fc.assert(property, { numRuns: 40 });
  });

  it('shows only values that the hub reported or acknowledged', async () => {
    const server = await startTestServer();
    const property = fc.asyncProperty(steps, async stepList => {
      await runSteps(server, stepList, (unit, hubClaims) => {
        expect(hubClaims).toContainEqual(pickSettings(unit));
      });
    });
    await fc.assert(property, { numRuns: 40 });
  });
});
