import type { ScheduleRunRow } from '../../../db/schema/automation.js';
import { requireSite } from '../../http/pageState.js';
import { LinkButton } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Layout } from '../../ui/Layout.js';
import { usePage, useSitePath, useTranslate } from '../../ui/pageContext.js';
import { RunTable } from './RunTable.js';
import { type ScheduleEntry, ScheduleTable } from './ScheduleTable.js';
import { translateSchedulePages } from './translations.js';

interface SchedulesPageProps {
  entries: ScheduleEntry[];
  runs: ScheduleRunRow[];
}

export function SchedulesPage({ entries, runs }: SchedulesPageProps) {
  const t = useTranslate(translateSchedulePages);
  const getPath = useSitePath();
  const { timezone } = requireSite(usePage());
  const addButton = (
    <LinkButton href={getPath('schedules/new')} label={t('add')} icon="add" variant="primary" />
  );

  return (
    <Layout
      title={t('title')}
      description={t('description', { timezone })}
      actions={
        <>
          <LinkButton href={getPath('schedules/holidays')} label={t('holidays')} icon="schedule" />
          {entries.length > 0 && addButton}
        </>
      }
    >
      <Card title={entries.length > 0 ? t('entries') : undefined}>
        {entries.length > 0 ? (
          <ScheduleTable entries={entries} />
        ) : (
          <EmptyState icon="schedule" text={t('empty')}>
            {addButton}
          </EmptyState>
        )}
      </Card>
      {(entries.length > 0 || runs.length > 0) && (
        <Card title={t('runs')} description={t(runs.length > 0 ? 'runsDescription' : 'noRuns')}>
          {runs.length > 0 && <RunTable runs={runs} />}
        </Card>
      )}
    </Layout>
  );
}
