import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Touchable from "@/components/Touchable";
import type { ColorName } from "@/constants/colors";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** "surface" draws a circle behind the icon, for gradients and posters. */
  variant?: "plain" | "surface";
  color?: ColorName;
  hasIndicator?: boolean;
  isDisabled?: boolean;
};

export default function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "plain",
  color = "text",
  hasIndicator = false,
  isDisabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === "surface" && { backgroundColor: colors.surface },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={21} color={color} />
      {hasIndicator && (
        <View
          style={[
            styles.indicator,
            { backgroundColor: colors.danger, borderColor: colors.surface },
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: DISABLED_OPACITY },
  indicator: {
    position: "absolute",
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
