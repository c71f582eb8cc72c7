import type { UnitSettings } from '../../src/modules/commands/unitSettings.js';
import { DEMO_SPACES, type DemoSpace, FAULTY_SENSOR, OFFLINE_UNIT_IDS } from '../demoOffice.js';
import type { DailyCycle } from './dailyCycle.js';
import { type RoomParameters, type RoomState, stepRoom } from './roomModel.js';

const TYPICAL_ROOM: Omit<RoomParameters, 'thermostatBiasK'> = {
  airCapacityJPerM2K: 16_000,
  massCapacityJPerM2K: 190_000,
  couplingWPerM2K: 11,
  envelopeWPerM2K: 0.85,
  airChangesPerHour: 1,
  unitCapacityWPerM2: 140,
};

const average = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The demo site's hardware: rooms that respond to their units. It knows nothing of MQTT. */
export function createSimulatedOffice(cycle: DailyCycle, unitSettings: Map<string, UnitSettings>) {
  const roomStates = new Map<string, RoomState>();
  const co2Overrides = new Map<string, number>();
  const faultCodes = new Map([[FAULTY_SENSOR.id, FAULTY_SENSOR.faultCode]]);

  function getRoomState(space: DemoSpace, at: number): RoomState {
    const initialC = cycle.getPastTempC(space, at);
    return roomStates.get(space.id) ?? { airC: initialC, massC: initialC };
  }

  /** Each unit serves an equal share of the floor, and the air mixes after each step. */
  function advanceRoom(space: DemoSpace, at: number): void {
    const room = { ...TYPICAL_ROOM, thermostatBiasK: space.thermostatBiasC };
    const inputs = {
      outdoorC: cycle.getOutdoorTempC(at),
      gainWPerM2: 5 + 18 * cycle.getOccupancy(at),
    };
    const zones = space.units
      .flatMap(({ id }) => unitSettings.get(id) ?? [])
      .map(unit => stepRoom(room, getRoomState(space, at), { ...inputs, unit }));
    roomStates.set(space.id, {
      airC: average(zones.map(zone => zone.airC)),
      massC: average(zones.map(zone => zone.massC)),
    });
  }

  return {
    unitSettings,
    /** By space id. */
    co2Overrides,
    /** By device id. */
    faultCodes,
    getOutdoorTempC: cycle.getOutdoorTempC,

    listReachableUnits: () =>
      [...unitSettings].filter(([unitId]) => !OFFLINE_UNIT_IDS.includes(unitId)),

    advanceRooms(at: number): void {
      DEMO_SPACES.forEach(space => advanceRoom(space, at));
    },

    readSensors(at: number) {
      return DEMO_SPACES.filter(space => !faultCodes.has(space.sensorId)).map(space => {
        const airValues = cycle.getAirValues(space, at);
        const tempC = Number(getRoomState(space, at).airC.toFixed(1));
        const co2Ppm = co2Overrides.get(space.id) ?? airValues.co2Ppm;
        return { sensorId: space.sensorId, reading: { ...airValues, tempC, co2Ppm } };
      });
    },
  };
}

export type SimulatedOffice = ReturnType<typeof createSimulatedOffice>;
