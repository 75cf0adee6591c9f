import type { Queryable } from "../../db/client.ts";
import type { LedgerDayRow } from "../../db/schema/reports.ts";
import { listLedgerDays } from "./ledgerDays.ts";
import { getPreviousPeriod, listDates, type Period } from "./period.ts";
import type { EntryType, LedgerFilter, LedgerTotals, SalesReport } from "./schemas.ts";

/** With `type`, the sums of the other type are 0. */
function sumDays(days: LedgerDayRow[], type?: EntryType): LedgerTotals {
  const totals = { paymentCount: 0, paymentKzt: 0, refundCount: 0, refundKzt: 0 };
  for (const day of days) {
    if (type !== "refund") {
      totals.paymentCount += day.paymentCount;
      totals.paymentKzt += day.paymentKzt;
    }
    if (type !== "payment") {
      totals.refundCount += day.refundCount;
      totals.refundKzt += day.refundKzt;
    }
  }
  return { ...totals, netKzt: totals.paymentKzt - totals.refundKzt };
}

export async function getLedgerTotals(
  db: Queryable,
  { type, ...filter }: LedgerFilter,
): Promise<LedgerTotals> {
  return sumDays(await listLedgerDays(db, filter), type);
}

export async function getSalesReport(db: Queryable, period: Period): Promise<SalesReport> {
  const days = await listLedgerDays(db, { from: getPreviousPeriod(period).from, to: period.to });
  return {
    days: listDates(period).map((date) => ({
      date,
      totals: sumDays(days.filter((day) => day.date === date)),
    })),
    totals: sumDays(days.filter((day) => day.date >= period.from)),
    previousTotals: sumDays(days.filter((day) => day.date < period.from)),
  };
}
