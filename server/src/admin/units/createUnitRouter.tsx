import type { Router } from 'express';

import type { ConsoleServices } from '../createConsoleServices.js';
import { requireSite } from '../http/pageState.js';
import { createListHandler } from '../records/createListHandler.js';
import { createRecordRouter } from '../records/createRecordRouter.js';
import { translateLabels } from '../records/recordEditor.js';
import { formatSpace, toSpaceOption } from '../spaces/spaceOptions.js';
import { translateUnits } from './translations.js';
import { UnitFields, UnitListPage } from './UnitPages.js';

export function createUnitRouter(services: ConsoleServices): Router {
  const { units, unitRegistry, deviceRegistry, spaceRegistry } = services;

  const listControllerOptions = (siteId: string) =>
    deviceRegistry.listDeviceOptions(siteId, 'controller').map(({ id, name, space }) => ({
      value: id,
      label: space ? `${formatSpace(space)} · ${name}` : name,
    }));

  const router = createRecordRouter(page => {
    const siteId = requireSite(page).id;
    return {
      labels: translateLabels(translateUnits, page.locale),
      defaultValues: { setpointStepC: 0.5 },
      renderFields: () => (
        <UnitFields
          spaceOptions={spaceRegistry.listSpaceOptions(siteId).map(toSpaceOption)}
          controllerOptions={listControllerOptions(siteId)}
        />
      ),
      getRecord: id => units.getSiteUnitRecord(siteId, id).unit,
      createRecord: values => unitRegistry.createUnit(siteId, values),
      updateRecord: (id, values) => unitRegistry.updateUnit(siteId, id, values),
      deleteRecord: id => unitRegistry.deleteUnit(siteId, id),
      listDependents: unitRegistry.listDependents,
    };
  });

  return router.get(
    '/',
    createListHandler((siteId, query) => (
      <UnitListPage page={unitRegistry.listUnits(siteId, query)} />
    ))
  );
}
