import { getTintColor } from '~common/theme/colorMixing';
import { darkPalette, lightPalette } from '~common/theme/palettes';

const MIN_CONTRAST = 4.5;
const TONES = ['primary', 'heat', 'dry', 'fan', 'good', 'fair', 'poor', 'muted'] as const;
const BACKGROUNDS = ['gradientStart', 'gradientEnd', 'surface', 'raisedSurface', 'tonalButton'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('%s palette', (_, palette) => {
  it.each([...TONES, 'text'])('keeps %s readable on every background', foreground => {
    const contrasts = BACKGROUNDS.map(name => getContrast(palette[foreground], palette[name]));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('keeps every tone readable on its own tint', () => {
    const contrasts = TONES.map(tone => getContrast(palette[tone], getTintColor(palette, tone)));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('keeps a button label readable on every tone', () => {
    const contrasts = TONES.map(tone => getContrast(palette.onPrimary, palette[tone]));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
