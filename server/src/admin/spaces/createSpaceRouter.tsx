import type { Router } from 'express';

import { listAutomationDependents } from '../automation/listAutomationDependents.js';
import type { ConsoleServices } from '../createConsoleServices.js';
import { requireSite } from '../http/pageState.js';
import { createListHandler } from '../records/createListHandler.js';
import { createRecordRouter } from '../records/createRecordRouter.js';
import { translateLabels } from '../records/recordEditor.js';
import { SpaceFields, SpaceListPage } from './SpacePages.js';
import { translateSpaces } from './translations.js';

export function createSpaceRouter(services: ConsoleServices): Router {
  const { spaces, spaceRegistry } = services;

  const router = createRecordRouter(page => {
    const siteId = requireSite(page).id;
    return {
      labels: translateLabels(translateSpaces, page.locale),
      renderFields: () => <SpaceFields />,
      getRecord: id => spaces.getSpaceWithSensor(siteId, id).space,
      createRecord: values => spaceRegistry.createSpace(siteId, values),
      updateRecord: (id, values) => spaceRegistry.updateSpace(siteId, id, values),
      deleteRecord: id => spaceRegistry.deleteSpace(siteId, id),
      listDependents: id => [
        ...spaceRegistry.listDependents(id),
        ...listAutomationDependents(services, { kind: 'space', siteId, id }),
      ],
    };
  });

  return router.get(
    '/',
    createListHandler((siteId, query) => (
      <SpaceListPage page={spaceRegistry.listSpaces(siteId, query)} />
    ))
  );
}
