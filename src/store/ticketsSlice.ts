import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { clearSession } from "./sessionSlice";

export const TICKETS_STORAGE_NAME = "tickets.v1";

export type TicketsState = {
  /** Null until the first download. */
  items: Ticket[] | null;
  /** When `items` was downloaded, in epoch milliseconds. */
  updatedAt: number;
};

const initialState: TicketsState = { items: null, updatedAt: 0 };

/** Stored under its own key with no expiry, so that tickets outlive the query cache and the token. */
export const ticketsSlice = createSlice({
  name: "tickets",
  initialState,
  reducers: {
    setTickets: (_state, action: PayloadAction<TicketsState>) => action.payload,
    replaceTicket(state, { payload: ticket }: PayloadAction<Ticket>) {
      state.items &&= state.items.map((other) => (other.id === ticket.id ? ticket : other));
    },
    markRefundRequested(state, { payload: orderId }: PayloadAction<string>) {
      for (const ticket of state.items ?? []) {
        if (ticket.orderId === orderId) ticket.order.status = "refund_requested";
      }
    },
    clearTickets: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const { setTickets, replaceTicket, markRefundRequested, clearTickets } =
  ticketsSlice.actions;
