export const spacing = { xs: 4, sm: 8, gap: 10, md: 12, card: 14, screen: 16, lg: 24, xl: 32 };

export const radius = { tile: 10, control: 14, card: 18, sheet: 26, round: 999 };

export const sizes = { touchTarget: 44, button: 48 };

export const motion = { fastMs: 180, slowMs: 300 };

export const DISABLED_OPACITY = 0.45;
