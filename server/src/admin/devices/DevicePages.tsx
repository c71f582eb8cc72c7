import type { DevicePage, SpaceDeviceKind } from '../../modules/registration/deviceRegistry.js';
import { ListPage } from '../records/ListPage.js';
import { formatSpace } from '../spaces/spaceOptions.js';
import { NameField, type Option } from '../ui/fields.js';
import { LocalTime } from '../ui/LocalTime.js';
import { useSitePath, useTranslate } from '../ui/pageContext.js';
import { RecordName } from '../ui/Table.js';
import { translateUi } from '../ui/translations.js';
import { ReferenceField } from './ReferenceField.js';
import { StatusPill } from './StatusPill.js';
import { DEVICE_KIND_TRANSLATORS, translateDevices } from './translations.js';

interface DeviceFieldsProps {
  kind: SpaceDeviceKind;
  spaceOptions: Option[];
  hubOptions: Option[];
}

export function DeviceFields({ kind, spaceOptions, hubOptions }: DeviceFieldsProps) {
  const t = useTranslate(translateDevices);
  return (
    <>
      <NameField errorMessages={{ duplicate: t('duplicateName') }} />
      <ReferenceField
        kind="space"
        options={spaceOptions}
        hint={kind === 'sensor' && t('fixedSpace')}
        errorMessages={{ duplicate: t('spaceHasSensor') }}
      />
      <ReferenceField kind="hub" options={hubOptions} />
    </>
  );
}

export function DeviceListPage({ kind, page }: { kind: SpaceDeviceKind; page: DevicePage }) {
  const t = useTranslate(translateDevices);
  const tKind = useTranslate(DEVICE_KIND_TRANSLATORS[kind]);
  const tUi = useTranslate(translateUi);
  const getPath = useSitePath();
  return (
    <ListPage
      t={tKind}
      icon={kind}
      page={page}
      columns={[
        {
          header: tUi('name'),
          render: ({ device: { id, name } }) => (
            <RecordName name={name} href={getPath(`${kind}s/${id}/edit`)} detail={id} />
          ),
        },
        { header: t('space'), render: ({ space }) => formatSpace(space) },
        { header: t('hub'), render: ({ hubName }) => hubName },
        { header: t('status'), render: ({ device }) => <StatusPill device={device} /> },
        {
          header: t('lastSeen'),
          render: ({ device }) => device.lastSeen && <LocalTime at={device.lastSeen} />,
        },
      ]}
    />
  );
}
