import type { Tone } from '~common/theme/palettes';

import type { IconName } from './Icon';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const BAND_APPEARANCES = {
  good: { icon: 'leaf', tone: 'good' },
  fair: { icon: 'alert-circle-outline', tone: 'fair' },
  poor: { icon: 'alert', tone: 'poor' },
} satisfies Record<string, Appearance>;

export const MODE_APPEARANCES = {
  cool: { icon: 'snowflake', tone: 'primary' },
  heat: { icon: 'fire', tone: 'heat' },
  dry: { icon: 'water-percent', tone: 'dry' },
  fan: { icon: 'fan', tone: 'fan' },
  auto: { icon: 'thermostat-auto', tone: 'good' },
} satisfies Record<string, Appearance>;

export const FEEDBACK_KIND_APPEARANCES = {
  hot: { icon: 'fire', tone: 'heat' },
  cold: { icon: 'snowflake', tone: 'primary' },
  stuffy: { icon: 'weather-windy', tone: 'dry' },
} satisfies Record<string, Appearance>;

export const DEVICE_STATUS_APPEARANCES = {
  online: { icon: 'check', tone: 'good' },
  offline: { icon: 'cloud-off-outline', tone: 'muted' },
  fault: { icon: 'wrench', tone: 'poor' },
} satisfies Record<string, Appearance>;
