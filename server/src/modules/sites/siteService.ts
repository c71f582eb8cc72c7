import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { devices } from '../../db/schema/devices.js';
import { presets, sites } from '../../db/schema/sites.js';
import { HOUR_MS } from '../../durations.js';
import { requireRecord } from '../../problem.js';
import { formatTimestamp } from '../../validation.js';
import { AIR_QUALITY_THRESHOLDS } from '../readings/bands.js';
import type { OutdoorWeather, Site } from './schemas.js';

const MAX_WEATHER_AGE_MS = 2 * HOUR_MS;

export function createSiteService({ db, clock, events }: Context) {
  const selectSite = db
    .select()
    .from(sites)
    .where(eq(sites.id, sql.placeholder('siteId')))
    .prepare();

  const getSiteRow = (siteId: string) => requireRecord(selectSite.get({ siteId }), 'site', siteId);

  function discardIfStale(weather: OutdoorWeather | null): OutdoorWeather | null {
    return weather && clock.now() - Date.parse(weather.at) <= MAX_WEATHER_AGE_MS ? weather : null;
  }

  const getOutdoorWeather = (siteId: string) => discardIfStale(getSiteRow(siteId).outdoorWeather);

  return {
    getOutdoorWeather,

    getSite(siteId: string): Site {
      const site = getSiteRow(siteId);
      const hubs = db
        .select({ id: devices.id })
        .from(devices)
        .where(and(eq(devices.siteId, siteId), eq(devices.kind, 'hub')))
        .all();
      return {
        ...site,
        hubIds: hubs.map(hub => hub.id),
        outdoorWeather: discardIfStale(site.outdoorWeather),
        airQualityThresholds: AIR_QUALITY_THRESHOLDS,
      };
    },

    listPresets(siteId: string) {
      return db
        .select()
        .from(presets)
        .where(eq(presets.siteId, siteId))
        .orderBy(presets.name)
        .all();
    },

    getPreset(siteId: string, presetId: string) {
      const isRequestedPreset = and(eq(presets.siteId, siteId), eq(presets.id, presetId));
      return requireRecord(
        db.select().from(presets).where(isRequestedPreset).get(),
        'preset',
        presetId
      );
    },

    recordWeather(siteId: string, report: Omit<OutdoorWeather, 'at'>): void {
      const previous = getOutdoorWeather(siteId);
      const outdoorWeather = { ...report, at: formatTimestamp(clock.now()) };
      db.update(sites).set({ outdoorWeather }).where(eq(sites.id, siteId)).run();

      events.publish('weatherRecorded', {
        siteId,
        tempC: report.tempC,
        previousTempC: previous?.tempC ?? null,
      });

      // Every open app refetches on this event, so a change within one degree does not raise it.
      const isUnchanged =
        previous?.condition === report.condition &&
        Math.round(previous.tempC) === Math.round(report.tempC);
      if (!isUnchanged) events.publish('siteChanged', { siteId });
    },
  };
}

export type SiteService = ReturnType<typeof createSiteService>;
