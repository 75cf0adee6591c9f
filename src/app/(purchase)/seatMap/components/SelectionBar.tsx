import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import Chip from "@/components/Chip";
import StickyAction from "@/components/StickyAction";
import Text from "@/components/Text";
import { MIN_TOUCH_SIZE, spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatCountdown } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";
import { MAX_SEATS_PER_ORDER, type SeatOffer } from "@/lib/seats/seatOffer";
import type { HoldRequest } from "../useHoldRequest";
import type { SeatSelection } from "../useSeatSelection";

const VISIBLE_CHIP_COUNT = 2;

type Props = { selection: SeatSelection; offer: SeatOffer; holdRequest: HoldRequest };

export default function SelectionBar({ selection, offer, holdRequest }: Props): ReactElement {
  const { t } = useTranslation("seatMap");
  const isOnline = useIsOnline();
  const isNarrowScreen = useIsNarrowScreen();
  const { isLargeText } = useFontScale();
  const chipsRef = useRef<ScrollView>(null);
  const { seats, toggleSeat } = selection;
  const { errorMessage, waitSeconds } = holdRequest;
  const totalKzt = seats.reduce((sum, seat) => sum + offer.getPrice(seat), 0);
  const totalLabel = [t("continue"), formatKzt(totalKzt)].join(isLargeText ? "\n" : " · ");

  function scrollToLatestChip(): void {
    if (seats.length > VISIBLE_CHIP_COUNT) chipsRef.current?.scrollToEnd();
  }

  return (
    <StickyAction>
      {errorMessage && isOnline && (
        <Banner
          tone="error"
          message={errorMessage}
          value={waitSeconds > 0 ? formatCountdown(waitSeconds) : undefined}
        />
      )}
      <View style={styles.selection}>
        {seats.length === 0 ? (
          <Text color="textSecondary" style={styles.hint}>
            {t("hint", { max: MAX_SEATS_PER_ORDER })}
          </Text>
        ) : (
          <>
            <ScrollView
              ref={chipsRef}
              horizontal
              showsHorizontalScrollIndicator={false}
              style={[styles.chipScroller, isNarrowScreen && styles.fullWidthScroller]}
              contentContainerStyle={styles.chips}
              onContentSizeChange={scrollToLatestChip}
            >
              {seats.map((seat) => (
                <Chip
                  key={seat.seatId}
                  size="compact"
                  label={t("seatShort", seat)}
                  accessibilityLabel={t("removeSeat", { seat: t("seat", seat) })}
                  trailingIcon="x"
                  onPress={() => toggleSeat(seat)}
                />
              ))}
            </ScrollView>
            {!isNarrowScreen && (
              <Text variant="caption" color="textSecondary" style={styles.count}>
                {t("selectedCount", { selected: seats.length, max: MAX_SEATS_PER_ORDER })}
              </Text>
            )}
          </>
        )}
      </View>
      <Button
        label={seats.length > 0 ? totalLabel : t("continue")}
        isDisabled={seats.length === 0 || !isOnline || waitSeconds > 0}
        isBusy={holdRequest.isPending}
        onPress={() => holdRequest.submitSelection(selection)}
      />
    </StickyAction>
  );
}

const styles = StyleSheet.create({
  // The height is the same with and without chips, so the map does not move under the finger.
  selection: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  hint: { flex: 1, textAlign: "center" },
  // The chips scroll under the screen's edge, not under the bar's padding.
  chipScroller: { marginLeft: -spacing.lg },
  fullWidthScroller: { marginRight: -spacing.lg },
  chips: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  count: { flexShrink: 0 },
});
