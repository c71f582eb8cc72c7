import { useTranslation } from 'react-i18next';

import { DetailScreen } from '~ui/layouts/DetailScreen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { EmptyState } from '~ui/presentation/EmptyState';

const RECORD_TYPES = {
  space: { icon: 'floor-plan', keyPrefix: 'monitoring.detail' },
  unit: { icon: 'air-conditioner', keyPrefix: 'control.detail' },
  preset: { icon: 'tune-variant', keyPrefix: 'control.presets' },
} as const;

interface RemovedRecordScreenProps {
  recordType: keyof typeof RECORD_TYPES;
  onBack: () => void;
}

/** Replaces a screen whose record an administrator has deleted. */
export function RemovedRecordScreen({ recordType, onBack }: RemovedRecordScreenProps) {
  const { t } = useTranslation();
  const { icon, keyPrefix } = RECORD_TYPES[recordType];
  return (
    <DetailScreen title={t(`${keyPrefix}.title`)} onBack={onBack}>
      <ScrollContent>
        <EmptyState
          icon={icon}
          title={t(`${keyPrefix}.removedTitle`)}
          message={t(`${keyPrefix}.removedMessage`)}
          action={{ label: t('common.actions.goBack'), variant: 'tonal', onPress: onBack }}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
