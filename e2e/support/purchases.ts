import type { Hall, Order, Performance } from "@/lib/api/generated/types.gen";
import { MAX_SEATS_PER_ORDER } from "@/lib/seats/seatOffer";
import type { Viewer } from "./accounts";
import type { Api } from "./api";

export type PerformanceFilter = { showId?: string; cityId?: string };
export type PurchaseOptions = {
  viewer: Viewer;
  performanceId?: string;
  seatIds?: string[];
  seatCount?: number;
};
export type PaymentOptions = { outcome?: "success" | "decline"; callback?: "deliver" | "lose" };

/** Beyond the 72-hour refund deadline, with a day to spare. */
const MIN_LEAD_TIME_MS = 4 * 24 * 60 * 60 * 1000;

export async function findFreeSeatIds(api: Api, performance: Performance): Promise<string[]> {
  const hall = await api.get<Hall>(`/halls/${performance.hallId}`);
  const takenSeats = await api.list<{ seatId: string }>(`/performances/${performance.id}/seats`);
  const takenSeatIds = new Set(takenSeats.map((seat) => seat.seatId));
  return hall.seats.map((seat) => seat.seatId).filter((seatId) => !takenSeatIds.has(seatId));
}

/** Returns the earliest performance that is on sale, refundable and has six free seats. */
export async function findPerformance(
  api: Api,
  { showId, cityId }: PerformanceFilter = {},
): Promise<Performance> {
  const { now } = await api.post<{ now: string }>("/dev/clock", { body: { advanceMs: 0 } });
  const candidates = (await api.list<Performance>("/performances"))
    .filter((performance) => performance.showId === (showId ?? performance.showId))
    .filter((performance) => performance.cityId === (cityId ?? performance.cityId))
    .filter(({ status }) => status !== "cancelled")
    .filter(({ salesOpenAt }) => Date.parse(salesOpenAt) <= Date.parse(now))
    .filter(({ startsAt }) => Date.parse(startsAt) > Date.parse(now) + MIN_LEAD_TIME_MS)
    .sort((left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt));
  for (const performance of candidates) {
    if ((await findFreeSeatIds(api, performance)).length >= MAX_SEATS_PER_ORDER) return performance;
  }
  throw new Error(`No performance on sale: showId=${showId}, cityId=${cityId}`);
}

function getPerformance(api: Api, performanceId?: string): Promise<Performance> {
  return performanceId ? api.get(`/performances/${performanceId}`) : findPerformance(api);
}

/** Holds seats and returns their unpaid order. */
export async function createOrder(api: Api, options: PurchaseOptions): Promise<Order> {
  const { token } = options.viewer;
  const performance = await getPerformance(api, options.performanceId);
  const seatIds =
    options.seatIds ?? (await findFreeSeatIds(api, performance)).slice(0, options.seatCount ?? 2);
  const hold = await api.post<{ id: string }>("/holds", {
    token,
    body: { performanceId: performance.id, seatIds },
  });
  return api.post<Order>("/orders", { token, body: { holdId: hold.id } });
}

/** Submits the form of the stand-in's payment page. */
export async function payOrder(
  order: Order,
  { outcome = "success", callback = "deliver" }: PaymentOptions = {},
): Promise<void> {
  const body = new URLSearchParams({ outcome, callback });
  const response = await fetch(order.paymentUrl, { method: "POST", body });
  if (!response.ok)
    throw new Error(`Payment page failed: orderId=${order.id}, status=${response.status}`);
}

export async function buyTickets(api: Api, options: PurchaseOptions): Promise<Order> {
  const pendingOrder = await createOrder(api, options);
  await payOrder(pendingOrder);
  const order = await api.get<Order>(`/orders/${pendingOrder.id}`, { token: options.viewer.token });
  if (order.status !== "paid")
    throw new Error(`Order not paid: orderId=${order.id}, status=${order.status}`);
  return order;
}
