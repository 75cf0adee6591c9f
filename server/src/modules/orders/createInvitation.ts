import { addMinutes } from "date-fns";
import { and, eq, inArray } from "drizzle-orm";
import { hallSeats, performances, shows } from "../../db/schema/catalog.ts";
import { orders } from "../../db/schema/orders.ts";
import type { Transaction } from "../../db/transaction.ts";
import { ApiError, type ErrorDefinition, requireFound } from "../../http/errors.ts";
import { createId } from "../../lib/ids.ts";
import { findOrCreateProfile } from "../profiles/profiles.ts";
import { lockUnsoldSeats } from "../seats/blockSeats.ts";
import { markSeatsSold, type SeatSelection } from "../seats/seatStates.ts";
import { createOrderNumber } from "./codes.ts";
import { enqueueOrderEmail, type Recipient } from "./emails/orderEmailJob.ts";
import { issueTickets } from "./tickets.ts";

const invitationsClosed: ErrorDefinition = {
  status: 409,
  code: "invitations_closed",
  messages: {
    kk: "Шақыру беру мүмкін емес: қойылым жарияланбаған, болдырылмаған немесе өтіп кеткен.",
    ru: "Приглашение выдать нельзя: спектакль не опубликован, показ отменён или уже прошёл.",
    en: "Invitations are closed: the show is unpublished, or the performance is cancelled or over.",
  },
};

/** Issues and e-mails free tickets for free or blocked seats. Returns the order's id. */
export async function createInvitation(
  tx: Transaction,
  { email, locale, ...selection }: SeatSelection & Recipient,
  now: Date,
): Promise<string> {
  const { performanceId, seatIds } = selection;
  const profile = await findOrCreateProfile(tx, { email, locale, now });
  // Locked, so that a cancellation or an unpublishing sees these tickets.
  const [row] = await tx
    .select({ performance: performances, show: shows })
    .from(performances)
    .innerJoin(shows, eq(shows.id, performances.showId))
    .where(eq(performances.id, performanceId))
    .for("update");
  const { performance, show } = requireFound(row);
  const isOver = now >= addMinutes(performance.startsAt, show.durationMin);
  if (!show.published || performance.status === "cancelled" || isOver) {
    throw new ApiError(invitationsClosed);
  }

  await lockUnsoldSeats(tx, selection, now);
  const { seatId, section, row: seatRow, label } = hallSeats;
  const seats = await tx
    .select({ seatId, section, row: seatRow, label })
    .from(hallSeats)
    .where(and(eq(hallSeats.hallId, performance.hallId), inArray(seatId, seatIds)))
    .orderBy(section, seatRow, hallSeats.number);
  const order = {
    id: createId(),
    performanceId,
    seats: seats.map((seat) => ({ ...seat, priceKzt: 0 })),
  };
  await tx.insert(orders).values({
    ...order,
    number: createOrderNumber(),
    userId: profile.userId,
    kind: "invitation",
    totalKzt: 0,
    status: "paid",
    createdAt: now,
    expiresAt: now,
    paidAt: now,
  });
  await markSeatsSold(tx, performanceId, [order]);
  await issueTickets(tx, [order]);
  await enqueueOrderEmail(tx, { kind: "tickets", orderId: order.id, recipient: profile, now });
  return order.id;
}
