import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import type { ColorName } from "@/constants/colors";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii, spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";

type Variant = "primary" | "secondary" | "link" | "danger";

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: "regular" | "compact";
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const variantColors: Record<
  Variant,
  { content: ColorName; fill?: ColorName; outline?: ColorName }
> = {
  primary: { content: "onAction", fill: "action" },
  secondary: { content: "link", fill: "surface", outline: "border" },
  link: { content: "link" },
  danger: { content: "onAction", fill: "dangerFill" },
};

export default function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useFontScale();
  const { content, fill, outline } = variantColors[variant];
  const isCompact = size === "compact" || variant === "link";

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: 1, borderColor: colors[outline] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[content]} aria-hidden />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} size={18} color={content} />}
      <Text
        variant={isCompact ? "bodyStrong" : "button"}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
