import fc from 'fast-check';

import { FAN_SPEEDS, MODES } from '../../src/modules/commands/unitSettings.js';

export const unitSettings = fc.record({
  power: fc.boolean(),
  mode: fc.constantFrom(...MODES),
  setpointC: fc.integer({ min: 36, max: 60 }).map(halfDegrees => halfDegrees / 2),
  fan: fc.constantFrom(...FAN_SPEEDS),
});
