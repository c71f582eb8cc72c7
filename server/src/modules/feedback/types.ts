import type { UnitSettings } from '../commands/unitSettings.js';
import type { Feedback } from './schemas.js';

export type StoredAttachment = NonNullable<Feedback['attachment']> & {
  /** The random file name in the attachment directory. */
  storageKey: string;
};

export type WithheldCause =
  | 'no_available_unit'
  | 'at_minimum_setpoint'
  | 'at_maximum_setpoint'
  | 'hot_outdoors'
  | 'fan_already_high';

/** Stored as data, so that each reader gets it in their own language. */
export type AssistantMessage =
  | { code: 'withheld'; cause: WithheldCause; co2Ppm: number | null }
  | { code: 'applied'; unitName: string; before: UnitSettings; after: UnitSettings }
  | { code: 'apply_failed'; unitName: string }
  | { code: 'resolved' }
  | { code: 'dismissed' };
