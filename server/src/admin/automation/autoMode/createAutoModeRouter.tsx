import { Router } from 'express';
import { z } from 'zod';

import { parseFields } from '../../../fieldErrors.js';
import { isControlledMode } from '../../../modules/automation/schemas.js';
import type { ConsoleServices } from '../../createConsoleServices.js';
import { type FormState, handleForm } from '../../http/forms.js';
import { getListQuery } from '../../http/listQuery.js';
import { getPageState, requireSite } from '../../http/pageState.js';
import { redirectWithNotice, sendPage } from '../../http/sendPage.js';
import { AutoModePage } from './AutoModePage.js';
import { PresetChoicePage } from './PresetChoicePage.js';

export function createAutoModeRouter(services: ConsoleServices): Router {
  const { sites, spaces, spaceRegistry } = services;
  const { autoMode } = services.automation;
  const router = Router();

  const listUsablePresets = (siteId: string) =>
    sites.listPresets(siteId).filter(({ mode }) => isControlledMode(mode));

  function openPresetChoice(siteId: string, spaceId: string) {
    const { space } = spaces.getSpaceWithSensor(siteId, spaceId);
    const presets = listUsablePresets(siteId);
    return {
      space,
      formSchema: z.object({ presetId: z.enum(presets.map(({ id }) => id)) }),
      renderForm: (form: FormState) => (
        <PresetChoicePage space={space} presets={presets} form={form} />
      ),
    };
  }

  router.get('/', (_request, response) => {
    const pageState = getPageState(response);
    const { id: siteId } = requireSite(pageState);
    const presets = listUsablePresets(siteId);
    const page = spaceRegistry.listSpaces(siteId, getListQuery(pageState));
    const rows = page.rows.map(({ id }) => {
      const { space } = spaces.getSpaceWithSensor(siteId, id);
      const preset = presets.find(({ id: presetId }) => presetId === space.presetId);
      return { space, preset, status: autoMode.getStatus(siteId, id) };
    });
    sendPage(response, <AutoModePage page={{ ...page, rows }} />);
  });

  router.get('/:id', ({ params }, response) => {
    const { id: siteId } = requireSite(getPageState(response));
    const { space, renderForm } = openPresetChoice(siteId, params.id);
    sendPage(response, renderForm({ values: { presetId: space.presetId } }));
  });

  router.post('/:id', ({ baseUrl, params }, response) => {
    const pageState = getPageState(response);
    const { id: siteId } = requireSite(pageState);
    const { formSchema, renderForm } = openPresetChoice(siteId, params.id);
    return handleForm(response, renderForm, values => {
      autoMode.setAutoMode(siteId, params.id, {
        enabled: true,
        ...parseFields(formSchema, values),
      });
      redirectWithNotice(response, baseUrl, 'saved', Object.fromEntries(pageState.query));
    });
  });

  router.post('/:id/off', ({ baseUrl, params }, response) => {
    const pageState = getPageState(response);
    autoMode.setAutoMode(requireSite(pageState).id, params.id, { enabled: false });
    redirectWithNotice(response, baseUrl, 'saved', Object.fromEntries(pageState.query));
  });

  return router;
}
