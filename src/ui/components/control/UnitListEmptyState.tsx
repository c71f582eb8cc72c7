import { useTranslation } from 'react-i18next';

import { EmptyState } from '~ui/presentation/EmptyState';

const ICONS = { noMatches: 'magnify', noneRunning: 'power' } as const;

interface UnitListEmptyStateProps {
  reason: keyof typeof ICONS;
  onShowAll: () => void;
}

export function UnitListEmptyState({ reason, onShowAll }: UnitListEmptyStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`control.empty.${reason}.title`)}
      message={t(`control.empty.${reason}.message`)}
      action={{ label: t('control.showAll'), variant: 'tonal', onPress: onShowAll }}
    />
  );
}
