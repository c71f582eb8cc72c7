import type { ComponentChildren } from 'preact';

import type { UserRow } from '../../db/schema/accounts.js';
import type { AccountRegistry } from '../../modules/registration/accountRegistry.js';
import type { FormState } from '../http/forms.js';
import { ListPage } from '../records/ListPage.js';
import { formatSpace } from '../spaces/spaceOptions.js';
import { Card } from '../ui/Card.js';
import { Form } from '../ui/Form.js';
import { Layout } from '../ui/Layout.js';
import { usePage, useTranslate } from '../ui/pageContext.js';
import { Pill } from '../ui/Pill.js';
import { type Column, RecordName } from '../ui/Table.js';
import { translateUi } from '../ui/translations.js';
import { translateAccounts } from './translations.js';

type AccountPage = ReturnType<AccountRegistry['listAccounts']>;

function AccountName({ id, email, displayName }: UserRow) {
  const { path } = usePage();
  const t = useTranslate(translateAccounts);
  if (displayName === null)
    return <RecordName name={email} href={`${path}/${id}/restore`} detail={t('restore')} />;
  return <RecordName name={displayName} href={`${path}/${id}/edit`} detail={email} />;
}

function RolePill({ role, deletedAt }: UserRow) {
  const t = useTranslate(translateAccounts);
  if (deletedAt !== null) return <Pill tone="poor" label={t('deleted')} />;
  return <Pill tone={role === 'manager' ? 'cool' : 'neutral'} label={t(role)} />;
}

export function AccountListPage({ page }: { page: AccountPage }) {
  const { site } = usePage();
  const t = useTranslate(translateAccounts);
  const tUi = useTranslate(translateUi);
  const columns: Column<AccountPage['rows'][number]>[] = [
    { header: tUi('name'), render: ({ account }) => <AccountName {...account} /> },
    { header: t('role'), render: ({ account }) => <RolePill {...account} /> },
    site
      ? { header: t('homeSpace'), render: ({ homeSpace }) => homeSpace && formatSpace(homeSpace) }
      : { header: t('site'), render: ({ siteName }) => siteName },
  ];
  return <ListPage t={t} icon="account" page={page} columns={columns} canImport={Boolean(site)} />;
}

interface RestorePageProps {
  form: FormState;
  listPath: string;
  children: ComponentChildren;
}

export function RestorePage({ form, listPath, children }: RestorePageProps) {
  const t = useTranslate(translateAccounts);
  return (
    <Layout
      title={t('restore')}
      description={t('restoreText')}
      parent={{ href: listPath, label: t('list') }}
      isNarrow
    >
      <Card>
        <Form state={form} submitLabel={t('restore')} cancelHref={listPath}>
          {children}
        </Form>
      </Card>
    </Layout>
  );
}
