import { useId } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Tone } from '~common/theme/palettes';
import { useAppTheme } from '~common/theme/useAppTheme';
import { getArcPath, getDialPoint } from '~features/Commands/dialGeometry';
import { MAX_SETPOINT_C, MIN_SETPOINT_C } from '~features/Commands/setpoints';

const STROKE_WIDTH = 24;
const TICK_INSET = 22;
const TICK_VALUES_C = Array.from(
  { length: MAX_SETPOINT_C - MIN_SETPOINT_C + 1 },
  (_, index) => MIN_SETPOINT_C + index
);

/** Leaves room for the handle, which grows past the stroke while it is dragged. */
export const getRingRadius = (size: number) => size / 2 - STROKE_WIDTH / 2 - 8;

interface DialRingProps {
  size: number;
  /** Null draws no handle. */
  handleC: number | null;
  roomC: number | null;
  /** The end of the ring at which the unit works hardest; the ring is tinted up to it. */
  activeEndC: number | null;
  tone: Tone;
  isDragging: boolean;
}

export function DialRing({ size, handleC, roomC, activeEndC, tone, isDragging }: DialRingProps) {
  const { colors } = useAppTheme();
  const glowId = useId();
  const radius = getRingRadius(size);
  const color = colors[tone];
  const isActive = tone !== 'muted';
  const isRoomOnArc = isActive && handleC !== null;

  const getCenter = (valueC: number, distance = radius) => {
    const { x, y } = getDialPoint(valueC, distance);
    return { cx: x, cy: y };
  };

  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {isActive && <Circle r={radius} fill={`url(#${glowId})`} />}
      <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
        <Path
          d={getArcPath(MIN_SETPOINT_C, MAX_SETPOINT_C, radius)}
          stroke={colors.muted}
          strokeOpacity={0.22}
        />
        {isRoomOnArc && activeEndC !== null && (
          <Path d={getArcPath(handleC, activeEndC, radius)} stroke={color} strokeOpacity={0.34} />
        )}
        {isRoomOnArc && roomC !== null && (
          <Path d={getArcPath(handleC, roomC, radius)} stroke={color} />
        )}
      </G>
      <G fill={colors.muted} fillOpacity={isDragging ? 0.9 : 0.4}>
        {TICK_VALUES_C.map(valueC => (
          <Circle key={valueC} {...getCenter(valueC, radius - TICK_INSET)} r={1.25} />
        ))}
      </G>
      {roomC !== null && (
        <Circle {...getCenter(roomC)} r={4} fill={isRoomOnArc ? colors.onPrimary : colors.muted} />
      )}
      {handleC !== null && (
        <>
          <Circle {...getCenter(handleC)} r={isDragging ? 19 : 14} fill={color} />
          <Circle {...getCenter(handleC)} r={isDragging ? 14 : 10} fill={colors.switchThumb} />
        </>
      )}
    </Svg>
  );
}
