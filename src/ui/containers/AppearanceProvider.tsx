import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { darkTheme, lightTheme } from '~common/theme/themes';
import { i18n } from '~common/translations/i18n';
import { useSystemReducedMotion } from '~ui/hooks/useSystemReducedMotion';

import { ModalBackground } from './ModalBackground';

/** Provides the safe area, the translations, and the theme that the system's settings ask for. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const schemeTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const isMotionReduced = useSystemReducedMotion();
  const theme = useMemo(
    () => ({ ...schemeTheme, animation: { scale: isMotionReduced ? 0 : 1 } }),
    [schemeTheme, isMotionReduced]
  );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={schemeTheme}>
          {/* PaperProvider resets the animation scale of a custom theme to 1. */}
          <ThemeProvider theme={theme}>
            <StatusBar style="auto" />
            <ModalBackground>{children}</ModalBackground>
          </ThemeProvider>
        </PaperProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
