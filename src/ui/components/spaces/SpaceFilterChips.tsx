import { useTranslation } from 'react-i18next';

import { selectFloorGroups, type SpaceFilter } from '~features/Monitoring/spaceSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { HorizontalScroller } from '~ui/layouts/HorizontalScroller';
import { Chip } from '~ui/presentation/Chip';

export type ChipFilter = Omit<SpaceFilter, 'query'>;

interface SpaceFilterChipsProps extends ChipFilter {
  onChange: (filter: ChipFilter) => void;
}

export function SpaceFilterChips({
  floor,
  needsAttention = false,
  onChange,
}: SpaceFilterChipsProps) {
  const { t } = useTranslation();
  const floors = useAppSelector(selectFloorGroups);

  return (
    <HorizontalScroller role="radiogroup" aria-label={t('monitoring.spaces.filters')}>
      <Chip
        label={t('monitoring.spaces.all')}
        selected={floor === undefined && !needsAttention}
        onPress={() => onChange({})}
      />
      <Chip
        label={t('monitoring.spaces.needsAttention')}
        selected={needsAttention}
        onPress={() => onChange({ needsAttention: true })}
      />
      {floors.map(group => (
        <Chip
          key={group.floor}
          label={group.floor}
          selected={group.floor === floor}
          onPress={() => onChange({ floor: group.floor })}
        />
      ))}
    </HorizontalScroller>
  );
}
