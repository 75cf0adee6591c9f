import { and, eq, inArray, isNull, like, lt, or, type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { orders, refunds } from "../../db/schema/orders.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { getPageOffset, getPageOrder } from "../../http/pagination.ts";
import { type CappedPage, countCappedTotal } from "../../lib/cappedTotal.ts";
import type { Locale } from "../../lib/locale.ts";
import { findTicket } from "../orders/findTicket.ts";
import { getOverdueRefundCutoff, selectStaffOrders, serializeOrderSummary } from "./readOrders.ts";
import type { OrderQuery, StaffOrderSummary } from "./schemas.ts";

const MAX_MATCHED_VIEWER_COUNT = 500;

/** `№ 48210937` becomes `4821-0937`. Undefined unless `text` can be the start of an order number. */
function parseNumberPrefix(text: string): string | undefined {
  const digits = text.replace(/[\s\p{Pd}\p{Cf}#№]/gu, "");
  return /^\d{1,12}$/.test(digits) ? digits.replace(/\d{4}(?=\d)/g, "$&-") : undefined;
}

/** Matches whole values and prefixes only, so that every branch uses an index. */
async function createSearchCondition(db: Queryable, text: string): Promise<SQL | undefined> {
  const numberPrefix = parseNumberPrefix(text);
  const ticketMatch = await findTicket(db, text);
  const emailPrefix = text.toLowerCase().replace(/[\\%_]/g, "\\$&");
  const viewers = await db
    .select({ userId: profiles.userId })
    .from(profiles)
    .where(like(profiles.email, `${emailPrefix}%`))
    .orderBy(profiles.email)
    .limit(MAX_MATCHED_VIEWER_COUNT);
  const userIds = viewers.map((viewer) => viewer.userId);
  const condition = or(
    numberPrefix ? like(orders.number, `${numberPrefix}%`) : undefined,
    ticketMatch && eq(orders.id, ticketMatch.ticket.orderId),
    userIds.length > 0 ? inArray(orders.userId, userIds) : undefined,
  );
  return condition ?? sql`false`;
}

function createStatusCondition(
  { db, clock }: AppContext,
  status: NonNullable<OrderQuery["status"]>,
): SQL {
  if (status !== "refund_overdue") return eq(orders.status, status);
  const cutoff = getOverdueRefundCutoff(clock.now());
  const overdueOrderIds = db
    .select({ orderId: refunds.orderId })
    .from(refunds)
    .where(and(isNull(refunds.completedAt), lt(refunds.requestedAt, cutoff)));
  return inArray(orders.id, overdueOrderIds);
}

export async function searchOrders(
  context: AppContext,
  query: OrderQuery,
  locale: Locale,
): Promise<CappedPage<StaffOrderSummary>> {
  const { db } = context;
  const condition = and(
    query.q ? await createSearchCondition(db, query.q) : undefined,
    query.ids && inArray(orders.id, query.ids),
    query.performanceId ? eq(orders.performanceId, query.performanceId) : undefined,
    query.kind && eq(orders.kind, query.kind),
    query.status && createStatusCondition(context, query.status),
  );
  const pageOrder = [
    getPageOrder(query, { createdAt: orders.createdAt }),
    getPageOrder(query, { id: orders.id }),
  ];
  // The page is chosen before the joins, which then read only its rows.
  const [page, total] = await Promise.all([
    db
      .select({ id: orders.id })
      .from(orders)
      .where(condition)
      .orderBy(...pageOrder)
      .limit(query.perPage)
      .offset(getPageOffset(query)),
    countCappedTotal(db, query, { table: orders, condition }),
  ]);
  const orderIds = page.map((order) => order.id);
  const rows = await selectStaffOrders(db, inArray(orders.id, orderIds), pageOrder);
  return { items: rows.map((row) => serializeOrderSummary(context, row, locale)), ...total };
}
