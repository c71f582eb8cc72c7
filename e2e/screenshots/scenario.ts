import type { Page } from '@playwright/test';

import type { DevServer } from '../support/startDevServer';
import type { Interceptor } from './interceptors';
import type { VariantName } from './variants';

export interface StepContext {
  page: Page;
  server: DevServer;
  t(key: string, values?: object): string;
}

export type Step = (context: StepContext) => Promise<unknown>;

/** How to reach one state of one screen. */
export interface Scenario {
  /** The demo manager by default; null stays signed out. */
  email?: string | null;
  /** Only `dark` by default. */
  variants?: VariantName[];
  devSettings?: Record<string, boolean>;
  interceptors?: Interceptor[];
  /** Runs against its own server, because it would change the other captures. */
  mutatesServer?: boolean;
  /** The capture shows a skeleton or a spinner. Otherwise it waits until there is none. */
  isLoading?: boolean;
  steps: Step[];
}

/** Keyed by the file name of the capture. */
export type Scenarios = Record<string, Scenario>;
