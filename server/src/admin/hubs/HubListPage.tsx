import type { Page } from '../../db/paging.js';
import type { DeviceRow } from '../../db/schema/devices.js';
import { StatusPill } from '../devices/StatusPill.js';
import { translateDevices } from '../devices/translations.js';
import { ListPage } from '../records/ListPage.js';
import { LocalTime } from '../ui/LocalTime.js';
import { useSitePath, useTranslate } from '../ui/pageContext.js';
import { RecordName } from '../ui/Table.js';
import { translateUi } from '../ui/translations.js';
import { translateHubs } from './translations.js';

export function HubListPage({ page }: { page: Page<DeviceRow> }) {
  const t = useTranslate(translateHubs);
  const tDevices = useTranslate(translateDevices);
  const tUi = useTranslate(translateUi);
  const getPath = useSitePath();
  return (
    <ListPage
      t={t}
      icon="hub"
      page={page}
      columns={[
        {
          header: tUi('name'),
          render: ({ id, name }) => (
            <RecordName name={name} href={getPath(`hubs/${id}`)} detail={id} />
          ),
        },
        { header: tDevices('status'), render: hub => <StatusPill device={hub} /> },
        {
          header: tDevices('lastSeen'),
          render: ({ lastSeen }) => lastSeen && <LocalTime at={lastSeen} />,
        },
      ]}
    />
  );
}
