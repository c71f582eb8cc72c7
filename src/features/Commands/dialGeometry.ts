import { clampSetpoint, MAX_SETPOINT_C, MIN_SETPOINT_C } from './setpoints';

/** A position relative to the dial's centre, with y pointing down. */
export interface Point {
  x: number;
  y: number;
}

const SWEEP_RADIANS = 1.5 * Math.PI;
const RANGE_C = MAX_SETPOINT_C - MIN_SETPOINT_C;
const MIDDLE_C = MIN_SETPOINT_C + RANGE_C / 2;
const RING_TOUCH_TOLERANCE = 26;
const END_CAP_TOLERANCE_C = 0.5;

/** Clockwise from the top of the dial. */
const getAngle = (valueC: number) => ((clampSetpoint(valueC) - MIDDLE_C) / RANGE_C) * SWEEP_RADIANS;

/** Outside the setpoint range for a point in the gap at the bottom. */
const getUnclampedValue = ({ x, y }: Point) =>
  MIDDLE_C + (Math.atan2(x, -y) / SWEEP_RADIANS) * RANGE_C;

export function getDialPoint(valueC: number, radius: number): Point {
  const angle = getAngle(valueC);
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Returns the SVG path along the ring between two temperatures, given in either order. */
export function getArcPath(firstC: number, secondC: number, radius: number): string {
  const [startC, endC] = [Math.min(firstC, secondC), Math.max(firstC, secondC)];
  const [start, end] = [getDialPoint(startC, radius), getDialPoint(endC, radius)];
  const largeArcFlag = getAngle(endC) - getAngle(startC) > Math.PI ? 1 : 0;
  return `M ${start.x} ${start.y} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/** Returns the temperature under a drag. One that overshoots an end never wraps to the other. */
export function getDraggedValue(point: Point, previousC: number): number {
  const valueC = clampSetpoint(getUnclampedValue(point));
  const isAcrossGap = point.y > 0 && Math.abs(valueC - previousC) > RANGE_C / 2;
  return isAcrossGap ? previousC : valueC;
}

/** Returns the temperature under a tap on the ring, or null for a tap anywhere else. */
export function getTappedValue(point: Point, radius: number): number | null {
  const unclampedC = getUnclampedValue(point);
  const valueC = clampSetpoint(unclampedC);
  const isOnRing = Math.abs(Math.hypot(point.x, point.y) - radius) <= RING_TOUCH_TOLERANCE;
  return isOnRing && Math.abs(unclampedC - valueC) <= END_CAP_TOLERANCE_C ? valueC : null;
}
