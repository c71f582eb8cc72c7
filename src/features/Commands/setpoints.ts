export const MIN_SETPOINT_C = 18;
export const MAX_SETPOINT_C = 30;

export const clampSetpoint = (valueC: number) =>
  Math.min(Math.max(valueC, MIN_SETPOINT_C), MAX_SETPOINT_C);

export const roundSetpoint = (valueC: number, stepC: number) =>
  clampSetpoint(Math.round(valueC / stepC) * stepC);

/** Returns the next multiple of `stepC`, also when a wall remote left `setpointC` between two. */
export function getAdjacentSetpoint(setpointC: number, stepC: number, direction: 1 | -1): number {
  const stepIndex = direction === 1 ? Math.floor(setpointC / stepC) : Math.ceil(setpointC / stepC);
  return clampSetpoint((stepIndex + direction) * stepC);
}
