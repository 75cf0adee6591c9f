import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Divider from "@/components/Divider";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import type { OrderSeat } from "@/lib/api/generated/types.gen";
import { formatKzt } from "@/lib/formatNumber";
import { compareSeats } from "@/lib/ticketOrders";

type Props = { seats: OrderSeat[]; totalLabel: string; totalKzt: number };

export default function SeatPrices({ seats, totalLabel, totalKzt }: Props): ReactElement {
  const { t } = useTranslation("seatMap");
  return (
    <>
      {[...seats].sort(compareSeats).map(({ seatId, section, row, label, priceKzt }) => (
        <View key={seatId} accessible style={styles.line}>
          <Text style={styles.seat}>{t("seat", { section, row, label })}</Text>
          <Text variant="bodyStrong">{formatKzt(priceKzt)}</Text>
        </View>
      ))}
      <Divider />
      <View accessible style={[styles.line, styles.total]}>
        <Text variant="section">{totalLabel}</Text>
        <Text variant="price" color="price">
          {formatKzt(totalKzt)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", columnGap: spacing.md },
  seat: { flex: 1, minWidth: 0 },
  // With large text, the amount wraps under its label.
  total: { flexWrap: "wrap", justifyContent: "space-between" },
});
