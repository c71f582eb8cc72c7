import { useTranslation } from 'react-i18next';

import type { SpaceFilter } from '~features/Monitoring/spaceSelectors';
import { EmptyState } from '~ui/presentation/EmptyState';

export function NoMatchingSpaces({
  filter,
  onReset,
}: {
  filter: SpaceFilter;
  onReset: () => void;
}) {
  const { t } = useTranslation();
  const isAllClear = filter.needsAttention && filter.query.trim() === '';
  const state = isAllClear ? 'allClear' : 'noMatches';

  return (
    <EmptyState
      icon={isAllClear ? 'leaf' : 'magnify'}
      tone={isAllClear ? 'good' : 'primary'}
      title={t(`monitoring.spaces.${state}.title`)}
      message={t(`monitoring.spaces.${state}.message`)}
      action={{ label: t('monitoring.spaces.showAll'), variant: 'tonal', onPress: onReset }}
    />
  );
}
