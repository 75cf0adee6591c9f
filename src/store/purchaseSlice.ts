import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Hold, Order } from "@/lib/api/generated/types.gen";
import { clearSession } from "./sessionSlice";

export const PURCHASE_STORAGE_NAME = "purchase.v1";

export type OwnHold = Hold & {
  performanceId: string;
  /** The latest order on this hold for which the viewer tapped Pay. */
  orderId: string | null;
  /** A released hold is kept, because cached availability may still list its seats as held. */
  isReleased: boolean;
};

export type PurchaseState = {
  /** The viewer's latest hold on each performance. */
  holds: OwnHold[];
  /** Orders for which the viewer tapped Pay and that the server still reports as pending. */
  ordersBeingChecked: Order[];
};

const initialState: PurchaseState = { holds: [], ordersBeingChecked: [] };

/** Stored on the phone, so a purchase survives the app being killed during payment. */
export const purchaseSlice = createSlice({
  name: "purchase",
  initialState,
  reducers: {
    restorePurchase: (_state, action: PayloadAction<PurchaseState>) => action.payload,
    saveHold(state, { payload: hold }: PayloadAction<Hold & { performanceId: string }>) {
      const orderId = state.holds.find(({ id }) => id === hold.id)?.orderId ?? null;
      state.holds = state.holds.filter(({ performanceId }) => performanceId !== hold.performanceId);
      state.holds.push({ ...hold, orderId, isReleased: false });
    },
    markHoldReleased(state, { payload: holdId }: PayloadAction<string>) {
      const hold = state.holds.find(({ id }) => id === holdId);
      if (hold) hold.isReleased = true;
    },
    recordPaymentStart(state, action: PayloadAction<{ holdId: string; order: Order }>) {
      const { holdId, order } = action.payload;
      const hold = state.holds.find(({ id }) => id === holdId);
      if (hold) hold.orderId = order.id;
      if (!state.ordersBeingChecked.some(({ id }) => id === order.id))
        state.ordersBeingChecked.push(order);
    },
    removeOrderBeingChecked(state, { payload: orderId }: PayloadAction<string>) {
      state.ordersBeingChecked = state.ordersBeingChecked.filter(({ id }) => id !== orderId);
    },
    recordOrderResult(state, { payload: order }: PayloadAction<Order>) {
      state.ordersBeingChecked = state.ordersBeingChecked.filter(({ id }) => id !== order.id);
      if (order.status === "paid")
        state.holds = state.holds.filter(({ orderId }) => orderId !== order.id);
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const {
  restorePurchase,
  saveHold,
  markHoldReleased,
  recordPaymentStart,
  removeOrderBeingChecked,
  recordOrderResult,
} = purchaseSlice.actions;

export function isHoldActive(hold: OwnHold, now: number): boolean {
  return !hold.isReleased && now < Date.parse(hold.expiresAt);
}
