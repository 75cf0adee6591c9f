import { useEffect, type ReactElement } from "react";
import type { StyleProp, ViewStyle, DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radii } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** A pulsing placeholder. Reanimated skips the animation when the system reduces motion. */
export default function Skeleton({
  width = "100%",
  height = 16,
  radius = radii.sm,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        style,
        pulseStyle,
      ]}
    />
  );
}
