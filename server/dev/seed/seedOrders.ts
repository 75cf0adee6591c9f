import { addMinutes, subMinutes } from "date-fns";
import { sql } from "drizzle-orm";
import type { Queryable } from "../../src/db/client.ts";
import { insertInBatches } from "../../src/db/insertInBatches.ts";
import { checkIns } from "../../src/db/schema/checkIns.ts";
import { orders, payments, refunds, type TicketRow, tickets } from "../../src/db/schema/orders.ts";
import { type PricedSeat, performanceSeats } from "../../src/db/schema/seats.ts";
import { getTestStaffId } from "../testLogins.ts";
import type { Purchase } from "./planPurchases.ts";
import type { Random } from "./random.ts";
import type { SeedContext } from "./seedContext.ts";

const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const DIGITS = "0123456789";
const HEX_ALPHABET = "0123456789ABCDEF";
const FIRST_PROVIDER_PAYMENT_ID = 700_000_001;
const FIRST_PROVIDER_REFUND_ID = 800_000_001;
const ENTRANCE = "Главный вход";

/** Stores each purchase as an order with its payment, tickets, refund, check-ins and sold seats. */
export async function seedOrders(
  { db, random }: SeedContext,
  purchases: Purchase[],
): Promise<void> {
  const ticketRows = purchases.flatMap((purchase) => buildTickets(purchase, random));

  await insertInBatches(
    db,
    orders,
    purchases.map((purchase) => buildOrder(purchase, random)),
  );
  await Promise.all([
    insertInBatches(db, payments, purchases.map(buildPayment)),
    insertInBatches(db, refunds, purchases.flatMap(buildRefunds)),
    insertInBatches(db, tickets, ticketRows),
  ]);
  await Promise.all([
    insertInBatches(db, checkIns, ticketRows.flatMap(buildCheckIns)),
    markTicketSeatsSold(db),
  ]);
}

async function markTicketSeatsSold(db: Queryable): Promise<void> {
  await db.execute(sql`
    update ${performanceSeats}
    join ${tickets}
      on ${tickets.performanceId} = ${performanceSeats.performanceId}
      and ${tickets.seatId} = ${performanceSeats.seatId}
    set ${performanceSeats.state} = 'sold', ${performanceSeats.orderId} = ${tickets.orderId}
    where ${tickets.status} <> 'refunded'
  `);
}

function getPricedSeats({ seats, performance }: Purchase): PricedSeat[] {
  return seats.map(({ seatId, section, row, label, zone }) => {
    const priceKzt = performance.priceByZone[zone];
    if (priceKzt === undefined)
      throw new Error(`Zone has no price: performanceId=${performance.id}, zone=${zone}`);
    return { seatId, section, row, label, priceKzt };
  });
}

function getTotalKzt(purchase: Purchase): number {
  return getPricedSeats(purchase).reduce((total, seat) => total + seat.priceKzt, 0);
}

function getCreatedAt({ paidAt }: Purchase): Date {
  return subMinutes(paidAt, 2);
}

function createTicketCode(random: Random): string {
  return `${random.createString(CODE_ALPHABET, 4)}-${random.createString(CODE_ALPHABET, 4)}`;
}

function buildOrder(purchase: Purchase, random: Random): typeof orders.$inferInsert {
  const createdAt = getCreatedAt(purchase);
  return {
    id: purchase.orderId,
    number: Array.from({ length: 3 }, () => random.createString(DIGITS, 4)).join("-"),
    userId: purchase.userId,
    performanceId: purchase.performance.id,
    kind: "purchase",
    seats: getPricedSeats(purchase),
    totalKzt: getTotalKzt(purchase),
    status: purchase.refund ? "refunded" : "paid",
    createdAt,
    expiresAt: addMinutes(createdAt, 30),
    paidAt: purchase.paidAt,
  };
}

function buildPayment(purchase: Purchase, index: number): typeof payments.$inferInsert {
  const providerPaymentId = String(FIRST_PROVIDER_PAYMENT_ID + index);
  return {
    orderId: purchase.orderId,
    providerPaymentId,
    paymentUrl: `https://pay.example.kz/${providerPaymentId}`,
    amountKzt: getTotalKzt(purchase),
    createdAt: getCreatedAt(purchase),
    capturedAt: purchase.paidAt,
  };
}

function buildRefunds(purchase: Purchase, index: number): (typeof refunds.$inferInsert)[] {
  const { orderId, refund } = purchase;
  if (!refund) return [];
  return [
    {
      orderId,
      amountKzt: getTotalKzt(purchase),
      cause: refund.cause,
      providerRefundId: String(FIRST_PROVIDER_REFUND_ID + index),
      requestedAt: refund.at,
      completedAt: refund.at,
    },
  ];
}

function buildTickets(purchase: Purchase, random: Random): TicketRow[] {
  const { orderId, performance, refund, scannedAt } = purchase;
  return getPricedSeats(purchase).map((seat) => ({
    ...seat,
    id: random.createId(),
    orderId,
    performanceId: performance.id,
    qrPayload: random.createString(HEX_ALPHABET, 32),
    code: createTicketCode(random),
    status: getTicketStatus(purchase),
    refundRequestedAt: refund?.at ?? null,
    scannedAt,
    entrance: scannedAt ? ENTRANCE : null,
  }));
}

function getTicketStatus({ refund, scannedAt }: Purchase): TicketRow["status"] {
  if (refund) return "refunded";
  return scannedAt ? "used" : "valid";
}

function buildCheckIns(ticket: TicketRow): (typeof checkIns.$inferInsert)[] {
  if (!ticket.scannedAt) return [];
  return [
    {
      id: ticket.id,
      performanceId: ticket.performanceId,
      ticketId: ticket.id,
      staffId: getTestStaffId("scanner"),
      entrance: ENTRANCE,
      result: "accepted",
      scannedAt: ticket.scannedAt,
    },
  ];
}
