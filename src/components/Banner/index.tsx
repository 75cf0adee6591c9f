import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { toneColors } from "@/constants/colors";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/constants/layout";
import { fonts } from "@/constants/typography";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

type BannerTone = "info" | "warning" | "success" | "error";

type Props = {
  message: string;
  tone?: BannerTone;
  icon?: IconName;
  /** Bold text at the end, such as a countdown. */
  value?: string;
  action?: { label: string; onPress: () => void };
};

const toneIcons: Record<BannerTone, IconName> = {
  info: "info",
  warning: "alert-triangle",
  success: "check-circle",
  error: "alert-circle",
};

export default function Banner({
  message,
  tone = "info",
  icon = toneIcons[tone],
  value,
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(tone === "error" ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={16} color={foreground} />
      <Text color={foreground} role={tone === "error" ? "alert" : undefined} style={styles.message}>
        {message}
      </Text>
      {value ? (
        <Text variant="bodyStrong" color={foreground} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: 10, fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  value: { fontVariant: ["tabular-nums"] },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "40%",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
});
