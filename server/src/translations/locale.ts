import { z } from 'zod';

export const LOCALES = ['en', 'ko'] as const;
export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });
export type Locale = z.infer<typeof localeSchema>;
