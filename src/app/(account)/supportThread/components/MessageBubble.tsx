import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import { radii, spacing } from "@/constants/layout";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import type { SupportMessage } from "@/lib/api/generated/types.gen";
import { formatRecentTime } from "@/lib/formatDate";

type Props = { message: SupportMessage };

export default function MessageBubble({ message }: Props): ReactElement {
  const { t } = useTranslation("support");
  const { colors } = useTheme();
  const language = useLanguage();
  const isOwn = message.from === "user";
  const bubbleColors = isOwn
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View accessible style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.staffBubble, bubbleColors]}>
        <Text selectable color={isOwn ? "onAction" : "text"}>
          {message.text}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {`${isOwn ? t("you") : t("team")} · ${formatRecentTime(message.at, language)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "flex-start", gap: spacing.xs },
  ownMessage: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "86%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs },
  staffBubble: { borderBottomLeftRadius: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
});
