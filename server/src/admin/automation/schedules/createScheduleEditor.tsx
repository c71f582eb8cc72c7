import { parseFields } from '../../../fieldErrors.js';
import type { ConsoleServices } from '../../createConsoleServices.js';
import type { FormValues } from '../../http/forms.js';
import { type PageState, requireSite } from '../../http/pageState.js';
import type { NamedRecord, RecordEditor } from '../../records/recordEditor.js';
import { createScheduleFormSchema, OFF_ACTION } from './formSchemas.js';
import { ScheduleFields } from './ScheduleFields.js';
import { translateSchedulePages } from './translations.js';

const listIds = (records: NamedRecord[]) => records.map(({ id }) => id);

export function createScheduleEditor(
  { automation: { schedules }, sites, spaceRegistry }: ConsoleServices,
  page: PageState
): RecordEditor<NamedRecord> {
  const { id: siteId } = requireSite(page);
  const presets = sites.listPresets(siteId);
  const spaces = spaceRegistry.listSpaceOptions(siteId);
  const parseForm = (values: FormValues) =>
    parseFields(createScheduleFormSchema(listIds(presets), listIds(spaces)), values);

  return {
    labels: {
      list: translateSchedulePages(page.locale, 'title'),
      create: translateSchedulePages(page.locale, 'add'),
      deleteWarning: translateSchedulePages(page.locale, 'deleteWarning'),
    },
    defaultValues: { weekdays: [1, 2, 3, 4, 5], scope: 'site', status: 'enabled' },
    renderFields: () => <ScheduleFields presets={presets} spaces={spaces} />,

    getRecord(id) {
      const schedule = schedules.getSchedule(siteId, id);
      return {
        ...schedule,
        action: schedule.action === 'off' ? OFF_ACTION : schedule.presetId,
        scope: schedule.isSiteWide ? 'site' : 'spaces',
        spaceIds: schedules.listSpaceIds(schedule),
        status: schedule.isEnabled ? 'enabled' : 'disabled',
      };
    },
    createRecord: values => schedules.createSchedule(siteId, parseForm(values)).id,
    updateRecord: (id, values) => schedules.updateSchedule(siteId, id, parseForm(values)),
    deleteRecord: id => schedules.deleteSchedule(siteId, id),
  };
}
