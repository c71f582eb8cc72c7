import { Router } from 'express';

import type { ImportKind } from '../../modules/import/importService.js';
import { decodeUpload, TableError } from '../../modules/import/parseTable.js';
import type { ConsoleServices } from '../createConsoleServices.js';
import { getFormValues, getText } from '../http/forms.js';
import { getPageState, requireSite } from '../http/pageState.js';
import { redirectWithNotice, sendPage } from '../http/sendPage.js';
import { getSitePath } from '../paths.js';
import { ImportPage } from './ImportPage.js';

/** The preview posts its data back for the commit, so the server keeps nothing in between. */
export function createImportRouter({ importService }: ConsoleServices, kind: ImportKind): Router {
  const router = Router();

  router.get('/', (_request, response) => sendPage(response, <ImportPage kind={kind} text="" />));

  router.post('/', (request, response) => {
    const siteId = requireSite(getPageState(response)).id;
    const values = getFormValues(request);
    const isCommit = values.step === 'commit';
    let text = getText(values, 'text');
    try {
      if (request.file) text = decodeUpload(request.file.buffer);
      const plan = isCommit
        ? importService.commitImport(kind, siteId, text)
        : importService.planImport(kind, siteId, text);
      const isValid = plan.counts.invalid === 0;
      if (isCommit && isValid) {
        const count = String(plan.counts.new);
        redirectWithNotice(response, getSitePath(siteId, kind), 'imported', { count });
      } else {
        response.status(isValid ? 200 : 422);
        sendPage(response, <ImportPage kind={kind} text={text} plan={plan} />);
      }
    } catch (error) {
      if (!(error instanceof TableError)) throw error;
      const field = request.file ? 'file' : 'text';
      sendPage(
        response.status(422),
        <ImportPage kind={kind} text={text} failure={{ field, error }} />
      );
    }
  });

  return router;
}
