import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';

import { useAppTheme } from '~common/theme/useAppTheme';

export function NavigationRoot({ children }: PropsWithChildren) {
  const { dark, colors } = useAppTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.primary,
        background: colors.gradientStart,
        card: colors.gradientStart,
        text: colors.text,
        border: colors.border,
        notification: colors.heat,
      },
    }),
    [dark, colors]
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
