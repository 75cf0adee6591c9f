import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Chip from "@/components/Chip";
import SegmentedControl from "@/components/SegmentedControl";
import SwitchRow from "@/components/SwitchRow";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import type { HallSeat } from "@/lib/api/generated/types.gen";
import { findBestSeats, type SeatRequest, type SeatSuggestion } from "@/lib/seats/findBestSeats";
import type { HallLayout } from "@/lib/seats/hallLayout";
import { MAX_SEATS_PER_ORDER, type SeatOffer } from "@/lib/seats/seatOffer";
import PriceChips from "./PriceChips";
import SplitSuggestion from "./SplitSuggestion";

const COUNT_OPTIONS = Array.from({ length: MAX_SEATS_PER_ORDER }, (_, index) => ({
  value: String(index + 1),
  label: String(index + 1),
}));

type Props = {
  layout: HallLayout;
  offer: SeatOffer;
  initialRequest: SeatRequest;
  onChoose: (seats: HallSeat[]) => void;
};

export default function BestSeatsForm({
  layout,
  offer,
  initialRequest,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation("seatMap");
  const [request, setRequest] = useState(initialRequest);
  /** Undefined before a search; null when too few seats match. */
  const [suggestion, setSuggestion] = useState<SeatSuggestion | null>();

  function updateRequest(changes: Partial<SeatRequest>): void {
    setRequest({ ...request, ...changes });
    setSuggestion(undefined);
  }

  function searchSeats(): void {
    const result = findBestSeats(layout, offer, request);
    if (result && !result.isSplit) onChoose(result.seats);
    else setSuggestion(result);
  }

  if (suggestion) {
    return (
      <SplitSuggestion
        seats={suggestion.seats}
        offer={offer}
        onAccept={() => onChoose(suggestion.seats)}
        onReject={() => setSuggestion(undefined)}
      />
    );
  }

  return (
    <>
      <View style={styles.field}>
        <Text variant="bodyStrong">{t("best.count")}</Text>
        <SegmentedControl
          options={COUNT_OPTIONS}
          value={String(request.count)}
          onChange={(count) => updateRequest({ count: Number(count) })}
        />
      </View>
      <View style={styles.field}>
        <Text variant="bodyStrong">{t("best.price")}</Text>
        <View style={styles.chips}>
          <Chip
            size="compact"
            label={t("best.anyPrice")}
            isSelected={request.priceKzt === null}
            onPress={() => updateRequest({ priceKzt: null })}
          />
          <PriceChips
            offer={offer}
            value={request.priceKzt}
            onChange={(priceKzt) => updateRequest({ priceKzt })}
          />
        </View>
      </View>
      {layout.seats.some((seat) => seat.isWheelchairSpace) && (
        <Card isPadded={false}>
          <SwitchRow
            label={t("best.wheelchair")}
            description={t("best.wheelchairHint")}
            value={request.needsWheelchairSpace}
            onValueChange={(needsWheelchairSpace) => updateRequest({ needsWheelchairSpace })}
          />
        </Card>
      )}
      {suggestion === null && <Banner tone="error" message={t("best.none")} />}
      <Button label={t("best.submit")} onPress={searchSeats} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.xs },
});
