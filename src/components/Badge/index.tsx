import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import { toneColors, type Tone } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = { label: string; tone?: Tone; icon?: IconName };

export default function Badge({ label, tone = "neutral", icon }: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <Text variant="captionStrong" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", flexShrink: 1 },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
