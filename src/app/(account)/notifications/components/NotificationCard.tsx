import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { radii } from "@/constants/layout";
import { TOPIC_ICONS } from "@/constants/topicIcons";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import type { InboxNotification } from "@/lib/api/generated/types.gen";
import { formatRecentTime } from "@/lib/formatDate";

const ICON_CIRCLE_SIZE = 40;
const DOT_SIZE = 10;

type Props = { notification: InboxNotification; onPress: () => void };

export default function NotificationCard({ notification, onPress }: Props): ReactElement {
  const { t } = useTranslation("notifications");
  const { colors } = useTheme();
  const { topic, title, body, isRead, createdAt } = notification;
  const time = formatRecentTime(createdAt, useLanguage());
  const labelParts = isRead ? [title, body, time] : [t("inbox.unread"), title, body, time];

  return (
    <Touchable aria-label={labelParts.join(", ")} onPress={onPress}>
      <Card style={styles.card}>
        <View
          style={[
            styles.iconCircle,
            { backgroundColor: isRead ? colors.surfaceMuted : colors.brandTint },
          ]}
        >
          <Icon
            name={topic ? TOPIC_ICONS[topic] : "calendar"}
            color={isRead ? "textSecondary" : "price"}
          />
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text color={isRead ? "textSecondary" : "text"}>{body}</Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        <View style={[styles.dot, !isRead && { backgroundColor: colors.link }]} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1, gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginTop: 6, borderRadius: radii.pill },
});
