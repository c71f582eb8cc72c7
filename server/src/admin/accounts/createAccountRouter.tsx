import type { Response, Router } from 'express';

import { ProblemError } from '../../problem.js';
import type { ConsoleServices } from '../createConsoleServices.js';
import { type FormState, type FormValues, handleForm } from '../http/forms.js';
import { getListQuery } from '../http/listQuery.js';
import { getPageState, type PageState } from '../http/pageState.js';
import { redirectWithNotice, sendPage } from '../http/sendPage.js';
import { createRecordRouter } from '../records/createRecordRouter.js';
import { translateLabels } from '../records/recordEditor.js';
import { toSpaceOption } from '../spaces/spaceOptions.js';
import { AccountFields } from './AccountFields.js';
import { AccountListPage, RestorePage } from './AccountPages.js';
import { translateAccounts } from './translations.js';

/** The form lists the spaces of `formSiteId`, and none of them applies at another site. */
function clearHomeSpaceOnMove(values: FormValues, formSiteId?: string | null): FormValues {
  return values.siteId === formSiteId ? values : { ...values, homeSpaceId: '' };
}

/** Serves one site's accounts when mounted under a site, and every account otherwise. */
export function createAccountRouter(services: ConsoleServices): Router {
  const { accountRegistry, siteRegistry, spaceRegistry } = services;

  const renderFields = (siteId?: string | null) => (
    <AccountFields
      siteOptions={siteRegistry
        .listSiteOptions()
        .map(({ id, name }) => ({ value: id, label: name }))}
      spaceOptions={siteId ? spaceRegistry.listSpaceOptions(siteId).map(toSpaceOption) : []}
    />
  );

  function getAccount({ site }: PageState, id: string, state: 'active' | 'deleted') {
    const account = accountRegistry.getAccount(site?.id, id);
    const actualState = account.deletedAt === null ? 'active' : 'deleted';
    if (actualState !== state) throw new ProblemError('not_found', `account ${id} is not ${state}`);
    return { ...account, name: account.displayName ?? account.email };
  }

  function openRestoration(response: Response, id: string) {
    const account = getAccount(getPageState(response), id, 'deleted');
    const renderForm = (form: FormState) => (
      <RestorePage form={form} listPath={response.req.baseUrl}>
        {renderFields(account.siteId)}
      </RestorePage>
    );
    return { account, renderForm };
  }

  const router = createRecordRouter<ReturnType<typeof getAccount>>(page => ({
    labels: translateLabels(translateAccounts, page.locale),
    defaultValues: { role: 'occupant', siteId: page.site?.id },
    renderFields: account => renderFields(account ? account.siteId : page.site?.id),
    getRecord: id => getAccount(page, id, 'active'),
    createRecord: values =>
      accountRegistry.createAccount(clearHomeSpaceOnMove(values, page.site?.id)),
    updateRecord(id, values) {
      const account = getAccount(page, id, 'active');
      accountRegistry.updateAccount(account, clearHomeSpaceOnMove(values, account.siteId));
    },
    deleteRecord: id => accountRegistry.deleteAccount(getAccount(page, id, 'active')),
  }));

  router.get('/', (_request, response) => {
    const page = getPageState(response);
    const accounts = accountRegistry.listAccounts(page.site?.id, getListQuery(page));
    sendPage(response, <AccountListPage page={accounts} />);
  });

  router.get('/:id/restore', ({ params }, response) => {
    const { account, renderForm } = openRestoration(response, params.id);
    sendPage(response, renderForm({ values: account }));
  });

  router.post('/:id/restore', ({ params, baseUrl }, response) => {
    const { account, renderForm } = openRestoration(response, params.id);
    return handleForm(response, renderForm, values => {
      accountRegistry.restoreAccount(account, clearHomeSpaceOnMove(values, account.siteId));
      redirectWithNotice(response, baseUrl, 'restored');
    });
  });

  return router;
}
