import type { Services } from '../../createServices.js';
import type { ScheduleRow } from '../../db/schema/automation.js';
import type { Dependents } from '../../modules/registration/dependents.js';

interface Target {
  kind: 'site' | 'space' | 'preset';
  siteId: string;
  id: string;
}

/** An entry without its preset would silently stop turning units on. */
const EFFECTS = { site: 'deleted', space: 'unlinked', preset: 'blocks' } as const;

/** Lists the schedules that refer to a record that is about to be deleted. */
export function listAutomationDependents(
  { automation: { schedules } }: Services,
  { kind, siteId, id }: Target
): Dependents[] {
  function isDependent(schedule: ScheduleRow): boolean {
    if (kind === 'preset') return schedule.presetId === id;
    return kind === 'site' || (schedules.listSpaceIds(schedule) ?? []).includes(id);
  }

  const names = schedules
    .listSchedules(siteId)
    .filter(isDependent)
    .map(({ name }) => name);
  return [{ kind: 'schedules', effect: EFFECTS[kind], count: names.length, exampleNames: names }];
}
