import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import EmptyState from "@/components/EmptyState";
import Text from "@/components/Text";
import { CARD_PADDING, spacing } from "@/constants/layout";
import type { HallSeat } from "@/lib/api/generated/types.gen";
import type { HallLayout, HallRow } from "@/lib/seats/hallLayout";
import type { SeatOffer } from "@/lib/seats/seatOffer";
import SeatListRow from "./SeatListRow";

type Props = {
  layout: HallLayout;
  offer: SeatOffer;
  priceFilter: number | null;
  selectedSeats: HallSeat[];
  onPressSeat: (seat: HallSeat) => void;
};

type Item =
  | { type: "section"; key: string }
  | { type: "row"; key: string; row: HallRow; freeSeats: HallSeat[] };

function createItems(layout: HallLayout, offer: SeatOffer, priceFilter: number | null): Item[] {
  const isListed = (seat: HallSeat): boolean =>
    offer.getStatus(seat) === "free" &&
    (priceFilter === null || offer.getPrice(seat) === priceFilter);

  return layout.sections.flatMap((section): Item[] => {
    const rowItems = section.rows
      .map((row) => ({
        type: "row" as const,
        key: row.key,
        row,
        freeSeats: row.seats.filter(isListed),
      }))
      .filter(({ freeSeats }) => freeSeats.length > 0);
    return rowItems.length > 0 ? [{ type: "section", key: section.name }, ...rowItems] : [];
  });
}

/** The free seats by section and row: the same choice as the map, for screen readers and large text. */
export default function SeatList({
  layout,
  offer,
  priceFilter,
  selectedSeats,
  onPressSeat,
}: Props): ReactElement {
  const { t } = useTranslation("seatMap");
  const [expandedRowKey, setExpandedRowKey] = useState<string | null>(null);
  const items = useMemo(
    () => createItems(layout, offer, priceFilter),
    [layout, offer, priceFilter],
  );

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState icon="search" title={t("list.empty.title")} message={t("list.empty.message")} />
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === "section" ? (
          <Text variant="section" role="heading" style={styles.section}>
            {item.key}
          </Text>
        ) : (
          <SeatListRow
            row={item.row}
            freeSeats={item.freeSeats}
            offer={offer}
            selectedSeats={selectedSeats}
            isExpanded={item.key === expandedRowKey}
            onToggle={() => setExpandedRowKey(item.key === expandedRowKey ? null : item.key)}
            onPressSeat={onPressSeat}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: CARD_PADDING, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  empty: { flexGrow: 1 },
});
