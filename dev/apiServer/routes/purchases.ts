import { randomUUID } from "node:crypto";
import type {
  CreateHoldData,
  CreateOrderData,
  Hold,
  ListSeatStatesResponse,
  Order,
  OrderSeat,
} from "@/lib/api/generated/types.gen";
import {
  PAYMENT_FAILURE_URL,
  PAYMENT_SUCCESS_URL,
  PAYMENT_URL,
  type StoredHold,
} from "../fixtures/purchases";
import { definePublicRoute, defineViewerRoute, respondWithItem } from "../route";
import type { ApiState } from "../state";

const HOLD_DURATION_MS = 600_000;
const ORDER_LIFETIME_MS = 1_800_000;

function requireById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`Fixture not found: id=${id}`);
  return item;
}

function getTimestamp(state: ApiState, offsetMs: number): string {
  return new Date(Date.now() + state.clockOffsetMs + offsetMs).toISOString();
}

function priceSeats(state: ApiState, performanceId: string, seatIds: string[]): OrderSeat[] {
  const { hallId, priceByZone } = requireById(state.performances, performanceId);
  return requireById(state.halls, hallId)
    .seats.filter(({ seatId }) => seatIds.includes(seatId))
    .map((seat) => ({ ...seat, priceKzt: priceByZone[seat.zone] ?? 0 }));
}

function createPendingOrder(state: ApiState, hold: StoredHold): Order {
  const performance = requireById(state.performances, hold.performanceId);
  const show = requireById(state.shows, performance.showId);
  const cityName = requireById(state.cities, performance.cityId).name;
  return {
    id: randomUUID(),
    number: "4821-0937-5512",
    userId: state.profile.userId,
    performanceId: performance.id,
    performance: { ...show, ...performance, showTitle: show.title, cityName },
    kind: "purchase",
    seatIds: hold.seatIds,
    seats: priceSeats(state, performance.id, hold.seatIds),
    totalKzt: hold.totalKzt,
    status: "pending",
    failureReason: null,
    refundStatus: null,
    paymentUrl: PAYMENT_URL,
    paymentReturnUrls: [PAYMENT_SUCCESS_URL, PAYMENT_FAILURE_URL],
    createdAt: getTimestamp(state, 0),
    expiresAt: getTimestamp(state, ORDER_LIFETIME_MS),
  };
}

/** An order stays pending until a test edits it: there is no payment provider here. */
export const purchaseRoutes = [
  definePublicRoute<ListSeatStatesResponse>("GET /performances/:id/seats", ({ params }, state) => ({
    body: { items: state.purchases.seatStates.filter((seat) => seat.performanceId === params.id) },
  })),

  defineViewerRoute<Hold, CreateHoldData["body"]>("POST /holds", ({ body }, state) => {
    const seats = priceSeats(state, body.performanceId, body.seatIds);
    const totalKzt = seats.reduce((sum, seat) => sum + seat.priceKzt, 0);
    const expiresAt = getTimestamp(state, HOLD_DURATION_MS);
    const hold = { ...body, id: randomUUID(), totalKzt, expiresAt };
    state.purchases.holds.push(hold);
    return { status: 201, body: hold };
  }),

  defineViewerRoute("DELETE /holds/:id", () => ({})),

  defineViewerRoute<Order, CreateOrderData["body"]>("POST /orders", ({ body }, state) => {
    const { holds, orders } = state.purchases;
    const hold = requireById(holds, body.holdId);
    let order = orders.find((item) => item.status === "pending" && item.seatIds === hold.seatIds);
    if (!order) {
      order = createPendingOrder(state, hold);
      orders.push(order);
    }
    return { status: 201, body: order };
  }),

  defineViewerRoute<Order>("GET /orders/:id", ({ params }, state) =>
    respondWithItem(state.purchases.orders.find(({ id }) => id === params.id)),
  ),
];
