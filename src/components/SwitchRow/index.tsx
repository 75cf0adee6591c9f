import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";
import type { IconName } from "@/components/Icon";
import ListRow from "@/components/ListRow";
import Touchable from "@/components/Touchable";
import { useTheme } from "@/hooks/useTheme";

type Props = {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  icon?: IconName;
  description?: string;
  isDisabled?: boolean;
};

/** The whole row is the control, because the switch alone is under 44 points high. */
export default function SwitchRow({
  label,
  value,
  onValueChange,
  icon,
  description,
  isDisabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        disabled={isDisabled}
        thumbColor={colors.onAction}
        trackColor={{ true: colors.action, false: colors.borderStrong }}
        ios_backgroundColor={colors.borderStrong}
      />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRow label={label} icon={icon} description={description} accessory={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
