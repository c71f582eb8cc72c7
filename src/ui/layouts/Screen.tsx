import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';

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
  const windowHeight = useSafeAreaFrame().height;
  const [windowOffset, setWindowOffset] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  // KeyboardAvoidingView measures itself against its parent, so the keyboard would cover the
  // footer by the height of the offline banner. measureInWindow would include the transform of
  // the navigator's opening transition.
  function updateWindowOffset({ nativeEvent }: LayoutChangeEvent) {
    if (!hasTabBar) setWindowOffset(windowHeight - nativeEvent.layout.height);
  }

  return (
    <View onLayout={updateWindowOffset} style={styles.fill}>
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
