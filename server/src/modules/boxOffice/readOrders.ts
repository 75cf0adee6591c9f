import { subDays } from "date-fns";
import { eq, inArray, type SQL } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { orders } from "../../db/schema/orders.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { requireFound } from "../../http/errors.ts";
import type { Locale } from "../../lib/locale.ts";
import { translateSection } from "../catalog/halls.ts";
import {
  listMatchingOrderDetails,
  type OrderDetails,
  serializeOrder,
} from "../orders/readOrders.ts";
import { listTicketsOfOrder } from "../orders/tickets.ts";
import { getOrderHistory } from "./getOrderHistory.ts";
import type { StaffOrder, StaffOrderSummary } from "./schemas.ts";

type StaffOrderDetails = OrderDetails & { email: string | null };

/** A refund that was requested before this time and has not completed is overdue. */
export function getOverdueRefundCutoff(now: Date): Date {
  return subDays(now, 1);
}

export async function selectStaffOrders(
  db: Queryable,
  condition: SQL,
  order: SQL[] = [],
): Promise<StaffOrderDetails[]> {
  const rows = await listMatchingOrderDetails(db, condition, order);
  const userIds = rows.flatMap((row) => row.order.userId ?? []);
  const viewers = await db
    .select({ userId: profiles.userId, email: profiles.email })
    .from(profiles)
    .where(inArray(profiles.userId, userIds));
  return rows.map((row) => ({
    ...row,
    email: viewers.find(({ userId }) => userId === row.order.userId)?.email ?? null,
  }));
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
