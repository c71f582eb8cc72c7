import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radius, spacing } from '~common/theme/tokens';
import { useIsScreenFocused } from '~ui/hooks/useIsScreenFocused';
import { useModalEffects } from '~ui/hooks/useModalEffects';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

const MAX_HEIGHT_RATIO = 0.8;

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  // The portal is above every screen, including one that a notification opens.
  const isOpen = useIsScreenFocused() && visible;
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  useModalEffects(isOpen, title);

  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.actions.close')}
        contentContainerStyle={styles.container}
      >
        <Card role="alertdialog" aria-label={title} style={[styles.dialog, { maxHeight }]}>
          <ScrollView contentContainerStyle={styles.text}>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            <AppText color="muted">{message}</AppText>
          </ScrollView>
          <View style={styles.actions}>
            <Button
              variant="outlined"
              label={cancelLabel ?? t('common.actions.cancel')}
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              tone={destructive ? 'poor' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { margin: spacing.lg, shadowOpacity: 0 },
  dialog: { gap: spacing.lg, padding: spacing.lg, borderRadius: radius.sheet },
  text: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  action: { flexGrow: 1 },
});
