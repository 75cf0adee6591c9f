import { desc, eq, type SQL, sql } from "drizzle-orm";
import { paymentPaths } from "../../adapters/paymentGateway.ts";
import type { Queryable } from "../../db/client.ts";
import { cities, halls, performances, shows } from "../../db/schema/catalog.ts";
import {
  type OrderRow,
  orders,
  type PaymentRow,
  payments,
  type RefundRow,
  refunds,
} from "../../db/schema/orders.ts";
import { defineStatement } from "../../db/statement.ts";
import { requireFound } from "../../http/errors.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import { translateSection } from "../catalog/halls.ts";
import {
  type PerformanceDetails,
  performanceDetailsColumns,
} from "../catalog/performanceDetails.ts";
import { serializePerformance } from "../catalog/performances.ts";
import { getPosterUrl } from "../catalog/posters.ts";
import { getSeatIds } from "../seats/seatStates.ts";
import type { Order, OrderPerformance } from "./schemas.ts";

export type OrderDetails = PerformanceDetails & {
  order: OrderRow;
  payment: PaymentRow | null;
  refund: RefundRow | null;
};

function selectOrderDetails(db: Queryable) {
  return db
    .select({ order: orders, payment: payments, refund: refunds, ...performanceDetailsColumns })
    .from(orders)
    .innerJoin(performances, eq(performances.id, orders.performanceId))
    .innerJoin(shows, eq(shows.id, performances.showId))
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .innerJoin(halls, eq(halls.id, performances.hallId))
    .leftJoin(payments, eq(payments.orderId, orders.id))
    .leftJoin(refunds, eq(refunds.orderId, orders.id));
}

const selectByOrderId = defineStatement((db) =>
  selectOrderDetails(db)
    .where(eq(orders.id, sql.placeholder("orderId")))
    .prepare(),
);

const selectByUserId = defineStatement((db) =>
  selectOrderDetails(db)
    .where(eq(orders.userId, sql.placeholder("userId")))
    .orderBy(desc(orders.createdAt))
    .prepare(),
);

/** Throws 404 for an unknown order. */
export async function getOrderDetails(db: Queryable, orderId: string): Promise<OrderDetails> {
  const [details] = await selectByOrderId(db).execute({ orderId });
  return requireFound(details);
}

/** Throws 404 for an unknown order or another viewer's. */
export async function getOwnOrderDetails(
  db: Queryable,
  userId: string,
  orderId: string,
): Promise<OrderDetails> {
  const details = await getOrderDetails(db, orderId);
  return requireFound(details.order.userId === userId ? details : undefined);
}

/** Every order of the viewer, newest first. */
export function listOrderDetails(db: Queryable, userId: string): Promise<OrderDetails[]> {
  return selectByUserId(db).execute({ userId });
}

export function listMatchingOrderDetails(
  db: Queryable,
  condition: SQL,
  order: SQL[],
): Promise<OrderDetails[]> {
  return selectOrderDetails(db)
    .where(condition)
    .orderBy(...order);
}

export function serializeOrderPerformance(
  details: PerformanceDetails,
  locale: Locale,
  publicUrl: string,
): OrderPerformance {
  const { show, city } = details;
  return {
    ...serializePerformance(details, locale),
    showTitle: translateText(show.title, locale),
    posterThumbnailUrl: getPosterUrl(publicUrl, show.posterId, "thumbnail"),
    durationMin: show.durationMin,
    ageRating: show.ageRating,
    cityName: translateText(city.name, locale),
  };
}

export function serializeOrder(details: OrderDetails, locale: Locale, publicUrl: string): Order {
  const { order, payment, refund, hall } = details;
  return {
    ...order,
    userId: order.userId ?? "",
    performance: serializeOrderPerformance(details, locale, publicUrl),
    seatIds: getSeatIds(order),
    seats: order.seats.map((seat) => ({
      ...seat,
      section: translateSection(hall.sectionNames, seat.section, locale),
    })),
    refundStatus: refund && (refund.completedAt ? "completed" : "pending"),
    paymentUrl: payment?.paymentUrl ?? "",
    paymentReturnUrls: [publicUrl + paymentPaths.success, publicUrl + paymentPaths.failure],
    createdAt: order.createdAt.toISOString(),
    expiresAt: order.expiresAt.toISOString(),
  };
}
