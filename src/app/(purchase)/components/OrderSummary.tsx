import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import { useLanguage } from "@/hooks/useLanguage";
import type { Order } from "@/lib/api/generated/types.gen";
import { capitalize } from "@/lib/capitalize";
import { formatVenueDate } from "@/lib/formatDate";
import SeatPrices from "./SeatPrices";

type Props = { order: Order };

export default function OrderSummary({ order }: Props): ReactElement {
  const { t } = useTranslation(["checkout", "tickets"]);
  const language = useLanguage();
  const { isLargeText } = useFontScale();
  const { performance, seats } = order;

  return (
    <>
      <Card style={styles.performance}>
        {!isLargeText && <Poster url={performance.posterThumbnailUrl} size={64} />}
        <View style={styles.details}>
          <Text variant="showTitle">{performance.showTitle}</Text>
          <IconRow
            icon="calendar"
            text={capitalize(formatVenueDate(performance.startsAt, language))}
          />
          <IconRow icon="map-pin" text={`${performance.venueName}, ${performance.cityName}`} />
        </View>
      </Card>
      <Card>
        <Text variant="section" role="heading">
          {t("tickets:ticketCount", { count: seats.length })}
        </Text>
        <SeatPrices seats={seats} totalLabel={t("total")} totalKzt={order.totalKzt} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  performance: { flexDirection: "row", alignItems: "flex-start" },
  details: { flex: 1, gap: spacing.xs },
});
