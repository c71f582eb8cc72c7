import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ThreadFilter } from '~common/navigation/routes';
import { selectThreadList } from '~features/Feedback/feedbackSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import type { Appearance } from '~ui/presentation/appearances';
import { EmptyState } from '~ui/presentation/EmptyState';
import { ErrorState } from '~ui/presentation/ErrorState';
import { ListSkeleton } from '~ui/presentation/Skeleton';

const EMPTY_APPEARANCES: Record<ThreadFilter, Appearance> = {
  all: { icon: 'message-text-outline', tone: 'primary' },
  open: { icon: 'check-all', tone: 'good' },
  resolved: { icon: 'check-circle-outline', tone: 'primary' },
  dismissed: { icon: 'archive-outline', tone: 'primary' },
};

interface ThreadListPlaceholderProps {
  filter: ThreadFilter;
  onRetry: () => void;
}

/** What the list shows while it has no rows. */
export function ThreadListPlaceholder({ filter, onRetry }: ThreadListPlaceholderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ids, error } = useAppSelector(state => selectThreadList(state, filter));

  if (error) return <ErrorState errorCode={error.code} onRetry={onRetry} />;
  if (!ids) return <ListSkeleton rowCount={4} rowHeight={124} />;

  const composeAction = {
    label: t('feedback.compose.title'),
    onPress: () => navigation.navigate('ComposeFeedback'),
  };
  return (
    <EmptyState
      {...EMPTY_APPEARANCES[filter]}
      title={t(`feedback.list.empty.${filter}.title`)}
      message={t(`feedback.list.empty.${filter}.message`)}
      action={filter === 'all' ? composeAction : undefined}
    />
  );
}
