import { useTranslation } from 'react-i18next';

import { selectFloorsFromTop } from '~features/Monitoring/spaceSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { RowGroup } from '~ui/presentation/RowGroup';

import { FloorSummaryRow } from './FloorSummaryRow';

export function FloorSummaries() {
  const { t } = useTranslation();
  const floors = useAppSelector(selectFloorsFromTop);

  return (
    <RowGroup label={t('monitoring.dashboard.floorSummaries')}>
      {floors.map(({ floor, items }) => (
        <FloorSummaryRow key={floor} floor={floor} spaceCount={items.length} />
      ))}
    </RowGroup>
  );
}
