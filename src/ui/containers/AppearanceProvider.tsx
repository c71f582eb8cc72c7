import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { darkTheme, lightTheme } from '~common/theme/themes';
import { i18n } from '~common/translations/i18n';

/** Provides the safe area, the translations and the theme of the system's colour scheme. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={theme}>
          <StatusBar style="auto" />
          {children}
        </PaperProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
