import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/components/Icon";
import LineIcon from "@/components/LineIcon";
import Text from "@/components/Text";
import type { ColorName } from "@/constants/colors";
import { spacing } from "@/constants/layout";

type Props = {
  icon: IconName;
  text: string;
  /** A second line; `text` then becomes its bold title. */
  description?: string;
  iconColor?: ColorName;
};

/** A static fact inside a padded `Card`. For a menu entry, use `ListRow`. */
export default function IconRow({
  icon,
  text,
  description,
  iconColor = "textSecondary",
}: Props): ReactElement {
  return (
    <View accessible style={[styles.row, { gap: description ? spacing.md : spacing.sm }]}>
      <LineIcon name={icon} size={description ? 20 : 16} color={iconColor} />
      <View style={styles.content}>
        <Text
          variant={description ? "bodyStrong" : "body"}
          color={description ? "text" : "textSecondary"}
        >
          {text}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  content: { flexShrink: 1 },
});
