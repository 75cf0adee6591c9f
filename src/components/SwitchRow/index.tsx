import type { ReactElement } from "react";
import { Switch } from "react-native";
import type { IconName } from "@/components/Icon";
import ListRow from "@/components/ListRow";
import { useTheme } from "@/hooks/useTheme";

type Props = {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  icon?: IconName;
  description?: string;
  isDisabled?: boolean;
};

export default function SwitchRow({
  label,
  value,
  onValueChange,
  icon,
  description,
  isDisabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      label={label}
      icon={icon}
      description={description}
      accessory={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          thumbColor={colors.onAction}
          trackColor={{ true: colors.action, false: colors.borderStrong }}
        />
      }
    />
  );
}
