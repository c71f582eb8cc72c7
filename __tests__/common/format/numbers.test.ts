import {
  formatNumber,
  formatPercent,
  formatSetpoint,
  formatTemperature,
} from '~common/format/numbers';

describe('number formats', () => {
  it.each([formatNumber, formatPercent, formatTemperature])('%p shows null as a dash', format => {
    expect(format(null)).toBe('–');
  });

  it('shows zero as a number', () => {
    expect(formatNumber(0)).toBe('0');
  });

  it('separates thousands', () => {
    expect(formatNumber(2140.4)).toBe('2,140');
  });

  it('drops the sign of a value that rounds to zero', () => {
    expect(formatTemperature(-0.04)).toBe('0.0 °C');
  });

  it('shows a decimal only for a half-degree setpoint', () => {
    expect([24, 23.5].map(formatSetpoint)).toEqual(['24 °C', '23.5 °C']);
  });
});
