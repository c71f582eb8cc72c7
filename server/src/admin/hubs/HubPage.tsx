import type { DeviceRow } from '../../db/schema/devices.js';
import { StatusPill } from '../devices/StatusPill.js';
import { translateDevices } from '../devices/translations.js';
import { Banner } from '../ui/Banner.js';
import { LinkButton } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { CopyableValue } from '../ui/CopyableValue.js';
import { PostButton } from '../ui/Form.js';
import { Layout } from '../ui/Layout.js';
import { LocalTime } from '../ui/LocalTime.js';
import { usePage, useSitePath, useTranslate } from '../ui/pageContext.js';
import { translateUi } from '../ui/translations.js';
import type { HubDescription } from './describeHub.js';
import { HubDevices, HubRejections, LastMessage, TopicList } from './HubTraffic.js';
import { translateHubs } from './translations.js';

interface HubPageProps extends HubDescription {
  endpoint: { url: string; isLoopbackOnly: boolean };
  /** Present only on the first view after registration or rotation. */
  secret?: string;
}

function ConnectionCard({ hub, endpoint, topicGroups, lastMessage }: HubPageProps) {
  const { path } = usePage();
  const t = useTranslate(translateHubs);
  const tDevices = useTranslate(translateDevices);
  return (
    <Card title={t('connection')} description={t('connectionText')}>
      <dl class="details">
        <dt>{tDevices('status')}</dt>
        <dd>
          <StatusPill device={hub} /> {hub.lastSeen && <LocalTime at={hub.lastSeen} />}
        </dd>
        <dt>{t('address')}</dt>
        <dd>
          <CopyableValue value={endpoint.url} />
          {endpoint.isLoopbackOnly && <small>{t('loopbackOnly')}</small>}
        </dd>
        <dt>{t('userName')}</dt>
        <dd>
          <CopyableValue value={hub.id} />
        </dd>
        <dt>{t('hubTopics')}</dt>
        <dd>
          <TopicList groups={topicGroups} />
        </dd>
        {lastMessage && (
          <>
            <dt>{t('lastMessage')}</dt>
            <dd>
              <LastMessage {...lastMessage} />
            </dd>
          </>
        )}
      </dl>
      <div class="actions">
        <LinkButton href={`${path}/bridge.yaml`} label={t('bridgeConfig')} icon="download" />
        <LinkButton href={`${path}/secret`} label={t('rotate')} icon="key" />
      </div>
    </Card>
  );
}

export function HubPage(props: HubPageProps) {
  const { path } = usePage();
  const t = useTranslate(translateHubs);
  const tUi = useTranslate(translateUi);
  const getPath = useSitePath();
  return (
    <Layout
      title={props.hub.name}
      parent={{ href: getPath('hubs'), label: t('list') }}
      actions={
        <>
          <LinkButton href={path} label={t('refresh')} icon="refresh" />
          <LinkButton href={`${path}/edit`} label={tUi('edit')} icon="edit" />
        </>
      }
    >
      {props.secret && (
        <Card title={t('secretTitle')}>
          <Banner tone="fair">{t('secretText')}</Banner>
          <CopyableValue value={props.secret} />
        </Card>
      )}
      <ConnectionCard {...props} />
      <HubRejections rejections={props.rejections} />
      <HubDevices devicePage={props.devicePage} />
    </Layout>
  );
}

export function RotateSecretPage({ hub }: { hub: DeviceRow }) {
  const { path } = usePage();
  const t = useTranslate(translateHubs);
  const tUi = useTranslate(translateUi);
  const getPath = useSitePath();
  return (
    <Layout title={t('rotateTitle', { name: hub.name })} isNarrow>
      <Card>
        <Banner tone="fair">{t('rotateWarning')}</Banner>
        <div class="actions">
          <PostButton action={path} label={t('rotate')} icon="key" variant="danger" />
          <LinkButton href={getPath(`hubs/${hub.id}`)} label={tUi('cancel')} />
        </div>
      </Card>
    </Layout>
  );
}
