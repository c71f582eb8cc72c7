import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import { getTargetC } from '../../src/modules/automation/autoMode/comfortTarget.js';
import { evaluateController } from '../../src/modules/automation/autoMode/controller.js';
import { selectSetpoint } from '../../src/modules/automation/autoMode/setpointLimits.js';

const SPACE = {
  mode: 'cool',
  presetC: 24,
  preference: { offsetC: 0, hotPersonCount: 0, coldPersonCount: 0 },
  roomTempC: 24,
  humidityPct: 50,
};
const UNIT = { setpointC: 24, setpointStepC: 0.5, runTimeMs: HOUR_MS };

/** Runs the controller in a room that is always `biasC` warmer than the setpoint. */
function simulateBiasedRoom(biasC, presetC = 24) {
  let output = { state: undefined, setpointC: presetC };
  for (let index = 0; index < 40; index++) {
    const { state, setpointC } = output;
    const space = { ...SPACE, presetC, roomTempC: setpointC + biasC };
    output = evaluateController(state, space, { ...UNIT, setpointC });
  }
  return output;
}

describe('target', () => {
  it.each([
    ['cool', 62, 23.7],
    ['cool', 95, 23.5],
    ['heat', 18, 24.3],
    ['cool', null, 24],
  ])('in %s mode at %s%% humidity is %s °C', (mode, humidityPct, expectedC) => {
    expect(getTargetC({ ...SPACE, mode, humidityPct })).toBeCloseTo(expectedC);
  });
});

describe('controller', () => {
  it("compensates for the bias of the unit's thermostat", () => {
    expect(simulateBiasedRoom(1.8).setpointC).toBe(22.5);
  });

  it('leaves a room alone that is nearly right', () => {
    expect(simulateBiasedRoom(0.5).setpointC).toBe(24);
  });

  it('learns nothing during the first 30 minutes of a run', () => {
    const unit = { ...UNIT, runTimeMs: 29 * MINUTE_MS };
    const { state } = evaluateController(undefined, { ...SPACE, roomTempC: 30 }, unit);
    expect(state.sensorBiasC).toBe(0);
  });

  it('does not count 18 °C as a limit that another preset would move', () => {
    expect(simulateBiasedRoom(4, 19).state.saturationCount).toBe(0);
  });

  it('restarts the saturation count when the preset changes', () => {
    const { state } = simulateBiasedRoom(4);
    const space = { ...SPACE, presetC: 23, roomTempC: 27 };
    expect(evaluateController(state, space, UNIT).state.saturationCount).toBe(-1);
  });
});

describe('setpoint selection', () => {
  it('keeps the setpoint within the deadband', () => {
    expect(selectSetpoint(23.65, 24, UNIT)).toBe(24);
  });

  it("always gives a multiple of the unit's step, within 2 °C of the preset and 18 to 30", () => {
    const temperatures = fc.integer({ min: 36, max: 60 }).map(halves => halves / 2);
    const rawSetpoints = fc.double({ min: 0, max: 50, noNaN: true });
    fc.assert(
      fc.property(
        rawSetpoints,
        temperatures,
        temperatures,
        fc.constantFrom(0.5, 1),
        (rawC, presetC, initialC, setpointStepC) => {
          const setpointC = Math.floor(initialC / setpointStepC) * setpointStepC;
          const selectedC = selectSetpoint(rawC, presetC, { setpointC, setpointStepC });
          expect(selectedC % setpointStepC).toBe(0);
          expect(selectedC).toBeGreaterThanOrEqual(Math.max(18, presetC - 2));
          expect(selectedC).toBeLessThanOrEqual(Math.min(30, presetC + 2));
        }
      ),
      { numRuns: 1000 }
    );
  });
});
