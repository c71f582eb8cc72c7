import { z } from 'zod';

import { WEEKDAYS } from '../../../modules/automation/schedules/occurrences.js';
import type { ScheduleInput } from '../../../modules/automation/schedules/scheduleService.js';
import { nameSchema } from '../../../modules/registration/schemas.js';

/** The `action` that turns units off; any other is a preset's id. */
export const OFF_ACTION = 'off';

/** A form sends one checked checkbox as a string, several as an array and none as nothing. */
function createCheckboxSchema(values: string[]) {
  return z.preprocess(value => [value ?? []].flat(), z.array(z.enum(values)));
}

/** Only the site's own presets and spaces are valid choices. */
export function createScheduleFormSchema(presetIds: string[], spaceIds: string[]) {
  return z
    .object({
      name: nameSchema,
      weekdays: createCheckboxSchema(WEEKDAYS.map(String)).pipe(z.array(z.string()).min(1)),
      localTime: z.iso.time({ precision: z.TimePrecision.Minute }),
      action: z.enum([OFF_ACTION, ...presetIds]),
      scope: z.enum(['site', 'spaces']),
      spaceIds: createCheckboxSchema(spaceIds),
      status: z.enum(['enabled', 'disabled']),
    })
    .refine(form => form.scope === 'site' || form.spaceIds.length > 0, { path: ['spaceIds'] })
    .transform((form): ScheduleInput => ({
      name: form.name,
      weekdays: form.weekdays.map(Number),
      localTime: form.localTime,
      presetId: form.action === OFF_ACTION ? null : form.action,
      spaceIds: form.scope === 'site' ? null : form.spaceIds,
      isEnabled: form.status === 'enabled',
    }));
}

export const holidayFormSchema = z.object({ date: z.iso.date(), name: nameSchema });
