import type { Context } from '../../../context.js';
import type { CoreServices } from '../../../createCoreServices.js';
import type { DeviceRow } from '../../../db/schema/devices.js';
import type { SpaceRow } from '../../../db/schema/sites.js';
import { getDeviceStatus } from '../../devices/deviceView.js';
import { type ControlledMode, isControlledMode } from '../schemas.js';
import type { AutoModeQueries } from './autoModeQueries.js';
import type { SpaceConditions } from './comfortTarget.js';
import { getUnitPause } from './pauses.js';
import { getPreference } from './preference.js';

/** Gathers what auto mode knows of a space, so that its status and its commands always agree. */
export function createSpaceAssessor(
  { clock }: Context,
  { units }: CoreServices,
  queries: AutoModeQueries
) {
  return {
    /** Returns the conditions, or the cause that pauses the whole space. */
    assessSpace(space: SpaceRow, sensor: DeviceRow | null) {
      const preset = queries.findPreset(space.presetId);
      if (!preset) return 'no_preset';
      if (!isControlledMode(preset.mode)) return 'unsupported_preset';
      if (!sensor) return 'no_sensor';

      const sensorStatus = getDeviceStatus(sensor);
      if (sensorStatus !== 'online') return `sensor_${sensorStatus}` as const;
      const means = queries.findRecentMeans(sensor.id);
      if (!means || means.roomTempC === null) return 'no_temperature';

      return {
        mode: preset.mode,
        presetC: preset.setpointC,
        preference: getPreference(queries.listVotes(space.id, preset.mode), clock.now()),
        roomTempC: means.roomTempC,
        humidityPct: means.humidityPct,
      } satisfies SpaceConditions;
    },

    assessUnits(spaceId: string, mode: ControlledMode) {
      return units.listSpaceUnits(spaceId).map(unit => {
        const history = queries.getUnitHistory(unit.id);
        const pause = getUnitPause(unit, history, mode, clock.now());
        return { unit, history, pause, state: queries.findState(unit.id, mode) };
      });
    },
  };
}
