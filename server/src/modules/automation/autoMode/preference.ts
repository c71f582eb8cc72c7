import { clampMagnitude } from '../../../clamp.js';
import { DAY_MS, HOUR_MS } from '../../../durations.js';

const VOTE_HALF_LIFE_MS = 30 * DAY_MS;
/** Older votes weigh under a sixteenth and are not loaded. */
export const MAX_VOTE_AGE_MS = 4 * VOTE_HALF_LIFE_MS;
const MIN_VOTE_INTERVAL_MS = 2 * HOUR_MS;
const OFFSET_PER_VOTE_C = 0.3;
/** Keeps a frequent sender from moving the target by more than 0.6 °C. */
const MAX_PERSON_SCORE = 2;
const MAX_PREFERENCE_OFFSET_C = 2;
/** A person is named in the reason while their score is that of one vote within its half-life. */
const MIN_REPORTED_SCORE = 0.5;

export interface Vote {
  personId: string;
  kind: 'hot' | 'cold';
  at: number;
}

export interface Preference {
  offsetC: number;
  hotPersonCount: number;
  coldPersonCount: number;
}

/** One score per person: negative when they felt hot, positive when they felt cold. */
function listPersonScores(votes: Vote[], now: number): number[] {
  const tallies = new Map<string, { score: number; countedAt: number }>();
  // Newest first, so that a correction replaces the vote that it follows.
  for (const { personId, kind, at } of votes.toSorted((left, right) => right.at - left.at)) {
    const { score, countedAt } = tallies.get(personId) ?? { score: 0, countedAt: Infinity };
    if (countedAt - at < MIN_VOTE_INTERVAL_MS) continue;

    const weight = 2 ** (-(now - at) / VOTE_HALF_LIFE_MS);
    tallies.set(personId, { score: score + (kind === 'hot' ? -weight : weight), countedAt: at });
  }
  return [...tallies.values()].map(({ score }) => clampMagnitude(score, MAX_PERSON_SCORE));
}

/** How far from the preset a space's occupants prefer the room to be. */
export function getPreference(votes: Vote[], now: number): Preference {
  const scores = listPersonScores(votes, now);
  const totalScore = scores.reduce((sum, score) => sum + score, 0);
  return {
    offsetC: clampMagnitude(OFFSET_PER_VOTE_C * totalScore, MAX_PREFERENCE_OFFSET_C),
    hotPersonCount: scores.filter(score => score <= -MIN_REPORTED_SCORE).length,
    coldPersonCount: scores.filter(score => score >= MIN_REPORTED_SCORE).length,
  };
}
