import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { unitSettingsSchema } from '../../src/modules/commands/unitSettings.js';
import { proposeChange } from '../../src/modules/feedback/proposeChange.js';
import { FEEDBACK_KINDS } from '../../src/modules/feedback/schemas.js';
import { unitSettings } from '../support/arbitraries.js';
import { COOLING } from '../support/liveOffice.js';

const createUnit = overrides => ({
  id: 'unit',
  ...COOLING,
  targetState: null,
  unavailableReason: null,
  ...overrides,
});

describe('proposeChange', () => {
  it.each([
    ['hot', {}, 20, { setpointC: 23 }],
    ['cold', {}, 20, { setpointC: 25 }],
    ['stuffy', {}, 20, { fan: 'high' }],
    ['hot', { setpointC: 18.5 }, 20, { setpointC: 18 }],
    ['hot', { mode: 'dry' }, 28, { setpointC: 23 }],
    ['hot', { mode: 'dry' }, 28.1, { setpointC: 23, mode: 'cool' }],
    ['hot', { mode: 'heat', power: false }, null, { setpointC: 23, mode: 'cool', power: true }],
    ['hot', { mode: 'fan' }, null, { setpointC: 23, mode: 'cool' }],
    ['cold', { power: false }, 5, { setpointC: 25, mode: 'heat', power: true }],
    ['cold', { mode: 'fan' }, 20, { setpointC: 25, fan: 'low' }],
    ['stuffy', { power: false }, 20, { fan: 'high', mode: 'fan', power: true }],
    ['stuffy', { power: false }, 31, { fan: 'high', mode: 'cool', power: true }],
  ])(
    'answers %s on %j at %s °C outdoors with %j',
    (kind, settings, outdoorTempC, expectedChange) => {
      const { proposed } = proposeChange(kind, [createUnit(settings)], outdoorTempC);
      expect(proposed).toEqual({ ...COOLING, ...settings, ...expectedChange });
    }
  );

  it.each([
    ['hot', { setpointC: 18 }, 'at_minimum_setpoint'],
    ['cold', { setpointC: 30 }, 'at_maximum_setpoint'],
    ['cold', { power: false }, 'hot_outdoors'],
    ['stuffy', { fan: 'high' }, 'fan_already_high'],
    ['hot', { unavailableReason: 'controller_fault' }, 'no_available_unit'],
  ])('withholds %s on %j with %s', (kind, settings, withheldCause) => {
    expect(proposeChange(kind, [createUnit(settings)], 31)).toEqual({ withheldCause });
  });

  it.each([
    ['hot', 'highest'],
    ['cold', 'lowest'],
  ])('picks for %s the running unit with the %s setpoint', (kind, expectedId) => {
    const units = [
      createUnit({ id: 'off-high', power: false, setpointC: 29 }),
      createUnit({ id: 'off-low', power: false, setpointC: 19 }),
      createUnit({ id: 'middle' }),
      createUnit({ id: 'lowest', setpointC: 22 }),
      createUnit({ id: 'highest', setpointC: 26 }),
    ];
    expect(proposeChange(kind, units, 20).unitId).toBe(expectedId);
  });

  const proposals = fc
    .tuple(
      fc.constantFrom(...FEEDBACK_KINDS),
      unitSettings,
      fc.option(fc.integer({ min: -20, max: 45 }))
    )
    .map(([kind, settings, outdoorTempC]) => ({
      outdoorTempC,
      ...proposeChange(kind, [createUnit(settings)], outdoorTempC),
    }))
    .filter(outcome => outcome.proposed);

  it('always proposes valid settings that differ from the current ones', () => {
    fc.assert(
      fc.property(proposals, ({ current, proposed }) => {
        expect(unitSettingsSchema.parse(proposed)).not.toEqual(current);
      })
    );
  });

  it('always proposes cool mode above 28 °C outdoors', () => {
    fc.assert(
      fc.property(
        proposals.filter(({ outdoorTempC }) => outdoorTempC > 28),
        ({ proposed }) => {
          expect(proposed.mode).toBe('cool');
        }
      )
    );
  });
});
