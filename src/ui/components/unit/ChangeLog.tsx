import { useTranslation } from 'react-i18next';

import { useChangeLog } from '~ui/hooks/useChangeLog';
import { Button } from '~ui/presentation/Button';
import { LoadErrorNotice } from '~ui/presentation/LoadErrorNotice';
import { Notice } from '~ui/presentation/Notice';
import { RowGroup } from '~ui/presentation/RowGroup';
import { SectionLabel } from '~ui/presentation/SectionLabel';
import { ListSkeleton } from '~ui/presentation/Skeleton';

import { ChangeLogRow } from './ChangeLogRow';

export function ChangeLog({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const { entries, errorCode, isOffline, canLoadMore, loadLog, loadMore } = useChangeLog(unitId);

  function renderStatus() {
    if (isOffline) {
      return !entries && <Notice icon="history" tone="muted" message={t('control.log.offline')} />;
    }
    if (errorCode) {
      return (
        <LoadErrorNotice title={t('control.log.failed')} errorCode={errorCode} onRetry={loadLog} />
      );
    }
    if (!entries) return <ListSkeleton rowCount={1} rowHeight={126} />;
    return (
      canLoadMore && <Button variant="text" label={t('control.log.showMore')} onPress={loadMore} />
    );
  }

  return (
    <>
      <SectionLabel>{t('control.log.title')}</SectionLabel>
      {entries?.length === 0 && (
        <Notice
          icon="history"
          tone="muted"
          title={t('control.log.empty')}
          message={t('control.log.emptyDetail')}
        />
      )}
      {entries && entries.length > 0 && (
        <RowGroup>
          {entries.map(entry => (
            <ChangeLogRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      )}
      {renderStatus()}
    </>
  );
}
