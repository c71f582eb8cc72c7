import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Both tables are WITHOUT ROWID, which Drizzle cannot express: a migration that rebuilds one must
// add the clause by hand. They have no foreign key, so that deleting a sensor does not stall on its
// history; the retention task removes the rows of deleted sensors.

export const readings = sqliteTable(
  'readings',
  {
    sensorId: text().notNull(),
    at: integer().notNull(),
    tempC: real(),
    humidityPct: real(),
    tvocPpb: real(),
    co2Ppm: real(),
    pm10: real(),
    pm25: real(),
  },
  table => [primaryKey({ columns: [table.sensorId, table.at] })]
);

/** One row per sensor and UTC hour. A metric's mean is `Sum / Count`. */
export const hourlyReadings = sqliteTable(
  'hourly_readings',
  {
    sensorId: text().notNull(),
    hourAt: integer().notNull(),
    tempCMin: real(),
    tempCMax: real(),
    tempCSum: real().notNull(),
    tempCCount: integer().notNull(),
    humidityPctMin: real(),
    humidityPctMax: real(),
    humidityPctSum: real().notNull(),
    humidityPctCount: integer().notNull(),
    tvocPpbMin: real(),
    tvocPpbMax: real(),
    tvocPpbSum: real().notNull(),
    tvocPpbCount: integer().notNull(),
    co2PpmMin: real(),
    co2PpmMax: real(),
    co2PpmSum: real().notNull(),
    co2PpmCount: integer().notNull(),
    pm10Min: real(),
    pm10Max: real(),
    pm10Sum: real().notNull(),
    pm10Count: integer().notNull(),
    pm25Min: real(),
    pm25Max: real(),
    pm25Sum: real().notNull(),
    pm25Count: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.sensorId, table.hourAt] })]
);
