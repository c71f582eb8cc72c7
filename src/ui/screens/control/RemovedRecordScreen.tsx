import { useTranslation } from 'react-i18next';

import { DetailScreen } from '~ui/layouts/DetailScreen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { EmptyState } from '~ui/presentation/EmptyState';

interface RemovedRecordScreenProps {
  area: 'detail' | 'presets';
  onBack: () => void;
}

/** Replaces a screen whose unit or preset an administrator has deleted. */
export function RemovedRecordScreen({ area, onBack }: RemovedRecordScreenProps) {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t(`control.${area}.title`)} onBack={onBack}>
      <ScrollContent>
        <EmptyState
          icon="air-conditioner"
          title={t(`control.${area}.removedTitle`)}
          message={t(`control.${area}.removedMessage`)}
          action={{ label: t('common.actions.close'), onPress: onBack }}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
