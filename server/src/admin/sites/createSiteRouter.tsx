import type { Router } from 'express';

import { listAutomationDependents } from '../automation/listAutomationDependents.js';
import type { ConsoleServices } from '../createConsoleServices.js';
import { getListQuery } from '../http/listQuery.js';
import { getPageState, requireSite } from '../http/pageState.js';
import { sendPage } from '../http/sendPage.js';
import { getSitePath } from '../paths.js';
import { createRecordRouter } from '../records/createRecordRouter.js';
import { translateLabels } from '../records/recordEditor.js';
import { OverviewPage } from './OverviewPage.js';
import { SiteFields } from './SiteFields.js';
import { SiteListPage } from './SiteListPage.js';
import { translateSites } from './translations.js';

export function createSiteRouter(services: ConsoleServices): Router {
  const { sites, siteRegistry } = services;

  const router = createRecordRouter(({ locale }) => ({
    labels: translateLabels(translateSites, locale),
    renderFields: () => <SiteFields />,
    getRecord: id => sites.getSite(id),
    createRecord: values => siteRegistry.createSite(values),
    updateRecord: (id, values) => siteRegistry.updateSite(id, values),
    deleteRecord: id => siteRegistry.deleteSite(id),
    listDependents: id => [
      ...siteRegistry.listDependents(id),
      ...listAutomationDependents(services, { kind: 'site', siteId: id, id }),
    ],
    getDetailPath: id => getSitePath(id),
  }));

  router.get('/', (_request, response) => {
    const page = siteRegistry.listSites(getListQuery(getPageState(response)));
    sendPage(response, <SiteListPage page={page} />);
  });

  router.get('/:id/overview', (_request, response) => {
    const site = requireSite(getPageState(response));
    sendPage(response, <OverviewPage site={site} summary={siteRegistry.getSummary(site.id)} />);
  });

  return router;
}
