import type { HistoryReading, Metric } from '~common/api/types';

export interface ChartPoint {
  atMs: number;
  value: number;
}

/** Splits a metric's history into unbroken runs, so that no line is drawn across a gap. */
export function splitIntoSegments(readings: HistoryReading[], metric: Metric): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  let segment: ChartPoint[] = [];
  for (const reading of readings) {
    const value = reading[metric];
    if (value === null || reading.isAfterGap) segment = [];
    if (value === null) continue;
    if (segment.length === 0) segments.push(segment);
    segment.push({ atMs: Date.parse(reading.at), value });
  }
  return segments;
}

export function getValueRange(points: ChartPoint[]): [min: number, max: number] {
  const values = points.map(point => point.value);
  return [Math.min(...values), Math.max(...values)];
}

export function findNearestIndex(points: ChartPoint[], atMs: number): number {
  const distances = points.map(point => Math.abs(point.atMs - atMs));
  return distances.indexOf(Math.min(...distances));
}
