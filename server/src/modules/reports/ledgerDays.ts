import { subHours } from "date-fns";
import { between, count, max, sql, sum } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { type LedgerDayRow, ledgerDays } from "../../db/schema/reports.ts";
import { ledgerSources, matchEntries } from "./ledgerSources.ts";
import { addDaysToDate, formatAccountingDate, selectAccountingDate } from "./period.ts";
import type { EntryType, LedgerFilter } from "./schemas.ts";

/** An entry has the time of its transaction, so a day is final once those have all committed. */
const FINAL_AFTER_HOURS = 1;
const EARLIEST_DATE = "2000-01-01";

type DayFilter = Omit<LedgerFilter, "type">;
type EntrySum = { entryCount: number; amountKzt: number };

async function sumEntriesByDate(
  db: Queryable,
  type: EntryType,
  filter: DayFilter,
): Promise<Map<string, EntrySum>> {
  const { table, occurredAt } = ledgerSources[type];
  const rows = await db
    .select({
      date: selectAccountingDate(occurredAt).as("accounting_date"),
      entryCount: count(),
      amountKzt: sum(table.amountKzt).mapWith(Number),
    })
    .from(table)
    .where(matchEntries(type, filter))
    .groupBy(sql`accounting_date`);
  return new Map(rows.map((row) => [row.date, row]));
}

async function computeLedgerDays(db: Queryable, filter: DayFilter): Promise<LedgerDayRow[]> {
  const [paymentsByDate, refundsByDate] = await Promise.all([
    sumEntriesByDate(db, "payment", filter),
    sumEntriesByDate(db, "refund", filter),
  ]);
  return [...new Set([...paymentsByDate.keys(), ...refundsByDate.keys()])].map((date) => ({
    date,
    paymentCount: paymentsByDate.get(date)?.entryCount ?? 0,
    paymentKzt: paymentsByDate.get(date)?.amountKzt ?? 0,
    refundCount: refundsByDate.get(date)?.entryCount ?? 0,
    refundKzt: refundsByDate.get(date)?.amountKzt ?? 0,
  }));
}

/** The days that have an entry: the stored ones, and the later ones summed from their entries. */
export async function listLedgerDays(db: Queryable, filter: DayFilter): Promise<LedgerDayRow[]> {
  if (filter.performanceId) return computeLedgerDays(db, filter);
  const storedDays = await db
    .select()
    .from(ledgerDays)
    .where(between(ledgerDays.date, filter.from, filter.to))
    .orderBy(ledgerDays.date);
  const lastStoredDay = storedDays.at(-1);
  const from = lastStoredDay ? addDaysToDate(lastStoredDay.date, 1) : filter.from;
  return [...storedDays, ...(await computeLedgerDays(db, { from, to: filter.to }))];
}

/** Stores every final day after the last stored one, in one statement, so that there is no gap. */
export async function storeLedgerDays({ db, clock }: AppContext): Promise<void> {
  const [lastStored] = await db.select({ date: max(ledgerDays.date) }).from(ledgerDays);
  const days = await computeLedgerDays(db, {
    from: lastStored?.date ? addDaysToDate(lastStored.date, 1) : EARLIEST_DATE,
    to: addDaysToDate(formatAccountingDate(subHours(clock.now(), FINAL_AFTER_HOURS)), -1),
  });
  // Another instance may store the same days meanwhile.
  if (days.length > 0) await db.insert(ledgerDays).ignore().values(days);
}
