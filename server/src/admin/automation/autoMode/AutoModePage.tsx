import type { Page } from '../../../db/paging.js';
import type { SpaceRow } from '../../../db/schema/sites.js';
import type { AutoModeStatus } from '../../../modules/automation/schemas.js';
import type { NamedRecord } from '../../records/recordEditor.js';
import { LinkButton } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { PostButton } from '../../ui/Form.js';
import { Layout } from '../../ui/Layout.js';
import { useSitePath, useTranslate } from '../../ui/pageContext.js';
import { PagedTable } from '../../ui/PagedTable.js';
import { Pill } from '../../ui/Pill.js';
import { RecordName } from '../../ui/Table.js';
import { translateAutoModePages } from './translations.js';
import { useAutoModePath } from './useAutoModePath.js';

const STATE_TONES = { off: 'neutral', paused: 'fair', active: 'good' } as const;

interface AutoModeRow {
  space: SpaceRow;
  /** Undefined unless the space's preset cools or heats. */
  preset: NamedRecord | undefined;
  status: AutoModeStatus;
}

function StatusCell({ status }: AutoModeRow) {
  const t = useTranslate(translateAutoModePages);
  return (
    <>
      <Pill tone={STATE_TONES[status.state]} label={t(`state.${status.state}`)} />
      {status.state === 'paused' && <small>{t(`pause.${status.pause.cause}`)}</small>}
      {status.state === 'active' && (
        <small>{t('aiming', { targetC: status.reason.targetC })}</small>
      )}
      {status.state === 'active' && status.presetAdvice && (
        <small>{t(`advice.${status.presetAdvice}`)}</small>
      )}
    </>
  );
}

function SwitchButton({ space, preset }: AutoModeRow) {
  const t = useTranslate(translateAutoModePages);
  const getPath = useAutoModePath();
  if (space.autoMode)
    return <PostButton action={getPath(`/${space.id}/off`)} label={t('turnOff')} />;

  const path = getPath(`/${space.id}`);
  if (!preset) return <LinkButton href={path} label={t('turnOn')} />;
  return <PostButton action={path} label={t('turnOn')} hiddenValues={{ presetId: preset.id }} />;
}

export function AutoModePage({ page }: { page: Page<AutoModeRow> }) {
  const t = useTranslate(translateAutoModePages);
  const getPath = useAutoModePath();
  const getSitePath = useSitePath();
  return (
    <Layout title={t('title')} description={t('description')}>
      <PagedTable
        page={page}
        searchLabel={t('search')}
        columns={[
          {
            header: t('space'),
            render: ({ space: { id, name, floor } }) => (
              <RecordName name={name} detail={floor} href={getPath(`/${id}`)} />
            ),
          },
          { header: t('preset'), render: ({ preset }) => preset?.name },
          { header: t('status'), render: row => <StatusCell {...row} /> },
          { header: '', render: row => <SwitchButton {...row} /> },
        ]}
        emptyState={
          <EmptyState icon="autoMode" text={t('noSpaces')}>
            <LinkButton href={getSitePath('spaces/new')} label={t('addSpace')} variant="primary" />
          </EmptyState>
        }
      />
    </Layout>
  );
}
