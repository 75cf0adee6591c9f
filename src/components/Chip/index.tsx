import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { MIN_TOUCH_SIZE, radii } from "@/constants/layout";
import { fonts } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

type Props = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  size?: "regular" | "compact";
  /** A legend dot before the label. */
  dotColor?: string;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

export default function Chip({
  label,
  onPress,
  isSelected = false,
  size = "regular",
  dotColor,
  trailingIcon,
  accessibilityLabel = label,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isCompact = size === "compact";
  const selectionStyle = isSelected
    ? { backgroundColor: colors.brandTint, borderColor: colors.brand }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isCompact && styles.compact, selectionStyle]}>
        {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        <Text
          variant={isCompact ? "caption" : "body"}
          color={isSelected || isCompact ? "text" : "textSecondary"}
          numberOfLines={1}
          style={[styles.label, { fontFamily: isSelected ? fonts.bold : fonts.medium }]}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding separates wrapped rows when large text makes a chip taller than `MIN_TOUCH_SIZE`.
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingVertical: 3 },
  chip: {
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  compact: { minHeight: 34, gap: 5, paddingHorizontal: 9 },
  label: { flexShrink: 1, minWidth: 0 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
