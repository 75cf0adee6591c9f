import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Divider from "@/components/Divider";
import IconRow from "@/components/IconRow";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useLanguage } from "@/hooks/useLanguage";
import type { Order } from "@/lib/api/generated/types.gen";
import { formatVenueDate } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";

type Props = { order: Order };

export default function OrderSummary({ order }: Props): ReactElement {
  const { t } = useTranslation(["checkout", "seatMap"]);
  const language = useLanguage();
  const { performance, seats } = order;

  return (
    <>
      <Card style={styles.performance}>
        <Poster url={performance.posterThumbnailUrl} size={84} />
        <View style={styles.details}>
          <Text variant="showTitle">{performance.showTitle}</Text>
          <IconRow icon="calendar" text={formatVenueDate(performance.startsAt, language)} />
          <IconRow icon="map-pin" text={`${performance.venueName}, ${performance.cityName}`} />
        </View>
      </Card>
      <Card>
        <Text variant="section" role="heading">
          {t("ticketCount", { count: seats.length })}
        </Text>
        {seats.map((seat) => (
          <View key={seat.seatId} accessible style={styles.line}>
            <Text style={styles.lineLabel}>{t("seatMap:seat", seat)}</Text>
            <Text variant="bodyStrong">{formatKzt(seat.priceKzt)}</Text>
          </View>
        ))}
        <Divider />
        <View accessible style={styles.line}>
          <Text variant="section" style={styles.lineLabel}>
            {t("total")}
          </Text>
          <Text variant="price" color="price">
            {formatKzt(order.totalKzt)}
          </Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  performance: { flexDirection: "row", alignItems: "center" },
  details: { flex: 1, gap: spacing.xs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lineLabel: { flex: 1 },
});
