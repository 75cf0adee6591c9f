import { defineRoute, type Route } from "../../http/defineRoute.ts";
import { createPageSchema, getPageOffset } from "../../http/pagination.ts";
import { cappedTotalShape } from "../../lib/cappedTotal.ts";
import { createLedgerCsv } from "./ledgerCsv.ts";
import { countLedgerEntries, listLedgerEntries } from "./ledgerEntries.ts";
import { getLedgerTotals, getSalesReport } from "./ledgerTotals.ts";
import { listPerformanceReports } from "./performanceReports.ts";
import {
  ledgerEntrySchema,
  ledgerFilterSchema,
  ledgerQuerySchema,
  ledgerTotalsSchema,
  performanceReportQuerySchema,
  performanceReportSchema,
  periodQuerySchema,
  salesReportSchema,
  tourPlanningQuerySchema,
  tourPlanningRowSchema,
} from "./schemas.ts";
import { listTourPlanningRows } from "./tourPlanning.ts";

export const reportRoutes: Route[] = [
  defineRoute({
    operationId: "getSalesReport",
    summary: "Payments and refunds by day",
    method: "get",
    path: "/staff/reports/sales",
    access: ["admin", "box_office"],
    query: periodQuerySchema,
    response: { status: 200, schema: salesReportSchema },
    handle: ({ context, query }) => getSalesReport(context.db, query),
  }),
  defineRoute({
    operationId: "listPerformanceReports",
    summary: "Occupancy, revenue and attendance by performance",
    method: "get",
    path: "/staff/reports/performances",
    access: ["admin", "box_office"],
    query: performanceReportQuerySchema,
    response: { status: 200, schema: createPageSchema(performanceReportSchema) },
    handle: ({ context, query, locale }) => listPerformanceReports(context, query, locale),
  }),
  defineRoute({
    operationId: "listLedgerEntries",
    summary: "Captured payments and completed refunds, by time",
    method: "get",
    path: "/staff/reports/ledger",
    access: ["admin"],
    query: ledgerQuerySchema,
    response: { status: 200, schema: createPageSchema(ledgerEntrySchema).extend(cappedTotalShape) },
    async handle({ context: { db }, query, locale }) {
      const range = { order: query.order, offset: getPageOffset(query), limit: query.perPage };
      const [items, total] = await Promise.all([
        listLedgerEntries(db, query, range, locale),
        countLedgerEntries(db, query),
      ]);
      return { items, ...total };
    },
  }),
  defineRoute({
    operationId: "getLedgerTotals",
    summary: "The sums of the ledger entries that match a filter",
    method: "get",
    path: "/staff/reports/ledger/totals",
    access: ["admin"],
    query: ledgerFilterSchema,
    response: { status: 200, schema: ledgerTotalsSchema },
    handle: ({ context, query }) => getLedgerTotals(context.db, query),
  }),
  defineRoute({
    operationId: "exportLedger",
    summary: "The ledger entries that match a filter, as CSV for Excel",
    method: "get",
    path: "/staff/reports/ledger/csv",
    access: ["admin"],
    query: ledgerFilterSchema,
    response: { status: 200, contentType: "text/csv" },
    handle: async ({ context, query, locale }) => ({
      body: createLedgerCsv(context, query, locale),
      headers: {
        "Content-Disposition": `attachment; filename="sahna-ledger-${query.from}-${query.to}.csv"`,
      },
    }),
  }),
  defineRoute({
    operationId: "listTourPlanningRows",
    summary: "Wishes, tickets and attendance by city and show",
    method: "get",
    path: "/staff/reports/tour-planning",
    access: ["admin"],
    query: tourPlanningQuerySchema,
    response: { status: 200, schema: createPageSchema(tourPlanningRowSchema) },
    handle: ({ context, query, locale }) => listTourPlanningRows(context, query, locale),
  }),
];
