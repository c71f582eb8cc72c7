import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatTimestamp } from '../../src/validation.js';
import { START_TIME } from '../support/fakeClock.js';
import { createUser } from '../support/factories.js';
import { COOLING } from '../support/liveOffice.js';
import { connectSocket } from '../support/socketClient.js';
import { OPERATIONS, startGuardedOffice } from './openApiOperations.js';

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '__proto__', '%', '\0', '1e999', '-1')
);
const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  anyText,
  fc.constantFrom(1e308, -0, 2 ** 53, { toString: 1 })
);

/** Mostly `valid` with one field replaced, which gets further into the server than pure noise. */
function mutateValue(valid) {
  if (typeof valid !== 'object' || valid === null) return anyValue;
  const withOneMutation = fc
    .constantFrom(...Object.keys(valid))
    .chain(key =>
      mutateValue(valid[key]).map(value => Object.assign(structuredClone(valid), { [key]: value }))
    );
  return fc.oneof({ weight: 5, arbitrary: withOneMutation }, { weight: 1, arbitrary: anyValue });
}

/** Each call gets a new manager, so that rate limits do not hide the handler. */
async function assertNoServerError(operation, createOverrides) {
  const office = await startGuardedOffice();
  const overrides = createOverrides(office.createValidRequest(operation));
  const property = fc.asyncProperty(overrides, async override => {
    const client = office.createColleagueClient({ role: 'manager' });
    expect((await office.callOperation(client, operation, override)).status).toBeLessThan(500);
  });
  await fc.assert(property, { numRuns: 60 });
}

describe('generated input causes no server error', () => {
  it.each(OPERATIONS.filter(({ hasBody }) => hasBody))('in the body of $operationId', operation =>
    assertNoServerError(operation, ({ body }) => fc.record({ body: mutateValue(body) }))
  );

  it.each(OPERATIONS.filter(({ queryNames }) => queryNames.length > 0))(
    'in the query of $operationId',
    operation =>
      assertNoServerError(operation, () =>
        fc.record({ query: fc.dictionary(fc.constantFrom(...operation.queryNames), anyText) })
      )
  );

  it.each(OPERATIONS.filter(({ path }) => path.includes('{id}')))(
    'in the path of $operationId',
    operation =>
      assertNoServerError(operation, () =>
        fc.record({
          url: fc
            .oneof(anyText.map(encodeURIComponent), fc.constant('%E0%A4'))
            .map(id => operation.path.replace('{id}', id)),
        })
      )
  );

  it('in a multipart body', async () => {
    const { managerClient } = await startGuardedOffice();
    const parts = fc.array(
      fc.oneof(
        anyText,
        fc.constantFrom(
          '--b',
          '--b--',
          '',
          'Content-Disposition: form-data; name="attachment"; filename="a"',
          'Content-Disposition: form-data; name="kind[a]"'
        )
      )
    );
    const property = fc.asyncProperty(parts, async lines => {
      const response = await managerClient
        .post('/feedback')
        .type('multipart/form-data; boundary=b')
        .send(['--b', ...lines].join('\r\n'));
      expect(response.status).toBeLessThan(500);
    });
    await fc.assert(property);
  });

  it('in feedback:send', async () => {
    const { server, site, space } = await startGuardedOffice();
    const { socket } = await connectSocket(server, createUser(server, site));
    const property = fc.asyncProperty(
      mutateValue({ spaceId: space.id, kind: 'hot', comment: 'Warm' }),
      async draft => {
        socket.emit('feedback:send', draft, draft);
        expect(
          (await socket.emitWithAck('feedback:send', draft)).problem?.status ?? 200
        ).toBeLessThan(500);
      }
    );
    await fc.assert(property);
  });

  it('on any MQTT topic', async () => {
    const { server, hubClient, sensor, unit, sendCommand } = await startGuardedOffice();
    const { topics } = hubClient;
    const { commandId } = await sendCommand({ action: 'power', power: false });
    const validMessages = [
      [
        topics.getReadingsTopic(sensor.id),
        { readings: [{ at: formatTimestamp(START_TIME), tempC: 24, co2Ppm: 800 }] },
      ],
      [topics.getStatusTopic(sensor.id), { status: 'fault', faultCode: 'E5' }],
      [topics.getStateTopic(unit.id), COOLING],
      [
        topics.getAckTopic(unit.id),
        { commandId, result: 'rejected', state: COOLING, errorCode: 'busy' },
      ],
      [topics.weather, { tempC: 30, humidityPct: 60, condition: 'sunny' }],
    ];
    const messages = fc.oneof(
      ...validMessages.map(([topic, body]) => fc.tuple(fc.constant(topic), mutateValue(body))),
      fc.tuple(
        fc.stringMatching(/^[\w/]{0,30}$/).map(suffix => topics.prefix + suffix),
        anyValue
      )
    );
    await fc.assert(
      fc.asyncProperty(
        messages,
        async ([topic, body]) => void (await hubClient.publishJson(topic, body))
      ),
      { numRuns: 600 }
    );
    expect(server.logLines.filter(line => JSON.parse(line).level >= 50)).toEqual([]);
  });
});
