import { clamp } from '../../src/clamp.js';
import type { UnitSettings } from '../../src/modules/commands/unitSettings.js';

export const ROOM_STEP_SECONDS = 60;
/** 1.2 kg/m³ × 1005 J/kgK × 2.7 m of ceiling height, per 3600 s. */
const VENTILATION_W_PER_M2_K_PER_AIR_CHANGE = 0.905;
/** The unit reaches full output when its thermostat is this far from the setpoint. */
const PROPORTIONAL_BAND_K = 1;

/** A room as two thermal nodes, air and building mass, per m² of floor. */
export interface RoomParameters {
  airCapacityJPerM2K: number;
  massCapacityJPerM2K: number;
  couplingWPerM2K: number;
  envelopeWPerM2K: number;
  airChangesPerHour: number;
  unitCapacityWPerM2: number;
  /** Air temperature minus what the unit's own thermostat reads. */
  thermostatBiasK: number;
}

export interface RoomState {
  airC: number;
  massC: number;
}

interface RoomInputs {
  outdoorC: number;
  /** People, equipment and sun. */
  gainWPerM2: number;
  unit: Pick<UnitSettings, 'power' | 'mode' | 'setpointC'>;
}

/** The lowest and highest share of its capacity that a unit delivers; negative is cooling. */
const OUTPUT_RANGE_BY_MODE: Record<UnitSettings['mode'], [number, number]> = {
  cool: [-1, 0],
  dry: [-0.4, 0],
  heat: [0, 1],
  auto: [-1, 1],
  fan: [0, 0],
};

function getUnitOutputWPerM2(room: RoomParameters, airC: number, unit: RoomInputs['unit']): number {
  if (!unit.power) return 0;
  const [minShare, maxShare] = OUTPUT_RANGE_BY_MODE[unit.mode];
  const demand = (unit.setpointC - (airC - room.thermostatBiasK)) / PROPORTIONAL_BAND_K;
  return room.unitCapacityWPerM2 * clamp(demand, minShare, maxShare);
}

/** Advances the room by ROOM_STEP_SECONDS. */
export function stepRoom(room: RoomParameters, { airC, massC }: RoomState, inputs: RoomInputs) {
  const unitWPerM2 = getUnitOutputWPerM2(room, airC, inputs.unit);
  const lossWPerM2K =
    room.envelopeWPerM2K + room.airChangesPerHour * VENTILATION_W_PER_M2_K_PER_AIR_CHANGE;
  const toMassWPerM2 = room.couplingWPerM2K * (airC - massC);
  const toAirWPerM2 =
    inputs.gainWPerM2 + unitWPerM2 + lossWPerM2K * (inputs.outdoorC - airC) - toMassWPerM2;
  return {
    airC: airC + (toAirWPerM2 * ROOM_STEP_SECONDS) / room.airCapacityJPerM2K,
    massC: massC + (toMassWPerM2 * ROOM_STEP_SECONDS) / room.massCapacityJPerM2K,
    unitWPerM2,
  };
}
