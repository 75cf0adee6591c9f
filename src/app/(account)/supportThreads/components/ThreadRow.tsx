import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/Badge";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { CARD_PADDING, radii, spacing } from "@/constants/layout";
import { supportTopicIcons, threadStatusTones } from "@/constants/support";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import type { SupportThread } from "@/lib/api/generated/types.gen";
import { formatRecentTime } from "@/lib/formatDate";

type Props = { thread: SupportThread; onPress: () => void };

export default function ThreadRow({ thread, onPress }: Props): ReactElement {
  const { t } = useTranslation("support");
  const { colors } = useTheme();
  const language = useLanguage();
  const { topic, status, order, hasUnreadReply } = thread;

  const title = [t(`topics.${topic}`), order?.showTitle].filter(Boolean).join(" · ");
  const statusLabel = hasUnreadReply ? t("unread") : t(`statuses.${status}`);
  const lastMessage = thread.messages.at(-1);
  const preview =
    lastMessage?.from === "user" ? `${t("you")}: ${lastMessage.text}` : lastMessage?.text;
  const time = formatRecentTime(thread.updatedAt, language);

  return (
    <Touchable
      aria-label={[title, statusLabel, time, preview].join(", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={[styles.icon, { backgroundColor: colors.linkTint }]}>
        <Icon name={supportTopicIcons[topic]} color="link" />
      </View>
      <View style={styles.content}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text color={hasUnreadReply ? "text" : "textSecondary"} numberOfLines={2}>
          {preview}
        </Text>
        <View style={styles.status}>
          <Badge
            label={statusLabel}
            tone={hasUnreadReply ? "success" : threadStatusTones[status]}
            icon={hasUnreadReply ? "message-circle" : undefined}
          />
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
      </View>
      {hasUnreadReply && <View style={[styles.unreadMark, { backgroundColor: colors.link }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, padding: CARD_PADDING },
  icon: {
    width: 40,
    height: 40,
    borderRadius: radii.md,
    alignItems: "center",
    justifyContent: "center",
  },
  content: { flex: 1, gap: 2 },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: 6,
  },
  unreadMark: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
});
