import type { fontAssets } from './fontAssets';

export const fontFamilies = {
  light: 'Roboto_300Light',
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

const { regular, medium, bold } = fontFamilies;

export const typeScale = {
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  headline: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  header: { fontFamily: medium, fontSize: 19, lineHeight: 24, letterSpacing: 0 },
  value: { fontFamily: regular, fontSize: 26, lineHeight: 32, letterSpacing: -0.2 },
  smallValue: { fontFamily: regular, fontSize: 21, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  label: { fontFamily: medium, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  smallLabel: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  captionLabel: { fontFamily: medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
};

export type TextVariant = keyof typeof typeScale;
