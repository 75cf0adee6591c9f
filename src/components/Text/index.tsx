import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { textVariants, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
};

export default function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
