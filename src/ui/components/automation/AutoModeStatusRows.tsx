import { useTranslation } from 'react-i18next';

import { formatPause } from '~features/Automation/autoModeText';
import type { StoredSpace } from '~features/Site/siteRecords';
import { useTimeLocale } from '~ui/hooks/useTimeLocale';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

import { ActiveStatusRows } from './ActiveStatusRows';
import { LoadErrorRow } from './LoadErrorRow';
import { useAutoModeStatus } from './useAutoModeStatus';

export function AutoModeStatusRows({ space }: { space: StoredSpace }) {
  const { t } = useTranslation();
  const locale = useTimeLocale();
  const { result, isOffline, loadStatus } = useAutoModeStatus(space);

  // A saved status could name a target or a pause that has since ended.
  if (isOffline) {
    return (
      <ListRow
        leading={<IconCircle icon="cloud-off-outline" tone="muted" />}
        title={t('automation.status.offline')}
        titleColor="muted"
      />
    );
  }
  if (result?.ok === false) {
    return (
      <LoadErrorRow
        title={t('automation.status.failed')}
        errorCode={result.error.code}
        onRetry={loadStatus}
      />
    );
  }

  const status = result?.data;
  if (status?.state === 'active') return <ActiveStatusRows status={status} />;
  if (status?.state === 'paused') {
    return (
      <ListRow
        leading={<IconCircle icon="pause" tone="fair" />}
        title={formatPause(t, status.pause, locale)}
        subtitle={t(`automation.resumeHints.${status.pause.cause}`)}
      />
    );
  }
  return (
    <ListRow
      aria-busy
      leading={<IconCircle icon="progress-clock" tone="muted" />}
      title={t('automation.status.loading')}
      titleColor="muted"
    />
  );
}
