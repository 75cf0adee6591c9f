import { asc, desc, eq, type SQL, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/mysql-core";
import type { Queryable } from "../../db/client.ts";
import { cities, performances, shows } from "../../db/schema/catalog.ts";
import { orders, payments, refunds } from "../../db/schema/orders.ts";
import { type CappedTotal, countCappedTotal } from "../../lib/cappedTotal.ts";
import { formatVenueIso } from "../../lib/format.ts";
import { type Locale, translateText } from "../../lib/locale.ts";
import { ledgerSources, matchEntries } from "./ledgerSources.ts";
import { formatAccountingTime } from "./period.ts";
import type { EntryType, LedgerEntry, LedgerFilter, LedgerQuery } from "./schemas.ts";

export type EntryRange = { order: "asc" | "desc"; offset: number; limit: number };

// The first three are each table's index, so a page reads only the entries up to its end.
const SORT_COLUMN_NAMES = ["entry_time", "entry_amount", "entry_order_id", "entry_type"];

function getSortOrder(columnNames: string[], order: EntryRange["order"]): SQL[] {
  return columnNames.map((name) => (order === "asc" ? asc : desc)(sql.identifier(name)));
}

export function countLedgerEntries(db: Queryable, query: LedgerQuery): Promise<CappedTotal> {
  return countCappedTotal(
    db,
    query,
    { table: payments, condition: matchEntries("payment", query) },
    { table: refunds, condition: matchEntries("refund", query) },
  );
}

export async function listLedgerEntries(
  db: Queryable,
  filter: LedgerFilter,
  { order, offset, limit }: EntryRange,
  locale: Locale,
): Promise<LedgerEntry[]> {
  const selectEntries = (type: EntryType) => {
    const { table, occurredAt } = ledgerSources[type];
    return db
      .select({
        occurredAt: sql`${occurredAt}`.mapWith(occurredAt).as("entry_time"),
        amountKzt: sql<number>`${table.amountKzt}`.as("entry_amount"),
        orderId: sql<string>`${table.orderId}`.as("entry_order_id"),
        type: sql<EntryType>`${type}`.as("entry_type"),
      })
      .from(table)
      .where(matchEntries(type, filter))
      .orderBy(...getSortOrder(SORT_COLUMN_NAMES.slice(0, 3), order))
      .limit(offset + limit);
  };
  const entries = unionAll(selectEntries("payment"), selectEntries("refund"))
    .orderBy(...getSortOrder(SORT_COLUMN_NAMES, order))
    .limit(limit)
    .offset(offset)
    .as("entries");

  const rows = await db
    .select({
      type: entries.type,
      occurredAt: entries.occurredAt,
      amountKzt: entries.amountKzt,
      orderId: orders.id,
      orderNumber: orders.number,
      providerPaymentId: payments.providerPaymentId,
      providerRefundId: refunds.providerRefundId,
      refundCause: refunds.cause,
      showTitle: shows.title,
      cityName: cities.name,
      timeZone: cities.timeZone,
      startsAt: performances.startsAt,
    })
    .from(entries)
    .innerJoin(orders, eq(orders.id, entries.orderId))
    .innerJoin(payments, eq(payments.orderId, orders.id))
    .leftJoin(refunds, eq(refunds.orderId, orders.id))
    .innerJoin(performances, eq(performances.id, orders.performanceId))
    .innerJoin(shows, eq(shows.id, performances.showId))
    .innerJoin(cities, eq(cities.id, performances.cityId))
    .orderBy(...getSortOrder(SORT_COLUMN_NAMES, order));

  return rows.map(({ timeZone, startsAt, ...row }) => {
    const isRefund = row.type === "refund";
    return {
      ...row,
      id: `${row.type}-${row.orderId}`,
      occurredAt: formatAccountingTime(row.occurredAt),
      amountKzt: isRefund ? -row.amountKzt : row.amountKzt,
      providerRefundId: isRefund ? row.providerRefundId : null,
      refundCause: isRefund ? row.refundCause : null,
      showTitle: translateText(row.showTitle, locale),
      cityName: translateText(row.cityName, locale),
      performanceStartsAt: formatVenueIso(startsAt, timeZone),
    };
  });
}
