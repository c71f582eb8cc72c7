import { useTranslation } from 'react-i18next';

import { Screen } from '~ui/layouts/Screen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { EmptyState } from '~ui/presentation/EmptyState';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          tone="fair"
          title={t('shell.crash.title')}
          message={t('shell.crash.message')}
          action={{ label: t('shell.crash.restart'), icon: 'restart', onPress: onRestart }}
        />
      </ScrollContent>
    </Screen>
  );
}
