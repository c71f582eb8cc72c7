export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Clamps `value` to ±`limit`. */
export function clampMagnitude(value: number, limit: number): number {
  return clamp(value, -limit, limit);
}
