import { useNavigation } from '@react-navigation/native';

import { selectUnitStatus } from '~features/Commands/commandSelectors';
import type { UnitStatus } from '~features/Commands/unitStatus';
import { selectIsManager } from '~features/Site/siteSelectors';
import { useUnitDescription } from '~ui/components/control/useUnitDescription';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

function UnitSummary({ status }: { status: UnitStatus }) {
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  const { appearance, text, textColor } = useUnitDescription(status);
  const { id: unitId, name } = status.unit;

  return (
    <ListRow
      leading={<IconCircle {...appearance} />}
      title={name}
      subtitle={text}
      subtitleColor={textColor}
      showChevron={isManager}
      onPress={isManager ? () => navigation.navigate('UnitDetail', { unitId }) : undefined}
    />
  );
}

export function SpaceUnitRow({ unitId }: { unitId: string }) {
  const status = useAppSelector(state => selectUnitStatus(state, unitId));
  return status ? <UnitSummary status={status} /> : null;
}
