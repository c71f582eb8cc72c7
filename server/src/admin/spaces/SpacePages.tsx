import type { SpaceRegistry } from '../../modules/registration/spaceRegistry.js';
import { StatusPill } from '../devices/StatusPill.js';
import { ListPage } from '../records/ListPage.js';
import { NameField, TextField } from '../ui/fields.js';
import { useSitePath, useTranslate } from '../ui/pageContext.js';
import { RecordName } from '../ui/Table.js';
import { translateUi } from '../ui/translations.js';
import { translateSpaces } from './translations.js';

export function SpaceFields() {
  const t = useTranslate(translateSpaces);
  return (
    <>
      <NameField errorMessages={{ duplicate: t('duplicateName') }} />
      <TextField name="floor" label={t('floor')} hint={t('floorHint')} />
    </>
  );
}

export function SpaceListPage({ page }: { page: ReturnType<SpaceRegistry['listSpaces']> }) {
  const t = useTranslate(translateSpaces);
  const tUi = useTranslate(translateUi);
  const getPath = useSitePath();
  return (
    <ListPage
      t={t}
      icon="space"
      page={page}
      canImport
      columns={[
        {
          header: tUi('name'),
          render: ({ id, name }) => <RecordName name={name} href={getPath(`spaces/${id}/edit`)} />,
        },
        { header: t('floor'), render: ({ floor }) => floor },
        { header: t('sensor'), render: ({ sensor }) => sensor && <StatusPill device={sensor} /> },
        { header: tUi('units'), render: ({ unitCount }) => unitCount },
      ]}
    />
  );
}
