export const MISSING_VALUE = '–';

const createNumberFormat = (minimumFractionDigits: number, maximumFractionDigits: number) =>
  // English and Korean use the same separators.
  new Intl.NumberFormat('en-US', { minimumFractionDigits, maximumFractionDigits });

const numberFormats = { 0: createNumberFormat(0, 0), 1: createNumberFormat(1, 1) };
const setpointFormat = createNumberFormat(0, 1);

/** Formats `value` with thousands separators. Null becomes a dash, so it is never read as 0. */
export function formatNumber(value: number | null, fractionDigits: 0 | 1 = 0): string {
  if (value === null) return MISSING_VALUE;
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** fractionDigits;
  // Intl formats -0.04 as "-0.0".
  return numberFormats[fractionDigits].format(roundsToZero ? 0 : value);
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
