import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '~common/format/joinDetails';
import { THREAD_FILTERS } from '~common/navigation/routes';
import type { TabScreenProps } from '~common/navigation/screenProps';
import { spacing } from '~common/theme/tokens';
import { selectFeedbackSummary } from '~features/Feedback/feedbackSelectors';
import { selectIsManager } from '~features/Site/siteSelectors';
import { DraftRow } from '~ui/components/feedback/DraftRow';
import { ThreadList } from '~ui/components/feedback/ThreadList';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { TabScreen } from '~ui/layouts/TabScreen';
import { Button } from '~ui/presentation/Button';
import { SegmentedControl } from '~ui/presentation/SegmentedControl';

export function FeedbackListScreen({ navigation, route }: TabScreenProps<'FeedbackList'>) {
  const { t } = useTranslation();
  const isManager = useAppSelector(selectIsManager);
  const { openCount, unreadCount } = useAppSelector(selectFeedbackSummary);
  // An occupant's unread thread is often one that has just been resolved.
  const filter = route.params?.filter ?? (isManager ? 'open' : 'all');

  return (
    <TabScreen
      title={t('feedback.title')}
      subtitle={joinDetails(
        openCount === 0 && t('feedback.list.noneOpen'),
        openCount !== null && openCount > 0 && t('feedback.list.openCount', { count: openCount }),
        unreadCount > 0 && t('feedback.list.unreadCount', { count: unreadCount })
      )}
      trailing={
        <Button
          variant={isManager ? 'tonal' : 'primary'}
          compact
          icon="plus"
          label={t('feedback.list.new')}
          aria-label={t('feedback.list.newFeedback')}
          onPress={() => navigation.navigate('ComposeFeedback')}
        />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={t('feedback.list.filterLabel')}
          options={THREAD_FILTERS.map(value => ({
            value,
            label: t(`feedback.list.filters.${value}`),
          }))}
          value={filter}
          onChange={value => navigation.setParams({ filter: value })}
        />
        <DraftRow />
      </View>
      <ThreadList key={filter} filter={filter} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
});
