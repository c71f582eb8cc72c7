import type { ScheduleRow } from '../../../db/schema/automation.js';
import { WEEKDAYS } from '../../../modules/automation/schedules/occurrences.js';
import { useSitePath, useTranslate } from '../../ui/pageContext.js';
import { Pill } from '../../ui/Pill.js';
import { RecordName, Table } from '../../ui/Table.js';
import { translateSchedulePages } from './translations.js';
import { useScheduleTimeFormat } from './useScheduleTimeFormat.js';

const MAX_NAMED_SPACE_COUNT = 3;

export interface ScheduleEntry extends ScheduleRow {
  presetName: string | undefined;
  spaceNames: string[];
  nextRunAt: number | null;
}

export function ScheduleTable({ entries }: { entries: ScheduleEntry[] }) {
  const t = useTranslate(translateSchedulePages);
  const getPath = useSitePath();
  const timeFormat = useScheduleTimeFormat();

  function formatDays({ weekdays }: ScheduleEntry): string {
    if (weekdays.length === WEEKDAYS.length) return t('everyDay');
    if (weekdays.join('') === '12345') return t('mondayToFriday');
    const days = WEEKDAYS.filter(day => weekdays.includes(day));
    return days.map(day => t(`weekday.${day}`)).join(', ');
  }

  function renderAction({ action, presetName }: ScheduleEntry) {
    if (action === 'off') return t('turnOff');
    if (presetName === undefined) return <Pill tone="poor" label={t('run.preset_deleted')} />;
    return t('applyPreset', { name: presetName });
  }

  function renderSpaces({ isSiteWide, spaceNames }: ScheduleEntry) {
    const count = spaceNames.length;
    if (isSiteWide) return t('allSpaces');
    if (count === 0) return <Pill tone="poor" label={t('noSpaces')} />;
    return count > MAX_NAMED_SPACE_COUNT ? t('spaceCount', { count }) : spaceNames.join(', ');
  }

  function renderNextRun({ isEnabled, nextRunAt }: ScheduleEntry) {
    if (!isEnabled) return <Pill tone="neutral" label={t('disabled')} />;
    return nextRunAt === null ? null : timeFormat.format(nextRunAt);
  }

  return (
    <Table
      rows={entries}
      columns={[
        {
          header: t('name'),
          render: ({ id, name }) => (
            <RecordName name={name} href={getPath(`schedules/${id}/edit`)} />
          ),
        },
        {
          header: t('time'),
          render: entry => <RecordName name={entry.localTime} detail={formatDays(entry)} />,
        },
        { header: t('action'), render: renderAction },
        { header: t('spaces'), render: renderSpaces },
        { header: t('nextRun'), render: renderNextRun },
      ]}
    />
  );
}
