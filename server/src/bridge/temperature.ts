export const TEMPERATURE_CONVERTERS: Record<string, (value: number) => number> = {
  '°C': value => value,
  '°F': value => (value - 32) / 1.8,
  K: value => value - 273.15,
};

/** Returns undefined for a missing value or an unknown unit. */
export function convertToCelsius(value: number | undefined, unit: string): number | undefined {
  return value === undefined ? undefined : TEMPERATURE_CONVERTERS[unit]?.(value);
}

export function convertToFahrenheit(celsius: number): number {
  return roundToHundredths(celsius * 1.8 + 32);
}

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
