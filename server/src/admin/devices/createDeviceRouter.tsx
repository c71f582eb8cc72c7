import type { Router } from 'express';

import type { DeviceRow } from '../../db/schema/devices.js';
import type { SpaceDeviceKind } from '../../modules/registration/deviceRegistry.js';
import type { ConsoleServices } from '../createConsoleServices.js';
import { requireSite } from '../http/pageState.js';
import { createListHandler } from '../records/createListHandler.js';
import { createRecordRouter } from '../records/createRecordRouter.js';
import { translateLabels } from '../records/recordEditor.js';
import { toSpaceOption } from '../spaces/spaceOptions.js';
import { DeviceFields, DeviceListPage } from './DevicePages.js';
import { DEVICE_KIND_TRANSLATORS } from './translations.js';

export function createDeviceRouter(services: ConsoleServices, kind: SpaceDeviceKind): Router {
  const { deviceRegistry, spaceRegistry } = services;

  function listSpaceOptions(siteId: string, device?: DeviceRow) {
    const options = spaceRegistry.listSpaceOptions(siteId).map(toSpaceOption);
    return device?.kind === 'sensor'
      ? options.filter(option => option.value === device.spaceId)
      : options;
  }

  const router = createRecordRouter<DeviceRow>(page => {
    const { id: siteId, hubIds } = requireSite(page);
    const getDevice = (id: string) => deviceRegistry.getDevice(siteId, kind, id);
    return {
      labels: translateLabels(DEVICE_KIND_TRANSLATORS[kind], page.locale),
      defaultValues: hubIds.length === 1 ? { hubId: hubIds[0] } : {},
      renderFields: device => (
        <DeviceFields
          kind={kind}
          spaceOptions={listSpaceOptions(siteId, device)}
          hubOptions={deviceRegistry
            .listDeviceOptions(siteId, 'hub')
            .map(({ id, name }) => ({ value: id, label: name }))}
        />
      ),
      getRecord: getDevice,
      createRecord: values => deviceRegistry.createDevice(siteId, kind, values),
      updateRecord: (id, values) => deviceRegistry.updateDevice(getDevice(id), values),
      deleteRecord: id => deviceRegistry.deleteDevice(getDevice(id)),
      listDependents: deviceRegistry.listDependents,
    };
  });

  return router.get(
    '/',
    createListHandler((siteId, query) => (
      <DeviceListPage kind={kind} page={deviceRegistry.listSiteDevices(siteId, kind, query)} />
    ))
  );
}
