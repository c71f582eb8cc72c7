import type { Page } from '../../db/paging.js';
import { LinkButton } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import type { IconName } from '../ui/Icon.js';
import { Layout } from '../ui/Layout.js';
import { usePage, useTranslate } from '../ui/pageContext.js';
import { PagedTable } from '../ui/PagedTable.js';
import type { Column } from '../ui/Table.js';
import { translateUi } from '../ui/translations.js';

interface ListPageProps<Row> {
  /** The translator of the record's area. */
  t: (key: 'list' | 'description' | 'create' | 'search' | 'empty') => string;
  icon: IconName;
  page: Page<Row>;
  columns: Column<Row>[];
  canImport?: boolean;
}

/** The list that goes with `createRecordRouter`. */
export function ListPage<Row>({ t, icon, page, columns, canImport }: ListPageProps<Row>) {
  const { path, query } = usePage();
  const tUi = useTranslate(translateUi);
  const actions = (
    <>
      <LinkButton href={`${path}/new`} label={t('create')} icon="add" variant="primary" />
      {canImport && <LinkButton href={`${path}/import`} label={tUi('import')} icon="upload" />}
    </>
  );
  const isEmpty = page.totalCount === 0 && !query.get('q');
  return (
    <Layout title={t('list')} description={t('description')} actions={!isEmpty && actions}>
      <PagedTable
        page={page}
        columns={columns}
        searchLabel={t('search')}
        emptyState={
          <EmptyState icon={icon} text={t('empty')}>
            {actions}
          </EmptyState>
        }
      />
    </Layout>
  );
}
