import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { recordOrderResult, restorePurchase } from "./purchaseSlice";
import { clearSession } from "./sessionSlice";

/** The selected seat ids by performance id. They outlive a guest's sign-in, but not a sign-out. */
type SeatSelectionState = Record<string, string[] | undefined>;

const initialState: SeatSelectionState = {};
const NO_SEAT_IDS: string[] = [];

export const seatSelectionSlice = createSlice({
  name: "seatSelection",
  initialState,
  reducers: {
    setSelectedSeatIds(state, action: PayloadAction<{ performanceId: string; seatIds: string[] }>) {
      state[action.payload.performanceId] = action.payload.seatIds;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clearSession, () => initialState)
      .addCase(restorePurchase, (state, { payload: { holds } }) => {
        for (const hold of holds) state[hold.performanceId] = hold.seatIds;
      })
      .addCase(recordOrderResult, (state, { payload: order }) => {
        if (order.status !== "paid") return;
        state[order.performanceId] = state[order.performanceId]?.filter(
          (seatId) => !order.seatIds.includes(seatId),
        );
      }),
  selectors: {
    selectSeatIds: (state, performanceId: string) => state[performanceId] ?? NO_SEAT_IDS,
  },
});

export const { setSelectedSeatIds } = seatSelectionSlice.actions;
export const { selectSeatIds } = seatSelectionSlice.selectors;
