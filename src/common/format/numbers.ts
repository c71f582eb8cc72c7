export const MISSING_VALUE = '–';

const createNumberFormat = (minimumFractionDigits: number, maximumFractionDigits: number) =>
  // English and Korean use the same separators.
  new Intl.NumberFormat('en-US', { minimumFractionDigits, maximumFractionDigits });

const numberFormats = { 0: createNumberFormat(0, 0), 1: createNumberFormat(1, 1) };
const setpointFormat = createNumberFormat(0, 1);

export function roundNumber(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // Adding 0 turns -0 into 0, which would be formatted as "-0.0".
  return Math.round(value * factor) / factor + 0;
}

/** Formats `value` with thousands separators. Null becomes a dash, so it is never read as 0. */
export function formatNumber(value: number | null, fractionDigits: 0 | 1 = 0): string {
  if (value === null) return MISSING_VALUE;
  // Rounded first, because Hermes on iOS rounds a half to the even digit.
  return numberFormats[fractionDigits].format(roundNumber(value, fractionDigits));
}

/** Formats a measured temperature, such as `26.0 °C`. */
export function formatTemperature(tempC: number | null): string {
  return tempC === null ? MISSING_VALUE : `${formatNumber(tempC, 1)} °C`;
}

/** Formats a setpoint without a trailing zero, such as `24 °C` or `23.5 °C`. */
export function formatSetpoint(setpointC: number): string {
  return `${setpointFormat.format(setpointC)} °C`;
}

export function formatPercent(value: number | null): string {
  return value === null ? MISSING_VALUE : `${formatNumber(value)}%`;
}

/** Formats a temperature where there is no room for the unit, such as `26.0°`. */
export function formatDegrees(tempC: number | null): string {
  return tempC === null ? MISSING_VALUE : `${formatNumber(tempC, 1)}°`;
}
