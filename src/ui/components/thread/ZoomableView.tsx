import { type PropsWithChildren, useMemo } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

function createZoom(width: number, height: number) {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  const current = { scale: 1, x: 0, y: 0 };

  function setTransform(newScale: number, x: number, y: number) {
    current.scale = clamp(newScale, 1, MAX_SCALE);
    const overflowRatio = (current.scale - 1) / 2;
    current.x = clamp(x, -width * overflowRatio, width * overflowRatio);
    current.y = clamp(y, -height * overflowRatio, height * overflowRatio);
    scale.setValue(current.scale);
    offset.setValue(current);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        setTransform(current.scale * scaleChange, current.x, current.y)
      ),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        setTransform(current.scale, current.x + changeX, current.y + changeY)
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onEnd(() => setTransform(current.scale > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0))
  );
  return { gesture, transform: [...offset.getTranslateTransform(), { scale }] };
}

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableView({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const { gesture, transform } = useMemo(() => createZoom(width, height), [width, height]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.content, { transform }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { justifyContent: 'center', pointerEvents: 'none' },
});
