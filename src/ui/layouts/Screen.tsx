import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';

import { ScreenOffsetContext } from './ScreenOffsetContext';

interface ScreenProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
}

/** The gradient background of every screen, with safe areas and keyboard avoidance. */
export function Screen({ children, footer, hasTabBar }: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView measures itself against its parent, so the keyboard would cover the
  // content by the height of the offline banner.
  const windowOffset = useContext(ScreenOffsetContext);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={styles.fill}>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset - bottomInset}
        style={styles.fill}
      >
        <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
          <View style={styles.fill}>{children}</View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
