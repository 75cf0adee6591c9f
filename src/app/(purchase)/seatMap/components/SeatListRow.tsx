import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { CARD_PADDING, MIN_TOUCH_SIZE, radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { HallSeat } from "@/lib/api/generated/types.gen";
import { formatKzt } from "@/lib/formatNumber";
import type { HallRow } from "@/lib/seats/hallLayout";
import type { SeatOffer } from "@/lib/seats/seatOffer";
import { drawWheelchairIcon } from "../seatPaths";
import { getPriceColor, useSeatColors } from "../useSeatColors";

type Props = {
  row: HallRow;
  freeSeats: HallSeat[];
  offer: SeatOffer;
  selectedSeats: HallSeat[];
  isExpanded: boolean;
  onToggle: () => void;
  onPressSeat: (seat: HallSeat) => void;
};

export default function SeatListRow({
  row,
  freeSeats,
  offer,
  selectedSeats,
  isExpanded,
  onToggle,
  onPressSeat,
}: Props): ReactElement {
  const { t } = useTranslation("seatMap");
  const { colors } = useTheme();
  const seatColors = useSeatColors();
  const title = t("list.row", { row: row.name });
  const freeCount = t("list.freeCount", { count: freeSeats.length });
  const prices = [...new Set(freeSeats.map(offer.getPrice))].map(formatKzt).join(", ");
  const summary = freeSeats.some((seat) => seat.isWheelchairSpace)
    ? `${freeCount} · ${t("list.hasWheelchairSpaces")}`
    : freeCount;

  function renderSeat(seat: HallSeat): ReactElement {
    const isSelected = selectedSeats.includes(seat);
    const priceKzt = offer.getPrice(seat);
    const contentColor = isSelected ? "surface" : "text";
    const description = [
      t("seat", seat),
      formatKzt(priceKzt),
      seat.isWheelchairSpace && t("wheelchairSpace"),
    ];

    return (
      <Touchable
        key={seat.seatId}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={description.filter(Boolean).join(", ")}
        onPress={() => onPressSeat(seat)}
        style={[
          styles.seat,
          isSelected
            ? { backgroundColor: colors.text, borderColor: colors.text }
            : { borderColor: getPriceColor(seatColors, offer, priceKzt) },
        ]}
      >
        {seat.isWheelchairSpace && (
          <Svg width={18} height={18} viewBox="-9 -9 18 18">
            <Path
              d={drawWheelchairIcon({ x: 0, y: 0 })}
              fill="none"
              stroke={colors[contentColor]}
              strokeWidth={1.6}
            />
          </Svg>
        )}
        <Text variant="bodyStrong" color={contentColor}>
          {seat.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <Touchable
        aria-expanded={isExpanded}
        aria-label={[row.section, title, summary, prices].join(", ")}
        onPress={onToggle}
        style={styles.header}
      >
        <View style={styles.title}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </View>
        <Text variant="bodyStrong" color="price" align="right" style={styles.prices}>
          {prices}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="textSecondary" />
      </Touchable>
      {isExpanded && <View style={styles.seats}>{freeSeats.map(renderSeat)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: CARD_PADDING, borderTopWidth: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  prices: { maxWidth: "45%" },
  seats: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingBottom: spacing.md },
  seat: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.md,
  },
});
