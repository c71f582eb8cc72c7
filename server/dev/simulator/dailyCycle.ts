import { DAY_MS, HOUR_MS } from '../../src/durations.js';
import type { DemoSpace } from '../demoOffice.js';

const OUTDOOR_CO2_PPM = 430;

/** The demo day peaks when the server starts, so that the office is busy whenever it is opened. */
export function createDailyCycle(peakAt: number) {
  const getPhase = (at: number) => Math.cos((2 * Math.PI * (at - peakAt)) / DAY_MS);
  /** 0 at night, 1 at the peak. */
  const getOccupancy = (at: number) => Math.max(0, getPhase(at)) ** 1.5;

  return {
    getOccupancy,
    getOutdoorTempC: (at: number) => 27 + 4.2 * getPhase(at),

    getAirValues({ peakCo2Ppm, spaceIndex }: DemoSpace, at: number) {
      const occupancy = getOccupancy(at);
      const drift =
        Math.sin(at / (1.3 * HOUR_MS) + spaceIndex) +
        Math.sin(at / (0.31 * HOUR_MS) + 2 * spaceIndex) / 3;
      const pm25 = 6 + (spaceIndex % 4) + 2 * occupancy + drift;
      return {
        humidityPct: Math.round(44 + (spaceIndex % 5) + (peakCo2Ppm / 250) * occupancy + drift),
        co2Ppm: Math.round(
          OUTDOOR_CO2_PPM + (peakCo2Ppm - OUTDOOR_CO2_PPM) * occupancy + 12 * drift
        ),
        tvocPpb: Math.round(70 + (peakCo2Ppm / 10) * occupancy + 8 * drift),
        pm25: Math.round(pm25),
        pm10: Math.round(pm25 * 1.9),
      };
    },

    /** The room temperature before the simulator started. */
    getPastTempC({ setpointC, thermostatBiasC, spaceIndex }: DemoSpace, at: number): number {
      const elapsedHours = (at - peakAt) / HOUR_MS;
      const drift =
        0.3 * Math.sin(elapsedHours / (1.1 + spaceIndex / 7)) +
        0.4 * Math.sin(elapsedHours / (3 + spaceIndex));
      return setpointC + thermostatBiasC + 0.9 * (getPhase(at) - 1) + drift;
    },
  };
}

export type DailyCycle = ReturnType<typeof createDailyCycle>;
