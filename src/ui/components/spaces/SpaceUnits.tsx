import { useTranslation } from 'react-i18next';

import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { RowGroup } from '~ui/presentation/RowGroup';

import { SpaceUnitRow } from './SpaceUnitRow';

export function SpaceUnits({ unitIds }: { unitIds: string[] }) {
  const { t } = useTranslation();

  return (
    <RowGroup label={t('monitoring.detail.units')}>
      {unitIds.map(unitId => (
        <SpaceUnitRow key={unitId} unitId={unitId} />
      ))}
      {unitIds.length === 0 && (
        <ListRow
          leading={<IconCircle icon="fan-off" tone="muted" />}
          title={t('monitoring.detail.noUnits')}
          titleColor="muted"
        />
      )}
    </RowGroup>
  );
}
