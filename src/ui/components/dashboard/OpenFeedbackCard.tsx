import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '~common/format/numbers';
import { formatDuration } from '~common/format/times';
import { selectFeedbackSummary } from '~features/Feedback/feedbackSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useNow } from '~ui/hooks/useNow';
import { Card } from '~ui/presentation/Card';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { MetricValue } from '~ui/presentation/MetricValue';

export function OpenFeedbackCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { openCount, oldestOpenAt } = useAppSelector(selectFeedbackSummary);

  const subtitle = oldestOpenAt
    ? t('monitoring.dashboard.oldestWaiting', {
        duration: formatDuration(t, nowMs - Date.parse(oldestOpenAt)),
      })
    : t('monitoring.dashboard.noOpenFeedback');

  return (
    <Card padded={false}>
      <ListRow
        leading={<IconCircle icon="message-text" tone={openCount ? 'heat' : 'muted'} />}
        title={t('monitoring.dashboard.openFeedback')}
        subtitle={openCount === null ? undefined : subtitle}
        trailing={<MetricValue value={formatNumber(openCount)} />}
        showChevron
        onPress={() => navigation.navigate('Tabs', { screen: 'FeedbackList' })}
      />
    </Card>
  );
}
