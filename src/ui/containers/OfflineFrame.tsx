import { type PropsWithChildren, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '~common/theme/useAppTheme';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { OfflineBanner } from '~ui/components/shell/OfflineBanner';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { ScreenOffsetContext } from '~ui/layouts/ScreenOffsetContext';

/** Shows the Offline banner above every screen. While shown, it takes the top safe area. */
export function OfflineFrame({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const insets = useSafeAreaInsets();
  const [screenOffset, setScreenOffset] = useState(0);
  const screenInsets = useMemo(
    () => (isOffline ? { ...insets, top: 0 } : insets),
    [isOffline, insets]
  );

  return (
    <View style={[styles.frame, { backgroundColor: colors.gradientStart }]}>
      {isOffline && <OfflineBanner />}
      <View onLayout={event => setScreenOffset(event.nativeEvent.layout.y)} style={styles.frame}>
        <ScreenOffsetContext value={screenOffset}>
          <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
        </ScreenOffsetContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
