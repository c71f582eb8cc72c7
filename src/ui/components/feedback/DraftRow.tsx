import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasContent } from '~features/Feedback/composerSlice';
import { selectComposer } from '~features/Feedback/feedbackSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Card } from '~ui/presentation/Card';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

/** Leads back to feedback that was left unfinished or could not be sent. */
export function DraftRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, sendError } = useAppSelector(selectComposer);
  if (!draft || !(sendError || hasContent(draft))) return null;

  const tone = sendError ? 'poor' : 'muted';
  return (
    <Card padded={false}>
      <ListRow
        leading={<IconCircle icon="pencil-outline" tone={tone} size={40} />}
        title={t('feedback.list.continueDraft')}
        subtitle={t(sendError ? 'feedback.list.notSent' : 'feedback.list.draft')}
        subtitleColor={tone}
        showChevron
        onPress={() => navigation.navigate('ComposeFeedback')}
      />
    </Card>
  );
}
