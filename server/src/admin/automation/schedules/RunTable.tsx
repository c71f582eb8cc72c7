import type { ScheduleRunRow } from '../../../db/schema/automation.js';
import { useTranslate } from '../../ui/pageContext.js';
import { Pill, type Tone } from '../../ui/Pill.js';
import { Table } from '../../ui/Table.js';
import { translateSchedulePages } from './translations.js';
import { useScheduleTimeFormat } from './useScheduleTimeFormat.js';

const RESULT_TONES = {
  running: 'cool',
  finished: 'good',
  incomplete: 'fair',
  missed: 'poor',
  holiday: 'neutral',
  preset_deleted: 'poor',
} satisfies Record<string, Tone>;

function getResult({ status, confirmedCount, unitCount }: ScheduleRunRow) {
  return status === 'finished' && confirmedCount < unitCount ? 'incomplete' : status;
}

export function RunTable({ runs }: { runs: ScheduleRunRow[] }) {
  const t = useTranslate(translateSchedulePages);
  const timeFormat = useScheduleTimeFormat();
  return (
    <Table
      rows={runs}
      columns={[
        { header: t('scheduledFor'), render: run => timeFormat.format(run.scheduledAt) },
        { header: t('name'), render: run => run.scheduleName },
        {
          header: t('result'),
          render: run => (
            <Pill tone={RESULT_TONES[getResult(run)]} label={t(`run.${getResult(run)}`)} />
          ),
        },
        {
          header: t('confirmedUnits'),
          render: ({ status, confirmedCount, unitCount }) =>
            status === 'finished' ? t('confirmedCount', { confirmedCount, unitCount }) : null,
        },
      ]}
    />
  );
}
