import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { selectFloorGroups, type SpaceFilter } from '~features/Monitoring/spaceSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useReducedMotion } from '~ui/hooks/useReducedMotion';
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
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const floors = useAppSelector(selectFloorGroups);
  const scrollerRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState(new Map<string, number>());
  const selectedOffset = floor === undefined ? 0 : (chipOffsets.get(floor) ?? 0);

  // A floor chosen on the dashboard may be far outside the visible part of the row.
  useEffect(() => {
    const x = Math.max(0, selectedOffset - width / 2);
    scrollerRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedOffset, width]);

  const saveChipOffset = (chipFloor: string, offset: number) =>
    setChipOffsets(offsets => new Map(offsets).set(chipFloor, offset));

  return (
    <HorizontalScroller
      ref={scrollerRef}
      role="radiogroup"
      aria-label={t('monitoring.spaces.filters')}
    >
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
        <View
          key={group.floor}
          onLayout={({ nativeEvent }) => saveChipOffset(group.floor, nativeEvent.layout.x)}
        >
          <Chip
            label={group.floor}
            selected={group.floor === floor}
            onPress={() => onChange({ floor: group.floor })}
          />
        </View>
      ))}
    </HorizontalScroller>
  );
}
