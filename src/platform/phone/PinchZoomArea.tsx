import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { ZoomAreaProps } from '../types';

const MAX_SCALE = 6;

export function PinchZoomArea({ zoom, children }: ZoomAreaProps): ReactNode {
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });
  const size = useSharedValue({ width: 0, height: 0 });

  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    const [maxX, maxY] = [size.get().width * overflowRatio, size.get().height * overflowRatio];
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch().onChange((event) =>
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
  );
  const pan = Gesture.Pan().onChange((event) =>
    offset.set(clampOffset(offset.get().x + event.changeX, offset.get().y + event.changeY)),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  // Its own gesture root lets the area work inside a modal, which Android renders in another window.
  return (
    <GestureHandlerRootView
      style={styles.viewport}
      onLayout={(event) => size.set(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <Animated.View style={[styles.viewport, transformStyle]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
