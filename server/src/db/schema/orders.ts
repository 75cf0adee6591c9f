import { index, int, mysqlEnum, mysqlTable } from "drizzle-orm/mysql-core";
import { idColumn, instantColumn, jsonColumn, keyColumn, textColumn } from "../columns.ts";
import { performances } from "./catalog.ts";
import { profiles } from "./profiles.ts";
import type { PricedSeat } from "./seats.ts";

export const orderStatuses = [
  "pending",
  "paid",
  "failed",
  "expired",
  "refund_requested",
  "refunded",
] as const;
/** An order counts as paid until its refund completes. */
export const paidOrderStatuses = ["paid", "refund_requested"] as const;
export const orderKinds = ["purchase", "invitation"] as const;
/** Every reason but `declined` means that a captured payment is being returned. */
export const failureReasons = [
  "declined",
  "seats_unavailable",
  "paid_too_late",
  "performance_cancelled",
  "account_deleted",
] as const;
export const ticketStatuses = ["valid", "used", "refunded"] as const;
export const refundCauses = ["viewer", "staff", "cancellation", "unfulfilled"] as const;

export const orders = mysqlTable(
  "orders",
  {
    id: idColumn().primaryKey(),
    /** The reference that people read and type. */
    number: keyColumn({ length: 16 }).notNull().unique(),
    /** Null after the account is deleted. */
    userId: idColumn().references(() => profiles.userId, { onDelete: "set null" }),
    performanceId: idColumn()
      .notNull()
      .references(() => performances.id),
    holdId: idColumn(),
    kind: mysqlEnum(orderKinds).notNull(),
    seats: jsonColumn().$type<PricedSeat[]>().notNull(),
    totalKzt: int().notNull(),
    status: mysqlEnum(orderStatuses).notNull(),
    failureReason: mysqlEnum(failureReasons),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    paidAt: instantColumn(),
    /** When the order became `failed` or `expired`. */
    closedAt: instantColumn(),
  },
  (table) => [
    index("orders_user").on(table.userId, table.createdAt),
    index("orders_performance").on(table.performanceId, table.status),
    index("orders_expiry").on(table.status, table.expiresAt),
    index("orders_kind").on(table.kind, table.createdAt),
    index("orders_created_at").on(table.createdAt),
  ],
);

export const payments = mysqlTable(
  "payments",
  {
    orderId: idColumn()
      .primaryKey()
      .references(() => orders.id),
    providerPaymentId: keyColumn({ length: 64 }).notNull().unique(),
    paymentUrl: textColumn().notNull(),
    amountKzt: int().notNull(),
    createdAt: instantColumn().notNull(),
    /** When the server learned that the money was taken. It stays set after a refund. */
    capturedAt: instantColumn(),
    lastCheckedAt: instantColumn(),
    /** When to query the provider next. Null once the outcome is final. */
    nextCheckAt: instantColumn(),
  },
  (table) => [
    index("payments_next_check_at").on(table.nextCheckAt),
    index("payments_captured_at").on(table.capturedAt, table.amountKzt),
  ],
);

/** The return of an order's whole payment. The primary key allows one per order. */
export const refunds = mysqlTable(
  "refunds",
  {
    orderId: idColumn()
      .primaryKey()
      .references(() => orders.id),
    /** 0 for a withdrawn invitation. */
    amountKzt: int().notNull(),
    cause: mysqlEnum(refundCauses).notNull(),
    /** The reason that staff gave. */
    reason: textColumn(),
    providerRefundId: keyColumn({ length: 64 }),
    declineCount: int().notNull().default(0),
    /** The provider's decline code, or `unavailable`. */
    lastErrorCode: keyColumn({ length: 64 }),
    requestedAt: instantColumn().notNull(),
    completedAt: instantColumn(),
  },
  (table) => [index("refunds_completed_at").on(table.completedAt, table.amountKzt)],
);

export const tickets = mysqlTable(
  "tickets",
  {
    id: idColumn().primaryKey(),
    orderId: idColumn()
      .notNull()
      .references(() => orders.id),
    performanceId: idColumn().notNull(),
    seatId: idColumn().notNull(),
    section: keyColumn({ length: 64 }).notNull(),
    row: keyColumn({ length: 64 }).notNull(),
    label: keyColumn({ length: 64 }).notNull(),
    priceKzt: int().notNull(),
    qrPayload: keyColumn({ length: 32 }).notNull().unique(),
    /** The short code that staff can type, as shown: `K7M4-92QD`. */
    code: keyColumn({ length: 9 }).notNull().unique(),
    status: mysqlEnum(ticketStatuses).notNull().default("valid"),
    /** On the ticket, so that a check-in and a refund request compete for one row. */
    refundRequestedAt: instantColumn(),
    scannedAt: instantColumn(),
    entrance: textColumn(),
  },
  (table) => [index("tickets_performance").on(table.performanceId, table.status)],
);

/** Former codes of tickets, kept so that a scan of one is reported as replaced. */
export const replacedTicketCodes = mysqlTable("replaced_ticket_codes", {
  qrPayload: keyColumn({ length: 32 }).primaryKey(),
  code: keyColumn({ length: 9 }).notNull().unique(),
  ticketId: idColumn()
    .notNull()
    .references(() => tickets.id),
  replacedAt: instantColumn().notNull(),
});

export type OrderRow = typeof orders.$inferSelect;
export type PaymentRow = typeof payments.$inferSelect;
export type RefundRow = typeof refunds.$inferSelect;
export type TicketRow = typeof tickets.$inferSelect;
