export const darkPalette = {
  gradientStart: '#141929',
  gradientEnd: '#1D2748',
  surface: '#273152',
  raisedSurface: '#333F66',
  tonalButton: '#333F66',
  border: '#FFFFFF14',
  text: '#F4F7FD',
  muted: '#AEB9D6',
  primary: '#45CDFB',
  onPrimary: '#0B1B2B',
  heat: '#FF9A57',
  dry: '#C7B0FF',
  fan: '#6FE0D2',
  good: '#5BDFA0',
  fair: '#FFCB57',
  poor: '#FF9AA2',
  switchThumb: '#FFFFFF',
  backdrop: '#05070FB3',
};

export type Palette = typeof darkPalette;

export const lightPalette: Palette = {
  gradientStart: '#F5F8FD',
  gradientEnd: '#E2EAF8',
  surface: '#FFFFFF',
  raisedSurface: '#EDF2FA',
  // `raisedSurface` equals the light gradient, so a button of that colour looks disabled.
  tonalButton: '#D9E7F8',
  border: '#171C2E17',
  text: '#171C2E',
  muted: '#525F85',
  primary: '#06639F',
  onPrimary: '#FFFFFF',
  heat: '#A84300',
  dry: '#6443C2',
  fan: '#066E64',
  good: '#0A6E44',
  fair: '#805800',
  poor: '#B5243A',
  switchThumb: '#FFFFFF',
  backdrop: '#171C2E80',
};

/** A colour that carries a state. `primary` also means cooling, and `poor` also means a fault. */
export type Tone = 'primary' | 'heat' | 'dry' | 'fan' | 'good' | 'fair' | 'poor' | 'muted';

export type ForegroundColor = Tone | 'text' | 'onPrimary';
