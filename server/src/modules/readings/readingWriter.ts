import type { Database } from '../../db/connection.js';
import { floorToHour } from '../../durations.js';
import type { TimedValues } from './normalizeReadings.js';
import { type Metric, METRICS } from './schemas.js';

const listPerMetric = (toSql: (metric: Metric) => string) => METRICS.map(toSql).join(', ');

const INSERT_READING = `
  INSERT OR IGNORE INTO readings (sensorId, at, tempC, humidityPct, tvocPpb, co2Ppm, pm10, pm25)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?)`;

// SQLite's min() and max() return NULL when either argument is NULL; coalesce keeps the other.
const MERGE_HOUR = `
  INSERT INTO hourly_readings (sensorId, hourAt, ${listPerMetric(name => `${name}Min, ${name}Max, ${name}Sum, ${name}Count`)})
  VALUES (?, ?, ${listPerMetric(() => '?, ?, ?, ?')})
  ON CONFLICT DO UPDATE SET ${listPerMetric(
    name => `
    ${name}Min = coalesce(min(${name}Min, excluded.${name}Min), ${name}Min, excluded.${name}Min),
    ${name}Max = coalesce(max(${name}Max, excluded.${name}Max), ${name}Max, excluded.${name}Max),
    ${name}Sum = ${name}Sum + excluded.${name}Sum,
    ${name}Count = ${name}Count + excluded.${name}Count`
  )}`;

/** Returns minimum, maximum, sum and count of each metric, in the column order of MERGE_HOUR. */
function summarizeHour(readings: TimedValues[]): (number | null)[] {
  const summary: (number | null)[] = [];
  for (const metric of METRICS) {
    let min = Infinity;
    let max = -Infinity;
    let sum = 0;
    let count = 0;
    for (const { [metric]: value } of readings) {
      if (value === null) continue;
      min = Math.min(min, value);
      max = Math.max(max, value);
      sum += value;
      count += 1;
    }
    if (count === 0) summary.push(null, null, 0, 0);
    else summary.push(min, max, sum, count);
  }
  return summary;
}

/** Returns a function that stores readings with their hourly rollup. Call it in a transaction. */
export function createReadingWriter({ $client: sqlite }: Database) {
  const insertReading = sqlite.prepare(INSERT_READING);
  const mergeHour = sqlite.prepare(MERGE_HOUR);

  return (sensorId: string, readings: TimedValues[]): void => {
    const newReadingsByHour = new Map<number, TimedValues[]>();
    for (const reading of readings) {
      const { at, tempC, humidityPct, tvocPpb, co2Ppm, pm10, pm25 } = reading;
      const { changes } = insertReading.run(
        sensorId,
        at,
        tempC,
        humidityPct,
        tvocPpb,
        co2Ppm,
        pm10,
        pm25
      );
      // A redelivered reading must not be counted twice in its hour.
      if (changes === 0) continue;

      const hourAt = floorToHour(at);
      const hourReadings = newReadingsByHour.get(hourAt) ?? [];
      hourReadings.push(reading);
      newReadingsByHour.set(hourAt, hourReadings);
    }
    for (const [hourAt, hourReadings] of newReadingsByHour) {
      mergeHour.run(sensorId, hourAt, summarizeHour(hourReadings));
    }
  };
}
