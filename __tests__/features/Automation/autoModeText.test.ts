import { i18n } from '~common/translations/i18n';
import { formatAutoModeReason, formatCurrentReason } from '~features/Automation/autoModeText';

const t = i18n.getFixedT('en');

const createReason = overrides => ({
  targetC: 23.5,
  hotPersonCount: 0,
  coldPersonCount: 0,
  humidity: null,
  roomOffsetC: 0,
  ...overrides,
});

describe('formatAutoModeReason', () => {
  it.each([
    [{ roomOffsetC: 2 }, 'the room was 2 °C too warm'],
    [{ roomOffsetC: -0.8 }, 'the room was 0.8 °C too cool'],
    [{ roomOffsetC: 0.4 }, 'to keep the room at 23.5 °C'],
    [
      { hotPersonCount: 3, coldPersonCount: 1, humidity: 'dry' },
      '3 people felt hot, 1 person felt cold, and the air was dry',
    ],
  ])('formats %j as "%s"', (overrides, expected) => {
    expect(formatAutoModeReason(t, createReason(overrides))).toBe(expected);
  });
});

describe('formatCurrentReason', () => {
  it.each([
    [{}, 'The room is on target'],
    [{ humidity: 'humid' }, 'The air is humid'],
  ])('formats %j as "%s"', (overrides, expected) => {
    expect(formatCurrentReason(t, createReason(overrides))).toBe(expected);
  });
});
