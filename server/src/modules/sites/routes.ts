import { createRoute, type Route } from '../../http/route.js';
import { createSharedLoader } from '../../http/sharedJson.js';
import type { DeviceService } from '../devices/deviceService.js';
import type { HistoryService } from '../readings/historyService.js';
import { siteOperations } from './operations.js';
import type { SiteService } from './siteService.js';
import type { SpaceService } from './spaceService.js';

interface Dependencies {
  sites: SiteService;
  spaces: SpaceService;
  devices: DeviceService;
  history: HistoryService;
}

export function createSiteRoutes({ sites, spaces, devices, history }: Dependencies): Route[] {
  const loadSpaces = createSharedLoader(siteId => spaces.listSpaces(siteId));
  const loadDevices = createSharedLoader(siteId => devices.listDevices(siteId));

  return [
    createRoute(siteOperations.listSpaces, ({ user }) => loadSpaces(user.siteId)),
    createRoute(siteOperations.getSpace, ({ user, params }) => ({
      ...spaces.getSpace(user.siteId, params.id),
      outdoorWeather: sites.getOutdoorWeather(user.siteId),
    })),
    createRoute(siteOperations.listReadings, ({ user, params, query }) => {
      const { sensor } = spaces.getSpaceWithSensor(user.siteId, params.id);
      return sensor ? history.listHistory(sensor.id, query.hours) : [];
    }),
    createRoute(siteOperations.listDevices, ({ user }) => loadDevices(user.siteId)),
    createRoute(siteOperations.listPresets, ({ user }) => sites.listPresets(user.siteId)),
  ];
}
