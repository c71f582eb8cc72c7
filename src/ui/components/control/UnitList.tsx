import { useMemo, type ReactElement } from 'react';

import { joinDetails } from '~common/format/joinDetails';
import { groupUnitsBySpace, type ListedUnit } from '~features/Commands/unitListSelectors';
import type { Selection } from '~ui/hooks/useSelection';
import { useSiteRefreshControl } from '~ui/hooks/useSiteRefreshControl';
import { GroupedList } from '~ui/presentation/GroupedList';

import { UnitRow } from './UnitRow';

const getUnitKey = (unitId: string) => unitId;

interface UnitListProps {
  units: ListedUnit[];
  selection: Selection;
  isSelecting: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function UnitList({ units, selection, isSelecting, header, emptyState }: UnitListProps) {
  const refreshControl = useSiteRefreshControl();
  const sections = useMemo(
    () =>
      groupUnitsBySpace(units).map(({ id, floor, name, unitIds }) => ({
        key: id,
        label: joinDetails(floor, name),
        data: unitIds,
      })),
    [units]
  );

  return (
    <GroupedList
      sections={sections}
      keyExtractor={getUnitKey}
      renderRow={unitId => (
        <UnitRow
          unitId={unitId}
          isSelected={isSelecting ? selection.selectedIds.has(unitId) : undefined}
          onToggle={selection.toggleIds}
        />
      )}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
