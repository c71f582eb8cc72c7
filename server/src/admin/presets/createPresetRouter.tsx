import type { Router } from 'express';

import { listAutomationDependents } from '../automation/listAutomationDependents.js';
import type { ConsoleServices } from '../createConsoleServices.js';
import { requireSite } from '../http/pageState.js';
import { createListHandler } from '../records/createListHandler.js';
import { createRecordRouter } from '../records/createRecordRouter.js';
import { translateLabels } from '../records/recordEditor.js';
import { PresetFields, PresetListPage } from './PresetPages.js';
import { translatePresets } from './translations.js';

export function createPresetRouter(services: ConsoleServices): Router {
  const { sites, presetRegistry } = services;

  const router = createRecordRouter(page => {
    const siteId = requireSite(page).id;
    return {
      labels: translateLabels(translatePresets, page.locale),
      defaultValues: { mode: 'cool', setpointC: 24, fan: 'auto' },
      renderFields: () => <PresetFields />,
      getRecord: id => sites.getPreset(siteId, id),
      createRecord: values => presetRegistry.createPreset(siteId, values),
      updateRecord: (id, values) => presetRegistry.updatePreset(siteId, id, values),
      deleteRecord: id => presetRegistry.deletePreset(siteId, id),
      listDependents: id => [
        ...presetRegistry.listDependents(id),
        ...listAutomationDependents(services, { kind: 'preset', siteId, id }),
      ],
    };
  });

  return router.get(
    '/',
    createListHandler((siteId, query) => (
      <PresetListPage page={presetRegistry.listPresets(siteId, query)} />
    ))
  );
}
