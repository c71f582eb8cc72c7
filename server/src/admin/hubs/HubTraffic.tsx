import { StatusPill } from '../devices/StatusPill.js';
import { DEVICE_KIND_TRANSLATORS } from '../devices/translations.js';
import { formatSpace } from '../spaces/spaceOptions.js';
import { LinkButton } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { EmptyState } from '../ui/EmptyState.js';
import { LocalTime } from '../ui/LocalTime.js';
import { useSitePath, useTranslate } from '../ui/pageContext.js';
import { PagedTable } from '../ui/PagedTable.js';
import { RecordName, Table } from '../ui/Table.js';
import { translateUi } from '../ui/translations.js';
import type { HubDescription, TopicGroup } from './describeHub.js';
import { translateHubs } from './translations.js';

export function TopicList({ groups }: { groups: TopicGroup[] }) {
  return groups.map(({ unitName, topics }) => (
    <div class="topics">
      {unitName && <small>{unitName}</small>}
      {topics.map(topic => (
        <code>{topic}</code>
      ))}
    </div>
  ));
}

export function LastMessage({ at, payload }: { at: number; payload: string }) {
  return (
    <>
      <small>
        <LocalTime at={at} />
      </small>
      <code class="code-block">{payload}</code>
    </>
  );
}

export function HubDevices({ devicePage }: Pick<HubDescription, 'devicePage'>) {
  const t = useTranslate(translateHubs);
  const tUi = useTranslate(translateUi);
  const tSensor = useTranslate(DEVICE_KIND_TRANSLATORS.sensor);
  const tController = useTranslate(DEVICE_KIND_TRANSLATORS.controller);
  const getPath = useSitePath();
  return (
    <PagedTable
      title={t('devices')}
      page={devicePage}
      searchLabel={t('deviceSearch')}
      emptyState={
        <EmptyState icon="sensor" text={t('noDevices')}>
          <LinkButton href={getPath('sensors/new')} label={tSensor('create')} icon="add" />
          <LinkButton href={getPath('controllers/new')} label={tController('create')} icon="add" />
        </EmptyState>
      }
      columns={[
        {
          header: tUi('name'),
          render: ({ device, space }) => (
            <>
              <RecordName name={device.name} detail={formatSpace(space)} />
              <StatusPill device={device} />
            </>
          ),
        },
        { header: t('topics'), render: row => <TopicList groups={row.topicGroups} /> },
        {
          header: t('lastMessage'),
          render: ({ lastMessage }) => lastMessage && <LastMessage {...lastMessage} />,
        },
      ]}
    />
  );
}

export function HubRejections({ rejections }: Pick<HubDescription, 'rejections'>) {
  const t = useTranslate(translateHubs);
  if (rejections.length === 0) {
    return <Card title={t('rejections')} description={t('noRejections')} />;
  }
  return (
    <Card title={t('rejections')} description={t('rejectionsText')}>
      <Table
        rows={rejections}
        columns={[
          { header: t('time'), render: ({ at }) => <LocalTime at={at} /> },
          { header: t('cause'), render: ({ cause }) => <span class="field-error">{cause}</span> },
          {
            header: t('message'),
            render: ({ topic, payload }) => (
              <>
                <code>{topic}</code>
                <code class="code-block">{payload}</code>
              </>
            ),
          },
        ]}
      />
    </Card>
  );
}
