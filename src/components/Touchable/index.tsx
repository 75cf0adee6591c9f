import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { PRESSED_OPACITY } from "@/constants/layout";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A Pressable with the button role and press feedback. */
export default function Touchable({ style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...pressableProps}
    />
  );
}
