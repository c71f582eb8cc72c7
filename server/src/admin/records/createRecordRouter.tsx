import { type Response, Router } from 'express';

import { isDeletionBlocked } from '../../modules/registration/dependents.js';
import { type FormState, handleForm } from '../http/forms.js';
import { getPageState, type PageState } from '../http/pageState.js';
import { redirectWithNotice, sendPage } from '../http/sendPage.js';
import { DeletePage } from './DeletePage.js';
import type { NamedRecord, RecordEditor } from './recordEditor.js';
import { RecordFormPage } from './RecordFormPage.js';

/** Serves /new, /:id/edit and /:id/delete. The caller adds the list at /. */
export function createRecordRouter<Row extends NamedRecord>(
  createEditor: (page: PageState) => RecordEditor<Row>
): Router {
  const router = Router();

  function openEditor(response: Response, id?: string) {
    const editor = createEditor(getPageState(response));
    const record = id === undefined ? undefined : editor.getRecord(id);
    const listPath = response.req.baseUrl;
    return {
      editor,
      record,
      getReturnPath: (recordId: string) => editor.getDetailPath?.(recordId) ?? listPath,
      renderForm: (form: FormState) => (
        <RecordFormPage editor={editor} record={record} listPath={listPath} form={form} />
      ),
    };
  }

  function openDeletion(response: Response, id: string) {
    const editor = createEditor(getPageState(response));
    const { name } = editor.getRecord(id);
    const dependents = editor.listDependents?.(id) ?? [];
    const confirmation = (
      <DeletePage
        name={name}
        warning={editor.labels.deleteWarning}
        dependents={dependents}
        cancelHref={`${response.req.baseUrl}/${id}/edit`}
      />
    );
    return { editor, confirmation, isBlocked: isDeletionBlocked(dependents) };
  }

  router.get('/new', (_request, response) => {
    const { editor, renderForm } = openEditor(response);
    sendPage(response, renderForm({ values: editor.defaultValues ?? {} }));
  });

  router.post('/new', (_request, response) => {
    const { editor, renderForm, getReturnPath } = openEditor(response);
    return handleForm(response, renderForm, values => {
      redirectWithNotice(response, getReturnPath(editor.createRecord(values)), 'created');
    });
  });

  router.get('/:id/edit', ({ params }, response) => {
    const { record, renderForm } = openEditor(response, params.id);
    sendPage(response, renderForm({ values: { ...record } }));
  });

  router.post('/:id/edit', ({ params }, response) => {
    const { editor, renderForm, getReturnPath } = openEditor(response, params.id);
    return handleForm(response, renderForm, values => {
      editor.updateRecord(params.id, values);
      redirectWithNotice(response, getReturnPath(params.id), 'saved');
    });
  });

  router.get('/:id/delete', ({ params }, response) => {
    sendPage(response, openDeletion(response, params.id).confirmation);
  });

  router.post('/:id/delete', ({ params, baseUrl }, response) => {
    const { editor, confirmation, isBlocked } = openDeletion(response, params.id);
    if (isBlocked) {
      sendPage(response.status(409), confirmation);
      return;
    }
    editor.deleteRecord(params.id);
    redirectWithNotice(response, baseUrl, 'deleted');
  });

  return router;
}
