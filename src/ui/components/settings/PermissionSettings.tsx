import { useTranslation } from 'react-i18next';

import type { Permission, PermissionStatus } from '~common/services/permissionsService';
import type { Tone } from '~common/theme/palettes';
import { PERMISSIONS, selectPermissionStatus } from '~features/Permissions/permissionsSlice';
import { PERMISSION_APPEARANCES } from '~ui/components/permissions/permissionAppearances';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useChangePermission } from '~ui/hooks/useChangePermission';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { RowGroup } from '~ui/presentation/RowGroup';

const STATUS_TONES: Record<PermissionStatus, Tone> = {
  granted: 'good',
  denied: 'fair',
  undetermined: 'muted',
};

function PermissionRow({ permission }: { permission: Permission }) {
  const { t } = useTranslation();
  const status = useAppSelector(state => selectPermissionStatus(state, permission));
  const changePermission = useChangePermission(permission);

  return (
    <ListRow
      leading={<IconCircle icon={PERMISSION_APPEARANCES[permission].icon} tone="muted" />}
      title={t(`permissions.names.${permission}`)}
      subtitle={t(`permissions.statuses.${status}`)}
      subtitleColor={STATUS_TONES[status]}
      showChevron
      onPress={changePermission}
    />
  );
}

export function PermissionSettings() {
  const { t } = useTranslation();
  return (
    <RowGroup label={t('permissions.title')} footnote={t('permissions.footnote')}>
      {PERMISSIONS.map(permission => (
        <PermissionRow key={permission} permission={permission} />
      ))}
    </RowGroup>
  );
}
