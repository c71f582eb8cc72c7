import type { Palette, Tone } from './palettes';

const TINT_OPACITY = 0.14;
const CHANNEL_OFFSETS = [1, 3, 5];

const parseChannel = (color: string, offset: number) =>
  parseInt(color.slice(offset, offset + 2), 16);

const formatChannel = (value: number) => Math.round(value).toString(16).padStart(2, '0');

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

/**
 * Returns `tone` at 14% over `surface` as an opaque colour. A translucent tint would fall below
 * 4.5:1 contrast over the light gradient.
 */
export function getTintColor(palette: Palette, tone: Tone): string {
  const channels = CHANNEL_OFFSETS.map(offset =>
    formatChannel(
      parseChannel(palette[tone], offset) * TINT_OPACITY +
        parseChannel(palette.surface, offset) * (1 - TINT_OPACITY)
    )
  );
  return `#${channels.join('')}`;
}
