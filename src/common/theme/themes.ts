import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { applyOpacity, getTintColor } from './colorMixing';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { fontFamilies } from './typography';

export type AppTheme = MD3Theme & { colors: Palette };

// Each weight is its own font family; a second weight on top of it would be synthesized.
const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});

// Both extend DefaultTheme: importing MD3DarkTheme would bundle every Paper component.
function createTheme(palette: Palette, { dark }: { dark: boolean }): AppTheme {
  return {
    ...DefaultTheme,
    dark,
    fonts,
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      background: palette.gradientStart,
      onBackground: palette.text,
      onSurface: palette.text,
      surfaceVariant: palette.raisedSurface,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: applyOpacity(palette.text, 0.12),
      onSurfaceDisabled: applyOpacity(palette.text, 0.38),
      primaryContainer: getTintColor(palette, 'primary'),
      onPrimaryContainer: palette.primary,
      secondaryContainer: getTintColor(palette, 'primary'),
      onSecondaryContainer: palette.primary,
      error: palette.poor,
      onError: palette.onPrimary,
      outline: applyOpacity(palette.muted, 0.7),
      outlineVariant: palette.border,
      inverseSurface: palette.text,
      inverseOnSurface: palette.surface,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.raisedSurface,
        level5: palette.raisedSurface,
      },
    },
  };
}

export const darkTheme = createTheme(darkPalette, { dark: true });
export const lightTheme = createTheme(lightPalette, { dark: false });
