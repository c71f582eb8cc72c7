import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { useAnimatedProgress } from '~ui/hooks/useAnimatedProgress';
import { useIsScreenFocused } from '~ui/hooks/useIsScreenFocused';
import { useModalEffects } from '~ui/hooks/useModalEffects';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 80;
const MAX_HEIGHT_RATIO = 0.85;

interface BottomSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  /** Long content needs its own list or scroll view. */
  children: ReactNode;
  footer?: ReactNode;
}

export function BottomSheet({
  visible,
  title,
  subtitle,
  onDismiss,
  children,
  footer,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // The portal is above every screen, including one that a notification opens.
  const isOpen = useIsScreenFocused() && visible;
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const translateY = useAnimatedProgress(isOpen, motion.slowMs).interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  useModalEffects(isOpen, title);

  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.actions.cancel')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            {
              maxHeight,
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + spacing.screen,
              transform: [{ translateY }],
            },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="headline">
                {title}
              </AppText>
              {subtitle && (
                <AppText variant="secondary" color="muted">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.actions.close')}
              onPress={onDismiss}
            />
          </View>
          <View style={styles.content}>{children}</View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { shadowOpacity: 0 },
  sheet: {
    gap: spacing.gap,
    paddingTop: spacing.screen,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1 },
  content: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
