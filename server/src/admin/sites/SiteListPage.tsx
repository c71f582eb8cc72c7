import type { SiteRegistry } from '../../modules/registration/siteRegistry.js';
import { getSitePath } from '../paths.js';
import { ListPage } from '../records/ListPage.js';
import { useTranslate } from '../ui/pageContext.js';
import { RecordName } from '../ui/Table.js';
import { translateUi } from '../ui/translations.js';
import { StatusCounts } from './StatusCounts.js';
import { translateSites } from './translations.js';

export function SiteListPage({ page }: { page: ReturnType<SiteRegistry['listSites']> }) {
  const t = useTranslate(translateSites);
  const tUi = useTranslate(translateUi);
  return (
    <ListPage
      t={t}
      icon="site"
      page={page}
      columns={[
        {
          header: tUi('name'),
          render: ({ site }) => (
            <RecordName name={site.name} href={getSitePath(site.id)} detail={site.timezone} />
          ),
        },
        {
          header: tUi('hubs'),
          render: ({ hubs }) => (hubs.total > 0 ? <StatusCounts counts={hubs} /> : null),
        },
        { header: tUi('spaces'), render: row => t('count', { count: row.spaceCount }) },
        { header: tUi('units'), render: row => t('count', { count: row.unitCount }) },
        { header: tUi('accounts'), render: row => t('count', { count: row.accountCount }) },
      ]}
    />
  );
}
