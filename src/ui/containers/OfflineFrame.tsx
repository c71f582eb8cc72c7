import { type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '~common/theme/useAppTheme';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { OfflineBanner } from '~ui/components/shell/OfflineBanner';
import { useAppSelector } from '~ui/hooks/useAppSelector';

/** Shows the Offline banner above every screen. While shown, it takes the top safe area. */
export function OfflineFrame({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (isOffline ? { ...insets, top: 0 } : insets),
    [isOffline, insets]
  );

  return (
    <View style={[styles.frame, { backgroundColor: colors.gradientStart }]}>
      {isOffline && <OfflineBanner />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
