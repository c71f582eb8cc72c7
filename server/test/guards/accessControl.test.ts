import { describe, expect, it } from 'vitest';

import { createOffice } from '../support/factories.js';
import { OPERATIONS, startGuardedOffice } from './openApiOperations.js';

// Each list names the exceptions, so a new operation is expected to be the most guarded kind.
const PUBLIC_IDS = ['requestCode', 'verifyCode', 'getHealth'];
const OCCUPANT_IDS = [
  'signOut',
  'getMe',
  'updateMe',
  'listSpaces',
  'getSpace',
  'listReadings',
  'listDevices',
  'listPresets',
  'getAutoModeStatus',
  'sendFeedback',
  'listFeedback',
  'getFeedback',
  'getAttachment',
  'markFeedbackRead',
  'listMessages',
  'sendMessage',
];
const IDS_WITHOUT_RECORD_ID = [
  'signOut',
  'getMe',
  'updateMe',
  'listSpaces',
  'listDevices',
  'listPresets',
  'listFeedback',
  'getNextScheduledAction',
];

const excludeOperations = (...idLists) =>
  OPERATIONS.filter(({ operationId }) => !idLists.flat().includes(operationId));

describe('every operation in openapi.json', () => {
  it.each(excludeOperations(PUBLIC_IDS))(
    "$operationId serves the site's manager",
    async operation => {
      const { callOperation, managerClient } = await startGuardedOffice();
      expect((await callOperation(managerClient, operation)).status).toBeLessThan(300);
    }
  );

  it.each(excludeOperations(PUBLIC_IDS))(
    '$operationId answers 401 without a token',
    async operation => {
      const { callOperation, server } = await startGuardedOffice();
      expect((await callOperation(server.createClient(), operation)).status).toBe(401);
    }
  );

  it.each(excludeOperations(PUBLIC_IDS, OCCUPANT_IDS))(
    '$operationId answers 403 to an occupant',
    async operation => {
      const { callOperation, occupantClient } = await startGuardedOffice();
      expect((await callOperation(occupantClient, operation)).body.code).toBe('forbidden');
    }
  );

  it.each(excludeOperations(PUBLIC_IDS, IDS_WITHOUT_RECORD_ID))(
    "$operationId answers 404 to another site's id",
    async operation => {
      const { callOperation, server } = await startGuardedOffice();
      const otherManagerClient = server.createClient(createOffice(server).manager);
      expect((await callOperation(otherManagerClient, operation)).body.code).toBe('not_found');
    }
  );

  it.each(OPERATIONS.filter(({ operationId }) => IDS_WITHOUT_RECORD_ID.includes(operationId)))(
    '$operationId returns nothing of another site',
    async operation => {
      const { callOperation, server, site, space } = await startGuardedOffice();
      const response = await callOperation(
        server.createClient(createOffice(server).manager),
        operation
      );
      expect(response.text).not.toMatch(new RegExp(`${site.id}|${space.id}`));
    }
  );
});
