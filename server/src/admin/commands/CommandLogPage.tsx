import type { NamedCommand } from '../../modules/export/commandHistory.js';
import { changeQuery, requireSite } from '../http/pageState.js';
import { LinkButton } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Layout } from '../ui/Layout.js';
import { usePage, useSitePath, useTranslate } from '../ui/pageContext.js';
import { NoSearchResults, SearchForm } from '../ui/PagedTable.js';
import { translateUi } from '../ui/translations.js';
import { CommandTable } from './CommandTable.js';
import { translateCommands } from './translations.js';

interface CommandLogPageProps {
  rows: NamedCommand[];
  nextSequence?: number;
}

function LogPagination({ nextSequence }: Pick<CommandLogPageProps, 'nextSequence'>) {
  const page = usePage();
  const t = useTranslate(translateCommands);
  return (
    <footer class="actions">
      {page.query.get('before') && (
        <LinkButton href={changeQuery(page, { before: '' })} label={t('newest')} />
      )}
      {nextSequence && (
        <LinkButton href={changeQuery(page, { before: String(nextSequence) })} label={t('older')} />
      )}
    </footer>
  );
}

export function CommandLogPage({ rows, nextSequence }: CommandLogPageProps) {
  const page = usePage();
  const t = useTranslate(translateCommands);
  const tUi = useTranslate(translateUi);
  const getPath = useSitePath();
  const isEmpty = rows.length === 0 && !page.query.get('q');
  return (
    <Layout
      title={tUi('commands')}
      description={t('description', { timezone: requireSite(page).timezone })}
      actions={
        <LinkButton
          href={getPath('export?dataset=commands')}
          label={tUi('export')}
          icon="download"
        />
      }
    >
      <Card>
        {isEmpty ? (
          <EmptyState icon="log" text={t('empty')} />
        ) : (
          <>
            <SearchForm label={t('search')} />
            {rows.length === 0 ? <NoSearchResults /> : <CommandTable rows={rows} />}
            <LogPagination nextSequence={nextSequence} />
          </>
        )}
      </Card>
    </Layout>
  );
}
