import { i18n } from '~common/translations/i18n';
import { createCommandLog, createSettings } from '~dev/commandFactories';
import { formatLogChange, formatLogSource } from '~features/Commands/changeLogText';

const OFF = createSettings({ power: false });

describe('formatLogChange', () => {
  it.each([
    ['Turned off', { action: 'power', payload: OFF }],
    ['Turn off', { action: 'power', payload: OFF, result: 'timeout' }],
    ['Summer preset', { action: 'preset', presetName: 'Summer' }],
    ['24 → 23.5 °C', { payload: createSettings({ setpointC: 23.5 }) }],
    ['Auto fan → High fan', { payload: createSettings({ fan: 'high' }) }],
    ['Turned on · Cool → Heat', { previous: OFF, payload: createSettings({ mode: 'heat' }) }],
    ['Cool · 24 °C · Auto fan', {}],
  ])('formats "%s"', (expectedText, entry) => {
    expect(formatLogChange(i18n.t, createCommandLog(entry))).toBe(expectedText);
  });
});

describe('formatLogSource', () => {
  const colleague = { userId: 'user-2', userName: 'Night manager' };

  it.each([
    ['You', { userId: 'user-1', userName: 'Test manager' }],
    ['Night manager', colleague],
    ['Deleted account', { userId: 'user-3', userName: null }],
    ['Applied suggestion · Night manager', { source: 'suggestion', ...colleague }],
    ['Wall remote', { source: 'external' }],
    ['Schedule · Weekday start', { source: 'schedule', scheduleName: 'Weekday start' }],
    ['Auto mode', { source: 'auto' }],
  ])('formats "%s"', (expectedText, entry) => {
    expect(formatLogSource(i18n.t, createCommandLog(entry), 'user-1')).toBe(expectedText);
  });
});
