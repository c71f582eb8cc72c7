import { type Response, Router } from 'express';

import { parseFields } from '../../../fieldErrors.js';
import type { ConsoleServices } from '../../createConsoleServices.js';
import { type FormState, handleForm } from '../../http/forms.js';
import { getPageState, requireSite } from '../../http/pageState.js';
import { redirectWithNotice, sendPage } from '../../http/sendPage.js';
import { createRecordRouter } from '../../records/createRecordRouter.js';
import { createScheduleEditor } from './createScheduleEditor.js';
import { holidayFormSchema } from './formSchemas.js';
import { HolidaysPage } from './HolidaysPage.js';
import { SchedulesPage } from './SchedulesPage.js';

const RECENT_RUN_COUNT = 30;

export function createScheduleRouter(services: ConsoleServices): Router {
  const { schedules, holidays, runs } = services.automation;
  const getSite = (response: Response) => requireSite(getPageState(response));
  const router = Router();

  function listEntries(siteId: string) {
    const presets = services.sites.listPresets(siteId);
    const spaces = services.spaceRegistry.listSpaceOptions(siteId);
    return schedules.listSchedules(siteId).map(schedule => {
      const spaceIds = new Set(schedules.listSpaceIds(schedule));
      return {
        ...schedule,
        presetName: presets.find(({ id }) => id === schedule.presetId)?.name,
        spaceNames: spaces.filter(({ id }) => spaceIds.has(id)).map(({ name }) => name),
        nextRunAt: schedules.findNextRunAt(schedule),
      };
    });
  }

  const renderHolidays = (response: Response, form: FormState) => (
    <HolidaysPage holidays={holidays.listUpcomingHolidays(getSite(response))} form={form} />
  );

  router.get('/', (_request, response) => {
    const { id } = getSite(response);
    const recentRuns = runs.listRecentRuns(id, RECENT_RUN_COUNT);
    sendPage(response, <SchedulesPage entries={listEntries(id)} runs={recentRuns} />);
  });

  router.get('/holidays', (_request, response) => {
    sendPage(response, renderHolidays(response, { values: {} }));
  });

  router.post('/holidays', ({ baseUrl }, response) =>
    handleForm(
      response,
      form => renderHolidays(response, form),
      values => {
        holidays.createHoliday(getSite(response), parseFields(holidayFormSchema, values));
        redirectWithNotice(response, `${baseUrl}/holidays`, 'created');
      }
    )
  );

  router.post('/holidays/:id/delete', ({ baseUrl, params }, response) => {
    holidays.deleteHoliday(getSite(response).id, params.id);
    redirectWithNotice(response, `${baseUrl}/holidays`, 'deleted');
  });

  return router.use(createRecordRouter(page => createScheduleEditor(services, page)));
}
