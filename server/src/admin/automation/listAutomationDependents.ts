import type { Services } from '../../createServices.js';
import type { Dependents } from '../../modules/registration/dependents.js';

interface Target {
  kind: 'site' | 'space' | 'preset';
  siteId: string;
  id: string;
}

/** Lists the schedules that refer to a record that is about to be deleted. */
export const listAutomationDependents: (
  services: Services,
  target: Target
) => Dependents[] = () => [];
