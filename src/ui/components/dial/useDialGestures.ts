import { useState } from 'react';
import { Gesture, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';

import { getDialPoint, getDraggedValue, getTappedValue } from '~features/Commands/dialGeometry';
import { roundSetpoint } from '~features/Commands/setpoints';

import { getRingRadius } from './DialRing';

export const HANDLE_TARGET_SIZE = 64;

interface DialGestureOptions {
  size: number;
  setpointC: number;
  stepC: number;
  disabled: boolean;
  /** Called each time a drag crosses into another step. */
  onDragStep: () => void;
  onDragEnd: (setpointC: number) => void;
  onTap: (setpointC: number) => void;
}

/**
 * Only the handle starts a drag, so a scroll or back swipe that begins elsewhere on the dial never
 * changes the temperature. The drag activates at the first movement, before either can take it.
 */
export function useDialGestures(options: DialGestureOptions) {
  const { size, setpointC, stepC, disabled, onDragStep, onDragEnd, onTap } = options;
  const radius = getRingRadius(size);
  const [drag, setDrag] = useState<{ startC: number; valueC: number } | null>(null);
  const { startC, valueC } = drag ?? { startC: setpointC, valueC: setpointC };

  function getPointerValue({ translationX, translationY }: PanGestureHandlerEventPayload) {
    const start = getDialPoint(startC, radius);
    return getDraggedValue({ x: start.x + translationX, y: start.y + translationY }, valueC);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('dial-drag')
    .enabled(!disabled)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(() => setDrag({ startC, valueC }))
    .onUpdate(event => {
      const nextC = getPointerValue(event);
      if (roundSetpoint(nextC, stepC) !== roundSetpoint(valueC, stepC)) onDragStep();
      setDrag({ startC, valueC: nextC });
    })
    .onEnd((event, isCompleted) => {
      if (isCompleted) onDragEnd(roundSetpoint(getPointerValue(event), stepC));
    })
    .onFinalize(() => setDrag(null));

  const tapGesture = Gesture.Tap()
    .withTestId('dial-tap')
    .enabled(!disabled)
    .maxDistance(8)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const point = { x: x - size / 2, y: y - size / 2 };
      const handle = getDialPoint(setpointC, radius);
      // Touching the handle off its centre must not move it.
      if (Math.hypot(point.x - handle.x, point.y - handle.y) <= HANDLE_TARGET_SIZE / 2) return;
      const tappedC = getTappedValue(point, radius);
      if (tappedC !== null) onTap(roundSetpoint(tappedC, stepC));
    });

  return { dragGesture, tapGesture, draggedC: drag?.valueC };
}
