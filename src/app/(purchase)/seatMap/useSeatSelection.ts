import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { useCallback, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/hooks/useToast";
import type { HallSeat } from "@/lib/api/generated/types.gen";
import type { HallLayout } from "@/lib/seats/hallLayout";
import { MAX_SEATS_PER_ORDER, type SeatOffer } from "@/lib/seats/seatOffer";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectSeatIds, setSelectedSeatIds } from "@/store/seatSelectionSlice";

export type SeatSelection = {
  seats: HallSeat[];
  setSeats: (seats: HallSeat[]) => void;
  toggleSeat: (seat: HallSeat) => void;
  /** Deselects the seats that someone else took, and tells the viewer. */
  removeTakenSeats: (takenSeats: HallSeat[]) => void;
};

type Options = {
  performanceId: string;
  layout: HallLayout;
  offer: SeatOffer;
  /** False while the viewer's own hold or payment may be what made a seat unavailable. */
  removesTakenSeats: boolean;
};

export function useSeatSelection({
  performanceId,
  layout,
  offer,
  removesTakenSeats,
}: Options): SeatSelection {
  const { t } = useTranslation("seatMap");
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const seatIds = useAppSelector((state) => selectSeatIds(state, performanceId));
  const seats = useMemo(
    () => seatIds.flatMap((seatId) => layout.seatsById.get(seatId) ?? []),
    [seatIds, layout],
  );

  const setSeats = useCallback(
    (nextSeats: HallSeat[]) => {
      dispatch(
        setSelectedSeatIds({ performanceId, seatIds: nextSeats.map((seat) => seat.seatId) }),
      );
    },
    [dispatch, performanceId],
  );

  const removeTakenSeats = useCallback(
    (takenSeats: HallSeat[]) => {
      const seatNames = takenSeats.map((seat) => t("seatShort", seat));
      setSeats(seats.filter((seat) => !takenSeats.includes(seat)));
      showToast([t("seatTaken"), ...seatNames].join("\n"), "error");
    },
    [seats, setSeats, showToast, t],
  );

  useEffect(() => {
    const takenSeats = seats.filter((seat) => offer.getStatus(seat) !== "free");
    if (removesTakenSeats && takenSeats.length > 0) removeTakenSeats(takenSeats);
  }, [seats, offer, removesTakenSeats, removeTakenSeats]);

  function rejectSeat(message: string): void {
    void notificationAsync(NotificationFeedbackType.Warning);
    showToast(message, "error");
  }

  function toggleSeat(seat: HallSeat): void {
    const isSelected = seats.includes(seat);
    const status = offer.getStatus(seat);
    if (!isSelected && status !== "free") return rejectSeat(t(`unavailable.${status}`));
    if (!isSelected && seats.length >= MAX_SEATS_PER_ORDER)
      return rejectSeat(t("limit", { max: MAX_SEATS_PER_ORDER }));

    void selectionAsync();
    setSeats(isSelected ? seats.filter((other) => other !== seat) : [...seats, seat]);
  }

  return { seats, setSeats, toggleSeat, removeTakenSeats };
}
