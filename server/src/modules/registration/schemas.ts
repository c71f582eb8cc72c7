import { z } from 'zod';

import { idSchema } from '../../validation.js';
import { emailSchema, roleSchema } from '../auth/schemas.js';
import { fanSpeedSchema, modeSchema, setpointSchema } from '../commands/unitSettings.js';

export const SETPOINT_STEPS_C = [0.5, 1] as const;
export const TIME_ZONES = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];

/** Composes Hangul and collapses white space, so that names that look alike compare equal. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .min(1)
    .max(maxLength)
    .regex(/^\P{Cc}*$/u);
}

/** `z.coerce.number()` would read an empty field as 0. */
function convertToNumber<Schema extends z.ZodType>(schema: Schema) {
  const isDecimal = (value: unknown) => typeof value === 'string' && /^\s*-?[\d.]+\s*$/.test(value);
  return z.preprocess(value => (isDecimal(value) ? Number(value) : value), schema);
}

const optionalIdSchema = z
  .string()
  .optional()
  .transform(id => (id === '' ? null : (id ?? null)));

export const nameSchema = createTextSchema(80);

export const siteFormSchema = z.object({
  name: nameSchema,
  timezone: z.enum(TIME_ZONES),
  latitude: convertToNumber(z.number().min(-90).max(90)),
  longitude: convertToNumber(z.number().min(-180).max(180)),
});

export const spaceFormSchema = z.object({ name: nameSchema, floor: createTextSchema(20) });

export const hubFormSchema = z.object({ name: nameSchema });

export const deviceFormSchema = z.object({ name: nameSchema, spaceId: idSchema, hubId: idSchema });

export const unitFormSchema = z.object({
  name: nameSchema,
  spaceId: idSchema,
  controllerId: idSchema,
  setpointStepC: convertToNumber(z.literal(SETPOINT_STEPS_C)),
});

export const presetFormSchema = z.object({
  name: createTextSchema(40),
  mode: modeSchema,
  setpointC: convertToNumber(setpointSchema),
  fan: fanSpeedSchema,
});

export const accountFormSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  role: roleSchema,
  siteId: optionalIdSchema,
  homeSpaceId: optionalIdSchema,
});
