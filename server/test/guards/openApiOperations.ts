import { readFileSync } from 'node:fs';

import { createPreset } from '../support/factories.js';
import { startFeedbackOffice } from '../support/feedbackOffice.js';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    path,
    method,
    operationId: operation.operationId,
    hasBody: 'requestBody' in operation,
    queryNames: (operation.parameters ?? [])
      .filter(parameter => parameter.in === 'query')
      .map(({ name }) => name),
  }))
);

/** Starts an office with one record of each kind, and builds a valid request to any operation. */
export async function startGuardedOffice() {
  const office = await startFeedbackOffice();
  const { server, site, space, unit, occupant } = office;
  const preset = createPreset(server, site);
  await office
    .sendCommand({ action: 'preset', presetId: preset.id })
    .then(office.hubClient.publishAck);
  const thread = await office.fetchThread(
    (await office.uploadAttachment(Buffer.from('notes'), 'notes.txt')).body.id
  );

  const idsByCollection = {
    spaces: space.id,
    feedback: thread.id,
    suggestions: thread.suggestion.id,
  };
  const bodiesByOperationId = {
    requestCode: { email: occupant.email },
    verifyCode: { email: occupant.email, code: '000000' },
    updateMe: {
      locale: 'en',
      pushToken: 'token',
      pushPlatform: 'ios',
      notificationToggles: { hub: false },
    },
    sendCommands: { unitIds: [unit.id], action: 'set', setpointC: 23, mode: 'cool', fan: 'low' },
    sendFeedback: { spaceId: space.id, kind: 'cold', comment: 'Chilly' },
    sendMessage: { body: 'On my way' },
    setAutoMode: { enabled: false },
  };

  function createValidRequest({ path, operationId, hasBody, queryNames }) {
    const id = idsByCollection[path.split('/')[1]];
    const body = bodiesByOperationId[operationId];
    if ((path.includes('{') && !id) || (hasBody && !body)) {
      throw new Error(`add a sample id or body for operation ${operationId} to startGuardedOffice`);
    }
    return {
      url: path.replace('{id}', id),
      body,
      query: queryNames.includes('unitId') ? { unitId: unit.id } : {},
    };
  }

  return {
    ...office,
    createValidRequest,
    callOperation(client, operation, overrides = {}) {
      const { url, body, query } = { ...createValidRequest(operation), ...overrides };
      return client[operation.method](url).query(query).type('json').send(JSON.stringify(body));
    },
  };
}
