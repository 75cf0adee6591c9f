import { useIsFocused, useNavigation } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";
import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import BottomSheet from "@/components/BottomSheet";
import Card from "@/components/Card";
import ChipRow from "@/components/ChipRow";
import IconButton from "@/components/IconButton";
import PurchaseProgress from "@/components/PurchaseProgress";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { Hall, HallSeat, Performance, SeatState } from "@/lib/api/generated/types.gen";
import { useOrdersBeingChecked } from "@/lib/api/orders";
import { createHallLayout } from "@/lib/seats/hallLayout";
import { createSeatOffer } from "@/lib/seats/seatOffer";
import { useAppSelector } from "@/store/hooks";
import { useHoldRequest } from "../useHoldRequest";
import { useIsProgressVisible } from "../useIsProgressVisible";
import { useSeatSelection } from "../useSeatSelection";
import BestSeatsForm from "./BestSeatsForm";
import HallMap from "./HallMap";
import Legend from "./Legend";
import PriceChips from "./PriceChips";
import SeatList from "./SeatList";
import SelectionBar from "./SelectionBar";

const DEFAULT_SEAT_COUNT = 2;

type Props = { performance: Performance; hall: Hall; seatStates: SeatState[]; banner: ReactNode };

export default function SeatPicker({ performance, hall, seatStates, banner }: Props): ReactElement {
  const { id: performanceId, priceByZone } = performance;
  const { t } = useTranslation("seatMap");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isProgressVisible = useIsProgressVisible();
  const [isListShown, setIsListShown] = useState(false);
  const [isFinderOpen, setIsFinderOpen] = useState(false);
  const [priceFilter, setPriceFilter] = useState<number | null>(null);
  const [focusedSeats, setFocusedSeats] = useState<HallSeat[] | null>(null);

  const ownHold = useAppSelector((state) =>
    state.purchase.holds.find((hold) => hold.performanceId === performanceId),
  );
  const orderBeingChecked = useOrdersBeingChecked().find(
    (order) => order.performanceId === performanceId,
  );
  const layout = useMemo(() => createHallLayout(hall.seats), [hall]);
  const offer = useMemo(
    () => createSeatOffer({ seats: layout.seats, priceByZone, seatStates, ownHold }),
    [layout, priceByZone, seatStates, ownHold],
  );
  const holdRequest = useHoldRequest(performanceId, layout);
  const removesTakenSeats =
    isFocused && !holdRequest.isPending && !holdRequest.isUnconfirmed && !orderBeingChecked;
  const selection = useSeatSelection({ performanceId, layout, offer, removesTakenSeats });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon={isListShown ? "map" : "list"}
          accessibilityLabel={t(isListShown ? "showMap" : "showList")}
          onPress={() => setIsListShown(!isListShown)}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, isListShown, t]);

  function chooseBestSeats(seats: HallSeat[]): void {
    selection.setSeats(seats);
    setFocusedSeats(seats);
    setPriceFilter(null);
    setIsFinderOpen(false);
    void selectionAsync();
    AccessibilityInfo.announceForAccessibility(seats.map((seat) => t("seat", seat)).join("; "));
  }

  const viewProps = {
    layout,
    offer,
    priceFilter,
    selectedSeats: selection.seats,
    onPressSeat: selection.toggleSeat,
  };

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      footer={<SelectionBar selection={selection} offer={offer} holdRequest={holdRequest} />}
    >
      {isProgressVisible && <PurchaseProgress currentStep="seats" />}
      {banner}
      {orderBeingChecked && (
        <Banner
          icon="clock"
          message={t("paymentBeingChecked")}
          action={{
            label: t("openOrder"),
            onPress: () => navigation.navigate("PaymentResult", { orderId: orderBeingChecked.id }),
          }}
        />
      )}
      <ChipRow>
        <PriceChips offer={offer} value={priceFilter} onChange={setPriceFilter} />
      </ChipRow>
      <Card isPadded={false} style={styles.card}>
        {isListShown ? (
          <SeatList {...viewProps} />
        ) : (
          <HallMap
            {...viewProps}
            focusedSeats={focusedSeats}
            onOpenList={() => setIsListShown(true)}
          />
        )}
        <View style={[styles.cardFooter, { borderColor: colors.border }]}>
          {!isListShown && <Legend />}
          <Touchable onPress={() => setIsFinderOpen(true)} style={styles.finderButton}>
            <Text variant="captionStrong" color="link" align="right" maxFontSizeMultiplier={1.5}>
              {t("best.open")}
            </Text>
          </Touchable>
        </View>
      </Card>
      <BottomSheet
        isVisible={isFinderOpen}
        title={t("best.title")}
        onClose={() => setIsFinderOpen(false)}
      >
        <BestSeatsForm
          layout={layout}
          offer={offer}
          initialRequest={{
            count: selection.seats.length || DEFAULT_SEAT_COUNT,
            priceKzt: priceFilter,
            needsWheelchairSpace: false,
          }}
          onChoose={chooseBestSeats}
        />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 6,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: SCREEN_PADDING,
  },
  card: { flex: 1 },
  cardFooter: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
  },
  finderButton: { minHeight: MIN_TOUCH_SIZE, maxWidth: "50%", justifyContent: "center" },
});
