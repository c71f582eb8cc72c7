import { eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import type { CoreServices } from '../../createCoreServices.js';
import { activeAlerts } from '../../db/schema/alerts.js';
import { type DeviceRow, devices } from '../../db/schema/devices.js';
import { MINUTE_MS, SECOND_MS } from '../../durations.js';
import type { Events } from '../../events.js';
import type { Locale } from '../../translations/locale.js';
import { MAX_SILENCE_MS } from '../devices/deviceService.js';
import type { MetricBands, ReadingEvent } from '../readings/schemas.js';
import type { NotificationContent } from './notificationService.js';
import {
  advanceEpisode,
  isSustained,
  type PoorAirEpisode,
  startEpisode,
} from './poorAirEpisode.js';
import { translateAlert } from './translations.js';

const HUB_LOSS_DELAY_MS = 2 * MINUTE_MS;
const HUB_CHECK_INTERVAL_MS = 10 * SECOND_MS;
/** A fault that clears and returns within this time is not reported again. */
const FAULT_COOLDOWN_MS = 30 * MINUTE_MS;

function describePoorMetrics(locale: Locale, reading: ReadingEvent): string {
  return (Object.keys(reading.metricBands) as (keyof MetricBands)[])
    .filter(metric => reading.metricBands[metric] === 'poor')
    .map(metric =>
      translateAlert(locale, metric, {
        value: Math.round(reading[metric] ?? 0).toLocaleString(locale),
      })
    )
    .join(', ');
}

/** Notifies managers of faults, lost hubs and sustained poor air, once per occurrence. */
export function createAlertService(context: Context, { notifications, spaces }: CoreServices) {
  const { db, clock, events, scheduler, runTransaction } = context;
  const episodeBySpaceId = new Map<string, PoorAirEpisode>();
  const lastFaultByDeviceId = new Map<string, { faultCode: string | null; at: number }>();

  function raiseAlert(siteId: string, subjectId: string, content: NotificationContent): void {
    runTransaction(() => {
      const { changes } = db.insert(activeAlerts).values({ subjectId }).onConflictDoNothing().run();
      if (changes > 0) notifications.notifyManagers(siteId, content);
    });
  }

  function clearAlert(subjectId: string): void {
    db.delete(activeAlerts).where(eq(activeAlerts.subjectId, subjectId)).run();
  }

  function reportFault({ device }: Events['deviceChanged']): void {
    const { id, siteId, name: deviceName, status, faultCode } = device;
    const lastFault = lastFaultByDeviceId.get(id);
    const isRepeated =
      lastFault?.faultCode === faultCode && clock.now() - lastFault.at < FAULT_COOLDOWN_MS;
    if (status !== 'fault' || isRepeated) return;

    lastFaultByDeviceId.set(id, { faultCode, at: clock.now() });
    notifications.notifyManagers(siteId, {
      kind: 'fault',
      target: { screen: 'devices', filter: 'fault' },
      createText: locale => ({
        title: translateAlert(locale, 'faultTitle', { deviceName }),
        body: translateAlert(locale, faultCode ? 'faultBodyWithCode' : 'faultBody', { faultCode }),
      }),
    });
  }

  /** A hub that never connected is not lost, and the server's own downtime does not count. */
  function isHubLost({ isOnline, lastSeen }: DeviceRow, startedAt: number): boolean {
    if (isOnline || lastSeen === null) return false;
    return clock.now() - Math.max(lastSeen, startedAt) >= HUB_LOSS_DELAY_MS;
  }

  function checkHubs(startedAt: number): void {
    for (const hub of db.select().from(devices).where(eq(devices.kind, 'hub')).all()) {
      if (hub.isOnline) clearAlert(hub.id);
      if (!isHubLost(hub, startedAt)) continue;

      raiseAlert(hub.siteId, hub.id, {
        kind: 'hub',
        target: { screen: 'devices', filter: 'offline' },
        createText: locale => ({
          title: translateAlert(locale, 'hubTitle', { deviceName: hub.name }),
          body: translateAlert(locale, 'hubBody'),
        }),
      });
    }
  }

  function checkAir({ siteId, reading }: Events['latestReadingChanged']): void {
    const { spaceId, airQuality } = reading;
    const at = Date.parse(reading.at);
    if (airQuality === null || clock.now() - at > MAX_SILENCE_MS) return;
    // A sensor in fault has no current values, so its readings say nothing about the air.
    if (airQuality === 'poor' && !spaces.getCurrentValues(siteId, spaceId)) return;

    const previous = episodeBySpaceId.get(spaceId);
    const episode = advanceEpisode(previous, at, airQuality === 'poor');
    if (previous && previous.startedAt !== episode?.startedAt) clearAlert(spaceId);
    if (episode) episodeBySpaceId.set(spaceId, episode);
    else episodeBySpaceId.delete(spaceId);
    if (!episode || !isSustained(episode)) return;

    const { name: spaceName, floor } = spaces.getSpaceWithSensor(siteId, spaceId).space;
    raiseAlert(siteId, spaceId, {
      kind: 'airQuality',
      target: { screen: 'space', spaceId },
      createText: locale => ({
        title: translateAlert(locale, 'airTitle', { spaceName, floor }),
        body: translateAlert(locale, 'airBody', { metrics: describePoorMetrics(locale, reading) }),
      }),
    });
  }

  return {
    start(): void {
      const startedAt = clock.now();
      for (const { subjectId } of db.select().from(activeAlerts).all()) {
        episodeBySpaceId.set(subjectId, startEpisode(startedAt));
      }
      events.subscribe('deviceChanged', reportFault);
      events.subscribe('latestReadingChanged', checkAir);
      scheduler.runEvery(HUB_CHECK_INTERVAL_MS, 'check for lost hubs', () => checkHubs(startedAt));
    },
  };
}
