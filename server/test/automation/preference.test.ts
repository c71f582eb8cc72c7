import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../src/durations.js';
import { getPreference } from '../../src/modules/automation/autoMode/preference.js';

const NOW = 1000 * DAY_MS;
const createVote = (kind, ageMs = 0, personId = 'first') => ({ personId, kind, at: NOW - ageMs });
const getOffsetC = votes => getPreference(votes, NOW).offsetC;

describe('preference', () => {
  it.each([
    ['hot', -0.3],
    ['cold', 0.3],
  ])('moves the target for one %s vote by %s °C', (kind, expectedC) => {
    expect(getOffsetC([createVote(kind)])).toBeCloseTo(expectedC);
  });

  it('halves a vote after 30 days', () => {
    expect(getOffsetC([createVote('hot', 30 * DAY_MS)])).toBeCloseTo(-0.15);
  });

  it("counts only a person's newest vote within two hours", () => {
    expect(getOffsetC([createVote('hot', HOUR_MS), createVote('cold')])).toBeCloseTo(0.3);
  });

  it('counts people, not votes', () => {
    const votes = [
      createVote('hot'),
      createVote('hot', 3 * HOUR_MS),
      createVote('cold', 0, 'second'),
    ];
    expect(getPreference(votes, NOW)).toMatchObject({ hotPersonCount: 1, coldPersonCount: 1 });
  });

  it('lets no sequence of votes from one person move the target by more than 0.6 °C', () => {
    const voteArbitrary = fc
      .tuple(fc.constantFrom('hot', 'cold'), fc.nat(120 * 24))
      .map(([kind, ageHours]) => createVote(kind, ageHours * HOUR_MS));
    fc.assert(
      fc.property(fc.array(voteArbitrary, { size: 'medium' }), votes => {
        expect(Math.abs(getOffsetC(votes))).toBeLessThanOrEqual(0.6);
      })
    );
  });
});
