import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../src/durations.js';
import { startAutoModeOffice } from './autoModeOffice.js';

const setpoints = fc.integer({ min: 36, max: 60 }).map(halves => halves / 2);

const STEP_HANDLERS = {
  reading: (office, { tempC, humidityPct }) =>
    Object.assign(office.reading, { tempC, humidityPct }),
  feedback: (office, { kind, personCount }) => office.sendVotes(kind, personCount),
  restart: office => office.restartServer(),
  preset: office => office.sendCommand({ action: 'preset', presetId: office.preset.id }),
  async toggle(office) {
    await office.managerClient.put(office.autoModePath).send({ enabled: false });
    await office.enableAutoMode();
  },
};

const steps = fc.record({
  type: fc.constantFrom('reading', 'reading', 'feedback', ...Object.keys(STEP_HANDLERS)),
  tempC: fc.integer({ min: 5, max: 45 }),
  humidityPct: fc.integer({ min: 5, max: 100 }),
  kind: fc.constantFrom('hot', 'cold'),
  personCount: fc.integer({ min: 1, max: 4 }),
  delayMinutes: fc.integer({ min: 0, max: 20 }),
});

function expectWithinLimits(commands, presetC) {
  commands.forEach(({ previous, payload, at }, index) => {
    expect(payload).toEqual({ ...previous, setpointC: payload.setpointC });
    expect(payload.setpointC).toBeGreaterThanOrEqual(Math.max(18, presetC - 2));
    expect(payload.setpointC).toBeLessThanOrEqual(Math.min(30, presetC + 2));
    const previousAt = index === 0 ? -Infinity : Date.parse(commands[index - 1].at);
    expect(Date.parse(at) - previousAt).toBeGreaterThanOrEqual(15 * MINUTE_MS);
  });
}

describe('auto mode limits', () => {
  it('hold for any sequence of readings, feedback and restarts', async () => {
    let commandCount = 0;
    await fc.assert(
      fc.asyncProperty(
        setpoints,
        fc.constantFrom(0.5, 1),
        fc.array(steps, { minLength: 15, maxLength: 25 }),
        async (presetC, setpointStepC, sequence) => {
          const office = await startAutoModeOffice({
            preset: { setpointC: presetC },
            unit: { setpointStepC },
          });
          await office.enableAutoMode();
          for (const step of sequence) {
            await STEP_HANDLERS[step.type](office, step);
            await office.advanceMinutes(step.delayMinutes);
          }
          const commands = office.listAutoCommands();
          await office.server.stop();

          expectWithinLimits(commands, presetC);
          commandCount += commands.length;
        }
      ),
      { numRuns: 10, endOnFailure: true }
    );
    // The limits would also hold for a controller that never acts.
    expect(commandCount).toBeGreaterThan(20);
  });
});
