import { pipeline, Readable } from "node:stream";
import { stringify } from "csv-stringify";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import type { Locale } from "../../lib/locale.ts";
import { ledgerCsvTexts } from "./ledgerCsvTexts.ts";
import { listLedgerEntries } from "./ledgerEntries.ts";
import { listDates } from "./period.ts";
import type { LedgerEntry, LedgerFilter } from "./schemas.ts";

const BATCH_SIZE = 2000;

/** Excel would round a long run of digits. With a prefix it stays text, and is not a formula. */
function formatReference(reference: string | null): string {
  return reference ? `#${reference}` : "";
}

/** `2027-03-01 15:00:00`, which Excel reads as a date under any regional settings. */
function formatWallTime(isoTime: string): string {
  return isoTime.slice(0, 19).replace("T", " ");
}

function createRecord(entry: LedgerEntry, locale: Locale): object {
  const { types, causes } = ledgerCsvTexts[locale];
  return {
    ...entry,
    occurredAt: formatWallTime(entry.occurredAt),
    type: types[entry.type],
    orderNumber: formatReference(entry.orderNumber),
    providerPaymentId: formatReference(entry.providerPaymentId),
    providerRefundId: formatReference(entry.providerRefundId),
    refundCause: entry.refundCause && causes[entry.refundCause],
    performanceStartsAt: formatWallTime(entry.performanceStartsAt),
  };
}

/** Reads day by day, so that offsets stay small and a slow client holds no connection. */
async function* generateRecords(
  db: Queryable,
  filter: LedgerFilter,
  locale: Locale,
): AsyncGenerator<object> {
  for (const date of listDates(filter)) {
    const dayFilter = { ...filter, from: date, to: date };
    for (let offset = 0; ; offset += BATCH_SIZE) {
      const range = { order: "asc", offset, limit: BATCH_SIZE } as const;
      const entries = await listLedgerEntries(db, dayFilter, range, locale);
      yield* entries.map((entry) => createRecord(entry, locale));
      if (entries.length < BATCH_SIZE) break;
    }
  }
}

export function createLedgerCsv(
  { db, logger }: AppContext,
  filter: LedgerFilter,
  locale: Locale,
): Readable {
  const csv = stringify({
    // Excel needs the byte order mark to read UTF-8, and semicolons under Russian regional settings.
    bom: true,
    delimiter: ";",
    record_delimiter: "windows",
    // Under other regional settings Excel splits at commas, which would start a new cell.
    quoted_match: /[,\t\r\n]/,
    escape_formulas: true,
    header: true,
    columns: ledgerCsvTexts[locale].columns,
  });
  return pipeline(Readable.from(generateRecords(db, filter, locale)), csv, (error) => {
    if (error) logger.warn({ from: filter.from, to: filter.to }, "Ledger export was interrupted");
  });
}
