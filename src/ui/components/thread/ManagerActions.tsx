import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import type { Feedback } from '~common/api/types';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { type Decision, decisionMade } from '~features/Feedback/conversationsSlice';
import { selectConversation } from '~features/Feedback/feedbackSelectors';
import { useAnnouncement } from '~ui/hooks/useAnnouncement';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';
import { ConfirmDialog } from '~ui/presentation/ConfirmDialog';

import { SuggestionCard } from './SuggestionCard';

/** The suggestion with Apply and Dismiss, and manual resolve, for an open thread. */
export function ManagerActions({ thread: { id: feedbackId, suggestion } }: { thread: Feedback }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirmingDismissal, setIsConfirmingDismissal] = useState(false);
  const isOffline = useAppSelector(selectIsOffline);
  const pendingDecision = useAppSelector(
    state => selectConversation(state, feedbackId).pendingDecision
  );
  // The confirmation cannot arrive while offline, so a spinner would never end.
  const isAwaitingUnit = suggestion?.isApplying === true && !isOffline;
  const activeDecision = isAwaitingUnit ? 'apply' : pendingDecision;
  useAnnouncement(isAwaitingUnit ? t('feedback.suggestion.applying') : undefined);

  const getButtonProps = (decision: Decision) => ({
    loading: activeDecision === decision,
    disabled: isOffline || (activeDecision !== null && activeDecision !== decision),
    onPress: () => dispatch(decisionMade({ feedbackId, decision })),
  });
  const resolveProps = { label: t('feedback.thread.resolve'), ...getButtonProps('resolve') };

  if (!suggestion || (suggestion.status !== 'new' && !suggestion.isApplying)) {
    return <Button variant="outlined" icon="check" {...resolveProps} />;
  }

  const isRepeat = suggestion.warnings.some(({ code }) => code === 'recently_applied');
  return (
    <>
      <SuggestionCard suggestion={suggestion}>
        {isRepeat && <Button icon="check" {...resolveProps} />}
        <Row wrap>
          <Button
            variant="outlined"
            label={t('feedback.suggestion.dismiss')}
            {...getButtonProps('dismiss')}
            onPress={() => setIsConfirmingDismissal(true)}
            style={styles.button}
          />
          <Button
            variant={isRepeat ? 'outlined' : 'primary'}
            label={t(isRepeat ? 'feedback.suggestion.applyAnyway' : 'feedback.suggestion.apply')}
            {...getButtonProps('apply')}
            style={styles.button}
          />
        </Row>
        {(isAwaitingUnit || isOffline) && (
          <AppText variant="secondary" color="muted" centered>
            {t(isOffline ? 'feedback.suggestion.offline' : 'feedback.suggestion.applying')}
          </AppText>
        )}
      </SuggestionCard>
      {!isRepeat && <Button variant="text" {...resolveProps} />}
      <ConfirmDialog
        visible={isConfirmingDismissal}
        title={t('feedback.suggestion.dismissConfirmation.title')}
        message={t('feedback.suggestion.dismissConfirmation.message')}
        confirmLabel={t('feedback.suggestion.dismissConfirmation.confirm')}
        onCancel={() => setIsConfirmingDismissal(false)}
        onConfirm={() => {
          setIsConfirmingDismissal(false);
          dispatch(decisionMade({ feedbackId, decision: 'dismiss' }));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
