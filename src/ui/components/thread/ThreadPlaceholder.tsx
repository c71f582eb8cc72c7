import { useTranslation } from 'react-i18next';

import type { ApiError } from '~common/api/apiResult';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { EmptyState } from '~ui/presentation/EmptyState';
import { ErrorState } from '~ui/presentation/ErrorState';
import { Skeleton, SkeletonBlock } from '~ui/presentation/Skeleton';

interface ThreadPlaceholderProps {
  error: ApiError | null;
  onRetry: () => void;
  onBack: () => void;
}

/** Shown until the thread loads, or when it cannot be loaded. */
export function ThreadPlaceholder({ error, onRetry, onBack }: ThreadPlaceholderProps) {
  const { t } = useTranslation();
  const isMissing = error?.code === 'not_found';

  return (
    <ScrollContent>
      {!error && (
        <Skeleton>
          <SkeletonBlock height={44} />
          <SkeletonBlock height={96} width="84%" />
          <SkeletonBlock height={64} width="60%" />
        </Skeleton>
      )}
      {isMissing && (
        <EmptyState
          icon="message-off-outline"
          title={t('feedback.thread.notFound.title')}
          message={t('feedback.thread.notFound.message')}
          action={{
            label: t('common.actions.goBack'),
            variant: 'tonal',
            onPress: onBack,
          }}
        />
      )}
      {error && !isMissing && <ErrorState errorCode={error.code} onRetry={onRetry} />}
    </ScrollContent>
  );
}
