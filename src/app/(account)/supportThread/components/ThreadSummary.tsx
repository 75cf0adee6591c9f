import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Divider from "@/components/Divider";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { threadStatusTones } from "@/constants/support";
import { useLanguage } from "@/hooks/useLanguage";
import type { SupportThread } from "@/lib/api/generated/types.gen";
import { capitalize } from "@/lib/capitalize";
import { formatVenueDate } from "@/lib/formatDate";

type Props = { thread: SupportThread };

export default function ThreadSummary({ thread }: Props): ReactElement {
  const { t } = useTranslation(["support", "tickets"]);
  const language = useLanguage();
  const { topic, status, order } = thread;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="section" role="heading">
          {t(`topics.${topic}`)}
        </Text>
        <Badge label={t(`statuses.${status}`)} tone={threadStatusTones[status]} />
      </View>
      {order && (
        <>
          <Divider />
          <View>
            <Text variant="showTitle">{order.showTitle}</Text>
            <Text variant="caption" color="textSecondary">
              {`${capitalize(formatVenueDate(order.startsAt, language))} · ${order.cityName}`}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t("tickets:orderNumber", { number: order.number })}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
