import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

type Props = { children: ReactNode };
type Transform = { scale: number; x: number; y: number };

/** Fills the window. Pinch and double tap zoom around the fingers; a drag pans. */
export default function ZoomableView({ children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  function clampToEdges({ scale, x, y }: Transform): Transform {
    "worklet";
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the content under (`focalX`, `focalY`) in place. */
  function getZoomedTransform(scale: number, focalX: number, focalY: number): Transform {
    "worklet";
    const current = transform.get();
    const growth = 1 - scale / current.scale;
    return clampToEdges({
      scale,
      x: current.x + (focalX - width / 2 - current.x) * growth,
      y: current.y + (focalY - height / 2 - current.y) * growth,
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(getZoomedTransform(scale, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampToEdges({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(scale, x, y)));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
