import type { VNode } from 'preact';

import { type Page, PAGE_SIZE } from '../../db/paging.js';
import { getListQuery, MAX_SEARCH_LENGTH } from '../http/listQuery.js';
import { changeQuery } from '../http/pageState.js';
import { LinkButton, SubmitButton } from './Button.js';
import { Card } from './Card.js';
import { EmptyState } from './EmptyState.js';
import { usePage, useTranslate } from './pageContext.js';
import { type Column, Table } from './Table.js';
import { translateUi } from './translations.js';

export function SearchForm({ label }: { label: string }) {
  const pageState = usePage();
  const t = useTranslate(translateUi);
  return (
    <form class="search" role="search" action={pageState.path}>
      <input
        type="search"
        name="q"
        value={getListQuery(pageState).search}
        maxLength={MAX_SEARCH_LENGTH}
        placeholder={label}
        aria-label={label}
      />
      <SubmitButton label={t('search')} icon="search" />
    </form>
  );
}

export function NoSearchResults() {
  const pageState = usePage();
  const t = useTranslate(translateUi);
  return (
    <EmptyState icon="search" text={t('noResults', { search: getListQuery(pageState).search })}>
      <LinkButton href={pageState.path} label={t('clearSearch')} />
    </EmptyState>
  );
}

function Pagination({ page }: { page: Page<unknown> }) {
  const { rows, totalCount, pageNumber, pageCount } = page;
  const pageState = usePage();
  const t = useTranslate(translateUi);
  const offset = (pageNumber - 1) * PAGE_SIZE;
  const getPageHref = (number: number) => changeQuery(pageState, { page: String(number) });
  return (
    <footer class="pagination">
      <small>{t('rowRange', { first: offset + 1, last: offset + rows.length, totalCount })}</small>
      <div class="actions">
        {pageNumber > 1 && <LinkButton href={getPageHref(pageNumber - 1)} label={t('previous')} />}
        {pageNumber < pageCount && (
          <LinkButton href={getPageHref(pageNumber + 1)} label={t('next')} />
        )}
      </div>
    </footer>
  );
}

interface PagedTableProps<Row> {
  title?: string;
  page: Page<Row>;
  columns: Column<Row>[];
  searchLabel: string;
  /** Shown when there are no records at all. */
  emptyState: VNode;
}

export function PagedTable<Row>(props: PagedTableProps<Row>) {
  const { title, page, columns, searchLabel, emptyState } = props;
  const { search } = getListQuery(usePage());
  if (page.totalCount === 0 && search === '') return <Card title={title}>{emptyState}</Card>;
  return (
    <Card title={title}>
      <SearchForm label={searchLabel} />
      {page.totalCount === 0 ? (
        <NoSearchResults />
      ) : (
        <>
          <Table columns={columns} rows={page.rows} />
          <Pagination page={page} />
        </>
      )}
    </Card>
  );
}
