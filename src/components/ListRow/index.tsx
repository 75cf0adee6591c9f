import type { ReactElement, ReactNode, ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/Badge";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { CARD_PADDING, DISABLED_OPACITY, spacing } from "@/constants/layout";
import { fonts } from "@/constants/typography";
import { useFontScale } from "@/hooks/useFontScale";

type Props = {
  label: string;
  onPress?: () => void;
  icon?: IconName;
  description?: string;
  value?: string;
  badge?: ComponentProps<typeof Badge>;
  /** Replaces the chevron; `null` removes it. */
  accessory?: ReactNode;
  /** Makes the row a radio option, with a check mark instead of the chevron. */
  isSelected?: boolean;
  /** The row opens a web page. */
  isExternalLink?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

/** A menu entry or option in a `ListCard`, with its own padding. */
export default function ListRow({
  label,
  onPress,
  icon,
  description,
  value,
  badge,
  accessory,
  isSelected,
  isExternalLink = false,
  isDestructive = false,
  isDisabled = false,
}: Props): ReactElement {
  const { isLargeText } = useFontScale();
  const isOption = isSelected !== undefined;
  const actionRole = isExternalLink ? "link" : "button";
  const defaultAccessory = isOption
    ? isSelected && <Icon name="check" color="link" />
    : onPress && (
        <Icon name={isExternalLink ? "external-link" : "chevron-right"} color="textSecondary" />
      );

  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color={isDestructive ? "danger" : "link"} />}
      <View style={styles.content}>
        <Text variant="label" color={isDestructive ? "danger" : "text"}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="label"
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {badge && <Badge {...badge} />}
      {accessory === undefined ? defaultAccessory : accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      role={isOption ? "radio" : actionRole}
      aria-checked={isSelected}
      aria-label={[label, description, value, badge?.label].filter(Boolean).join(", ")}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  content: { flex: 1 },
  value: { maxWidth: "45%", fontFamily: fonts.regular },
  disabled: { opacity: DISABLED_OPACITY },
});
