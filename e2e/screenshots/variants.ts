import type { PlaywrightTestOptions } from '@playwright/test';

import type { Interceptor } from './interceptors';
import { largeSite, longNames } from './siteData';

interface Variant {
  options: Partial<PlaywrightTestOptions>;
  interceptors: Interceptor[];
}

export const VARIANTS = {
  dark: { options: {}, interceptors: [] },
  light: { options: { colorScheme: 'light' }, interceptors: [] },
  korean: { options: { locale: 'ko-KR' }, interceptors: [] },
  narrow: { options: { viewport: { width: 320, height: 640 } }, interceptors: [longNames] },
  '500-spaces': { options: {}, interceptors: [largeSite] },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

export const MAIN_VARIANTS: VariantName[] = ['dark', 'light', 'korean', 'narrow'];
export const LIST_VARIANTS: VariantName[] = [...MAIN_VARIANTS, '500-spaces'];
