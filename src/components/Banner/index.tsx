import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { toneColors } from "@/constants/colors";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/constants/layout";
import { fonts } from "@/constants/typography";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFontScale } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";

/** A hex alpha suffix. The border separates a warning from the amber gradient behind it. */
const BORDER_ALPHA = "2E";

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
  const { isLargeText } = useFontScale();
  const { foreground, background } = toneColors[tone];
  const isStacked = isLargeText && action !== undefined;
  useAnnouncement(tone === "error" ? message : undefined);

  return (
    <View
      style={[
        styles.banner,
        isStacked && styles.stacked,
        { backgroundColor: colors[background], borderColor: colors[foreground] + BORDER_ALPHA },
      ]}
    >
      {!isLargeText && <Icon name={icon} size={16} color={foreground} />}
      <Text
        color={foreground}
        role={tone === "error" ? "alert" : undefined}
        style={[styles.message, !isStacked && styles.inlineMessage]}
      >
        {message}
      </Text>
      {value ? (
        <Text variant="bodyStrong" color={foreground} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, !isStacked && styles.inlineAction]}
        >
          <Text
            variant="bodyStrong"
            color={foreground}
            align={isStacked ? "left" : "right"}
            style={styles.actionLabel}
          >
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
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  stacked: { flexDirection: "column", alignItems: "stretch", gap: 0, paddingBottom: spacing.sm },
  inlineMessage: { flex: 1 },
  message: { paddingVertical: 9, fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  value: { fontVariant: ["tabular-nums"] },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  inlineAction: { maxWidth: "40%" },
  actionLabel: { textDecorationLine: "underline" },
});
