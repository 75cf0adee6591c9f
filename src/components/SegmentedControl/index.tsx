import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props<Value extends string> = {
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "price" : "textSecondary";
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.brandTint, borderColor: colors.brand },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={14} color={color} />}
            <Text variant="captionStrong" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 3, borderRadius: radii.md },
  segment: {
    flex: 1,
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: "transparent",
  },
  label: { flexShrink: 1 },
});
