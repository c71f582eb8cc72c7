import { pipeline } from 'node:stream/promises';

import { Router } from 'express';

import type { Site } from '../../modules/sites/schemas.js';
import type { ConsoleServices } from '../createConsoleServices.js';
import { type FormState, handleForm } from '../http/forms.js';
import { getPageState, requireSite } from '../http/pageState.js';
import { sendPage } from '../http/sendPage.js';
import { ExportPage } from './ExportPage.js';

/** A cancelled download is no failure of the server. */
function ignoreCancellation(error: unknown): void {
  if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export function createExportRouter({ exportService }: ConsoleServices): Router {
  const router = Router();

  const renderForm = (site: Site, form: FormState) => (
    <ExportPage form={form} firstRawDate={exportService.getFirstRawDate(site)} />
  );

  router.get('/', ({ query }, response) => {
    const site = requireSite(getPageState(response));
    const values = { dataset: query.dataset ?? 'hourly', ...exportService.getDefaultDates(site) };
    sendPage(response, renderForm(site, { values }));
  });

  router.post('/', (_request, response) => {
    const site = requireSite(getPageState(response));
    return handleForm(
      response,
      form => renderForm(site, form),
      async values => {
        const { fileName, stream } = exportService.createExport(site, values);
        await pipeline(stream, response.attachment(fileName)).catch(ignoreCancellation);
      }
    );
  });

  return router;
}
