import { Gesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 6;

/**
 * Reports the position of a tap or a horizontal drag. A vertical drag scrolls the screen, and a
 * horizontal one keeps the touch when the finger drifts up or down.
 */
export function createScrubGesture(onScrub: (x: number) => void) {
  const reportPosition = ({ x }: { x: number }) => onScrub(x);
  return Gesture.Race(
    Gesture.Pan()
      .withTestId('chart-drag')
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
      .runOnJS(true)
      .onUpdate(reportPosition),
    Gesture.Tap()
      .withTestId('chart-tap')
      .maxDistance(ACTIVATION_DISTANCE)
      .runOnJS(true)
      .onStart(reportPosition)
  );
}
