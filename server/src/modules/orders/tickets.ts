import { and, eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Queryable } from "../../db/client.ts";
import { defineLookup } from "../../db/lookup.ts";
import { cities, halls, performances, shows } from "../../db/schema/catalog.ts";
import {
  type OrderRow,
  orders,
  replacedTicketCodes,
  type TicketRow,
  tickets,
} from "../../db/schema/orders.ts";
import { matchAnyOf } from "../../db/statement.ts";
import { runTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import { formatVenueIso } from "../../lib/format.ts";
import { createId } from "../../lib/ids.ts";
import type { Locale } from "../../lib/locale.ts";
import { translateSection } from "../catalog/halls.ts";
import { performanceDetailsColumns } from "../catalog/performanceDetails.ts";
import { lockOwnProfile } from "../profiles/profiles.ts";
import { createTicketCodes } from "./codes.ts";
import { orderErrors } from "./errors.ts";
import { serializeOrderPerformance } from "./readOrders.ts";
import type { Ticket } from "./schemas.ts";

// Unordered: with `order by tickets.id`, MySQL may scan the whole table in that order.
const lookUpTicketsOfViewer = defineLookup(
  (db) => {
    const { userId, number, kind, status, totalKzt } = orders;
    return db
      .select({
        ticket: tickets,
        order: { userId, number, kind, status, totalKzt },
        ...performanceDetailsColumns,
      })
      .from(orders, { forceIndex: "orders_user" })
      .innerJoin(tickets, eq(tickets.orderId, orders.id))
      .innerJoin(performances, eq(performances.id, orders.performanceId))
      .innerJoin(shows, eq(shows.id, performances.showId))
      .innerJoin(cities, eq(cities.id, performances.cityId))
      .innerJoin(halls, eq(halls.id, performances.hallId))
      .where(matchAnyOf(userId, "keys"))
      .prepare();
  },
  (row) => row.order.userId,
);

export async function issueTickets(
  tx: Transaction,
  paidOrders: Pick<OrderRow, "id" | "performanceId" | "seats">[],
): Promise<void> {
  await tx.insert(tickets).values(
    paidOrders.flatMap(({ id: orderId, performanceId, seats }) =>
      seats.map((seat) => ({
        ...seat,
        ...createTicketCodes(),
        id: createId(),
        orderId,
        performanceId,
      })),
    ),
  );
}

export function listTicketsOfOrder(db: Queryable, orderId: string): Promise<TicketRow[]> {
  return db.select().from(tickets).where(eq(tickets.orderId, orderId)).orderBy(tickets.id);
}

export function isTicketAdmissible(ticket: TicketRow): boolean {
  return ticket.status === "valid" && ticket.refundRequestedAt === null;
}

/** Every ticket of the viewer, in the order of issue. */
export async function listTickets(
  { db, config }: AppContext,
  userId: string,
  locale: Locale,
): Promise<Ticket[]> {
  const rows = await lookUpTicketsOfViewer(db, userId);
  rows.sort((left, right) => (left.ticket.id < right.ticket.id ? -1 : 1));
  return rows.map(({ ticket, order, ...details }) => ({
    ...ticket,
    section: translateSection(details.hall.sectionNames, ticket.section, locale),
    scannedAt: ticket.scannedAt && formatVenueIso(ticket.scannedAt, details.city.timeZone),
    order,
    performance: serializeOrderPerformance(details, locale, config.PUBLIC_URL),
  }));
}

/** Gives a ticket a new QR payload and short code. The old ones no longer admit anyone. */
export async function replaceTicketCodes(
  { db, clock }: AppContext,
  userId: string,
  ticketId: string,
): Promise<void> {
  await runTransaction(db, async (tx) => {
    await lockOwnProfile(tx, userId);
    const [row] = await tx
      .select({ ticket: tickets })
      .from(tickets)
      .innerJoin(orders, eq(orders.id, tickets.orderId))
      .where(and(eq(tickets.id, ticketId), eq(orders.userId, userId)))
      .for("update");
    const { ticket } = requireFound(row);
    if (!isTicketAdmissible(ticket)) throw new ApiError(orderErrors.ticketNotValid);

    await tx.insert(replacedTicketCodes).values({
      qrPayload: ticket.qrPayload,
      code: ticket.code,
      ticketId,
      replacedAt: clock.now(),
    });
    await tx.update(tickets).set(createTicketCodes()).where(eq(tickets.id, ticketId));
  });
}
