import { z } from 'zod';

import { idSchema } from '../../../validation.js';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

const nameSchema = z.string().trim().min(1).max(60);

export const scheduleInputSchema = z.object({
  name: nameSchema,
  weekdays: z.array(z.literal(WEEKDAYS)).min(1),
  localTime: z.iso.time({ precision: -1 }),
  /** Null turns the units off. */
  presetId: idSchema.nullable(),
  /** Null means every space of the site. */
  spaceIds: z.array(idSchema).min(1).nullable(),
  isEnabled: z.boolean(),
});
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;

export const holidayInputSchema = z.object({ name: nameSchema, date: z.iso.date() });
export type HolidayInput = z.infer<typeof holidayInputSchema>;
