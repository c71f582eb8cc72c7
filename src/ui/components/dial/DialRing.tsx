import { useId } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Tone } from '~common/theme/palettes';
import { DISABLED_OPACITY } from '~common/theme/tokens';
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
  disabled: boolean;
}

export function DialRing(props: DialRingProps) {
  const { size, handleC, roomC, activeEndC, tone, isDragging, disabled } = props;
  const { colors, dark } = useAppTheme();
  const glowId = useId();
  const radius = getRingRadius(size);
  const color = colors[tone];
  const isActive = tone !== 'muted';
  const hasColoredArcs = isActive && handleC !== null;
  const trackStroke = { stroke: colors.muted, strokeOpacity: 0.22 };

  const getCenter = (valueC: number, distance = radius) => {
    const { x, y } = getDialPoint(valueC, distance);
    return { cx: x, cy: y };
  };

  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={color} stopOpacity={dark ? 0.2 : 0.09} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {isActive && <Circle r={radius} fill={`url(#${glowId})`} />}
      <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
        {hasColoredArcs && activeEndC !== null ? (
          [MIN_SETPOINT_C, MAX_SETPOINT_C].map(endC => (
            <Path
              key={endC}
              d={getArcPath(handleC, endC, radius)}
              {...(endC === activeEndC ? { stroke: color, strokeOpacity: 0.42 } : trackStroke)}
            />
          ))
        ) : (
          <Path d={getArcPath(MIN_SETPOINT_C, MAX_SETPOINT_C, radius)} {...trackStroke} />
        )}
        {hasColoredArcs && roomC !== null && (
          <Path d={getArcPath(handleC, roomC, radius)} stroke={color} />
        )}
      </G>
      <G fill={colors.muted} fillOpacity={isDragging ? 0.9 : 0.4}>
        {TICK_VALUES_C.map(valueC => (
          <Circle key={valueC} {...getCenter(valueC, radius - TICK_INSET)} r={1.25} />
        ))}
      </G>
      {roomC !== null && (
        <Circle
          {...getCenter(roomC)}
          r={4}
          fill={hasColoredArcs ? colors.onPrimary : colors.muted}
        />
      )}
      {handleC !== null && (
        <G opacity={disabled ? DISABLED_OPACITY : 1}>
          <Circle {...getCenter(handleC)} r={isDragging ? 19 : 14} fill={color} />
          <Circle {...getCenter(handleC)} r={isDragging ? 14 : 10} fill={colors.switchThumb} />
        </G>
      )}
    </Svg>
  );
}
