import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { MAX_FONT_SCALE, textVariants, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

/** As in the systems' own text styles, larger sizes scale less, which keeps long words whole. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
  title: 1.5,
  showTitleLarge: 1.5,
  label: 1.75,
};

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
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
