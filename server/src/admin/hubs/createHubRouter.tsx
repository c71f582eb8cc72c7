import type { Request, Response, Router } from 'express';

import { createBridgeConfigTemplate } from '../../bridge/configTemplate.js';
import { type Config, isLoopbackHost } from '../../config.js';
import type { ConsoleServices } from '../createConsoleServices.js';
import { getListQuery } from '../http/listQuery.js';
import { getPageState, requireSite } from '../http/pageState.js';
import { sendPage } from '../http/sendPage.js';
import { getSitePath } from '../paths.js';
import { createListHandler } from '../records/createListHandler.js';
import { createRecordRouter } from '../records/createRecordRouter.js';
import { translateLabels } from '../records/recordEditor.js';
import { NameField } from '../ui/fields.js';
import { describeHub } from './describeHub.js';
import { HubListPage } from './HubListPage.js';
import { HubPage, RotateSecretPage } from './HubPage.js';
import { translateHubs } from './translations.js';
import { createUndisplayedSecrets } from './undisplayedSecrets.js';

function getMqttEndpoint({ tls, mqttHost, mqttPort }: Config, { hostname }: Request) {
  const isLoopbackOnly = isLoopbackHost(mqttHost);
  const host = isLoopbackOnly ? 'localhost' : hostname;
  return { url: `${tls ? 'mqtts' : 'mqtt'}://${host}:${mqttPort}`, isLoopbackOnly };
}

export function createHubRouter(services: ConsoleServices, config: Config): Router {
  const { hubRegistry } = services;
  const secrets = createUndisplayedSecrets();

  const getHub = (response: Response, id: string) =>
    hubRegistry.getHub(requireSite(getPageState(response)).id, id);

  const router = createRecordRouter(page => {
    const siteId = requireSite(page).id;
    return {
      labels: translateLabels(translateHubs, page.locale),
      renderFields: () => <NameField hint={translateHubs(page.locale, 'nameHint')} />,
      getRecord: id => hubRegistry.getHub(siteId, id),
      createRecord(values) {
        const { id, secret } = hubRegistry.createHub(siteId, values);
        secrets.storeSecret(page, id, secret);
        return id;
      },
      updateRecord: (id, values) => hubRegistry.updateHub(siteId, id, values),
      deleteRecord: id => hubRegistry.deleteHub(siteId, id),
      listDependents: hubRegistry.listDependents,
      getDetailPath: id => getSitePath(siteId, `hubs/${id}`),
    };
  });

  router.get(
    '/',
    createListHandler((siteId, query) => <HubListPage page={hubRegistry.listHubs(siteId, query)} />)
  );

  router.get('/:id', (request, response) => {
    const page = getPageState(response);
    const hub = getHub(response, request.params.id);
    sendPage(
      response,
      <HubPage
        {...describeHub(services, hub, getListQuery(page))}
        endpoint={getMqttEndpoint(config, request)}
        secret={secrets.takeSecret(page, hub.id)}
      />
    );
  });

  router.get('/:id/secret', ({ params }, response) => {
    sendPage(response, <RotateSecretPage hub={getHub(response, params.id)} />);
  });

  router.post('/:id/secret', ({ params, baseUrl }, response) => {
    const hub = getHub(response, params.id);
    secrets.storeSecret(getPageState(response), hub.id, hubRegistry.rotateSecret(hub));
    response.redirect(303, `${baseUrl}/${hub.id}`);
  });

  router.get('/:id/bridge.yaml', (request, response) => {
    const { id: hubId } = getHub(response, request.params.id);
    const template = createBridgeConfigTemplate({
      hubId,
      mqttUrl: getMqttEndpoint(config, request).url,
      sensors: hubRegistry.listHubSensors(hubId),
      units: hubRegistry.listHubUnits(hubId),
    });
    response.attachment('bridge.yaml').send(template);
  });

  return router;
}
