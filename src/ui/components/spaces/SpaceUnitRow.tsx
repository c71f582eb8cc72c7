import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { AcUnit } from '~common/api/types';
import { joinDetails } from '~common/format/joinDetails';
import { formatSetpoint } from '~common/format/numbers';
import { selectIsManager, selectUnitById } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import {
  DEVICE_STATUS_APPEARANCES,
  MODE_APPEARANCES,
  type Appearance,
} from '~ui/presentation/appearances';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

function describeUnit(t: TFunction, unit: AcUnit): Appearance & { summary: string } {
  if (unit.unavailableReason) {
    const status = unit.unavailableReason === 'controller_fault' ? 'fault' : 'offline';
    return { ...DEVICE_STATUS_APPEARANCES[status], summary: t(`common.deviceStatuses.${status}`) };
  }
  if (!unit.power) return { icon: 'power', tone: 'muted', summary: t('common.power.off') };
  return {
    ...MODE_APPEARANCES[unit.mode],
    summary: joinDetails(
      t(`common.modes.${unit.mode}`),
      formatSetpoint(unit.setpointC),
      t(`common.fanSummaries.${unit.fan}`)
    ),
  };
}

export function SpaceUnitRow({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  const unit = useAppSelector(state => selectUnitById(state, unitId));
  if (!unit) return null;
  const { summary, ...appearance } = describeUnit(t, unit);

  return (
    <ListRow
      leading={<IconCircle {...appearance} />}
      title={unit.name}
      subtitle={summary}
      showChevron={isManager}
      onPress={isManager ? () => navigation.navigate('UnitDetail', { unitId }) : undefined}
    />
  );
}
