import { count, sql, sum } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { ledgerSources, matchEntries } from "./ledgerSources.ts";
import { getPreviousPeriod, listDates, type Period, selectAccountingDate } from "./period.ts";
import type { EntryType, LedgerFilter, LedgerTotals, SalesReport } from "./schemas.ts";

type EntrySum = { entryCount: number; amountKzt: number };

const EMPTY_SUM: EntrySum = { entryCount: 0, amountKzt: 0 };

function createTotals(payment = EMPTY_SUM, refund = EMPTY_SUM): LedgerTotals {
  return {
    paymentCount: payment.entryCount,
    paymentKzt: payment.amountKzt,
    refundCount: refund.entryCount,
    refundKzt: refund.amountKzt,
    netKzt: payment.amountKzt - refund.amountKzt,
  };
}

async function sumEntries(db: Queryable, type: EntryType, filter: LedgerFilter): Promise<EntrySum> {
  const { table } = ledgerSources[type];
  const [row] = await db
    .select({ entryCount: count(), amountKzt: sum(table.amountKzt) })
    .from(table)
    .where(matchEntries(type, filter));
  return { entryCount: row?.entryCount ?? 0, amountKzt: Number(row?.amountKzt ?? 0) };
}

async function sumEntriesByDate(
  db: Queryable,
  type: EntryType,
  period: Period,
): Promise<Map<string, EntrySum>> {
  const { table, occurredAt } = ledgerSources[type];
  const rows = await db
    .select({
      date: selectAccountingDate(occurredAt).as("accounting_date"),
      entryCount: count(),
      amountKzt: sum(table.amountKzt).mapWith(Number),
    })
    .from(table)
    .where(matchEntries(type, period))
    .groupBy(sql`accounting_date`);
  return new Map(rows.map((row) => [row.date, row]));
}

export async function getLedgerTotals(db: Queryable, filter: LedgerFilter): Promise<LedgerTotals> {
  const [payment, refund] = await Promise.all([
    sumEntries(db, "payment", filter),
    sumEntries(db, "refund", filter),
  ]);
  return createTotals(payment, refund);
}

export async function getSalesReport(db: Queryable, period: Period): Promise<SalesReport> {
  const [paymentsByDate, refundsByDate, totals, previousTotals] = await Promise.all([
    sumEntriesByDate(db, "payment", period),
    sumEntriesByDate(db, "refund", period),
    getLedgerTotals(db, period),
    getLedgerTotals(db, getPreviousPeriod(period)),
  ]);
  const days = listDates(period).map((date) => ({
    date,
    totals: createTotals(paymentsByDate.get(date), refundsByDate.get(date)),
  }));
  return { days, totals, previousTotals };
}
