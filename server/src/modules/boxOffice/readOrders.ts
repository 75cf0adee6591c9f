import { subDays } from "date-fns";
import { eq, type SQL } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { cities, halls, performances, shows } from "../../db/schema/catalog.ts";
import { orders, payments, refunds } from "../../db/schema/orders.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { requireFound } from "../../http/errors.ts";
import type { Locale } from "../../lib/locale.ts";
import { translateSection } from "../catalog/halls.ts";
import { performanceDetailsColumns } from "../catalog/performanceDetails.ts";
import { type OrderDetails, serializeOrder } from "../orders/readOrders.ts";
import { listTicketsOfOrder } from "../orders/tickets.ts";
import { getOrderHistory } from "./getOrderHistory.ts";
import type { StaffOrder, StaffOrderSummary } from "./schemas.ts";

type StaffOrderDetails = OrderDetails & { email: string | null };

/** A refund that was requested before this time and has not completed is overdue. */
export function getOverdueRefundCutoff(now: Date): Date {
  return subDays(now, 1);
}

export function selectStaffOrders(
  db: Queryable,
  condition: SQL,
  order: SQL[] = [],
): Promise<StaffOrderDetails[]> {
  return db
    .select({
      order: orders,
      payment: payments,
      refund: refunds,
      email: profiles.email,
      ...performanceDetailsColumns,
    })
    .from(orders)
    .innerJoin(performances, eq(performances.id, orders.performanceId))
    .innerJoin(shows, eq(shows.id, performances.showId))
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .innerJoin(halls, eq(halls.id, performances.hallId))
    .leftJoin(payments, eq(payments.orderId, orders.id))
    .leftJoin(refunds, eq(refunds.orderId, orders.id))
    .leftJoin(profiles, eq(profiles.userId, orders.userId))
    .where(condition)
    .orderBy(...order);
}

export function serializeOrderSummary(
  { clock, config }: AppContext,
  details: StaffOrderDetails,
  locale: Locale,
): StaffOrderSummary {
  const { refund, email } = details;
  const cutoff = getOverdueRefundCutoff(clock.now());
  return {
    ...serializeOrder(details, locale, config.PUBLIC_URL),
    email,
    isRefundOverdue: refund !== null && !refund.completedAt && refund.requestedAt < cutoff,
  };
}

/** Throws 404 for an unknown order. */
export async function getStaffOrder(
  context: AppContext,
  orderId: string,
  locale: Locale,
): Promise<StaffOrder> {
  const [row] = await selectStaffOrders(context.db, eq(orders.id, orderId));
  const details = requireFound(row);
  const { payment, refund, hall } = details;
  const tickets = await listTicketsOfOrder(context.db, orderId);
  return {
    ...serializeOrderSummary(context, details, locale),
    tickets: tickets.map((ticket) => ({
      ...ticket,
      section: translateSection(hall.sectionNames, ticket.section, locale),
    })),
    payment: payment && { ...payment, capturedAt: payment.capturedAt?.toISOString() ?? null },
    refund: refund && {
      ...refund,
      requestedAt: refund.requestedAt.toISOString(),
      completedAt: refund.completedAt?.toISOString() ?? null,
    },
    history: await getOrderHistory(context.db, details, tickets),
  };
}
