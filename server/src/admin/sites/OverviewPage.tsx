import type { ComponentChildren } from 'preact';

import type { SiteSummary } from '../../modules/registration/siteSummary.js';
import type { Site } from '../../modules/sites/schemas.js';
import { LinkButton } from '../ui/Button.js';
import { Icon, type IconName } from '../ui/Icon.js';
import { Layout } from '../ui/Layout.js';
import { useSitePath, useTranslate } from '../ui/pageContext.js';
import { translateUi } from '../ui/translations.js';
import { SetupChecklist } from './SetupChecklist.js';
import { StatusCounts } from './StatusCounts.js';
import { translateSites } from './translations.js';

interface TileProps {
  section: 'hubs' | 'sensors' | 'controllers' | 'units' | 'spaces' | 'presets' | 'accounts';
  icon: IconName;
  count: number;
  children?: ComponentChildren;
}

function Tile({ section, icon, count, children }: TileProps) {
  const t = useTranslate(translateSites);
  const tUi = useTranslate(translateUi);
  const getPath = useSitePath();
  return (
    <a class="card tile" href={getPath(section)}>
      <span class="tile-label">
        <span class="icon-circle">
          <Icon name={icon} />
        </span>
        {tUi(section)}
      </span>
      <span class="tile-value">{t('count', { count })}</span>
      {children}
    </a>
  );
}

export function OverviewPage({ site, summary }: { site: Site; summary: SiteSummary }) {
  const t = useTranslate(translateSites);
  const getPath = useSitePath();
  const { hubs, sensors, controllers } = summary;
  return (
    <Layout
      title={site.name}
      description={`${site.timezone} · ${site.latitude}, ${site.longitude}`}
      actions={<LinkButton href={getPath('edit')} label={t('editSite')} icon="edit" />}
    >
      <SetupChecklist summary={summary} />
      <div class="tiles">
        <Tile section="hubs" icon="hub" count={hubs.total}>
          <StatusCounts counts={hubs} />
        </Tile>
        <Tile section="sensors" icon="sensor" count={sensors.total}>
          <StatusCounts counts={sensors} />
        </Tile>
        <Tile section="controllers" icon="controller" count={controllers.total}>
          <StatusCounts counts={controllers} />
        </Tile>
        <Tile section="spaces" icon="space" count={summary.spaceCount} />
        <Tile section="units" icon="unit" count={summary.unitCount} />
        <Tile section="presets" icon="preset" count={summary.presetCount} />
        <Tile section="accounts" icon="account" count={summary.accountCount}>
          <small>{t('managers', { count: summary.managerCount })}</small>
        </Tile>
      </div>
    </Layout>
  );
}
