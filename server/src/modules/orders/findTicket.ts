import { eq } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { defineLookup } from "../../db/lookup.ts";
import { orders, replacedTicketCodes, type TicketRow, tickets } from "../../db/schema/orders.ts";
import { matchAnyOf } from "../../db/statement.ts";
import { parseTicketKeys, type TicketKey } from "./parseTicketKeys.ts";

/** `userId` is null when the account has been deleted. */
export type TicketMatch = { ticket: TicketRow; userId: string | null; isReplaced: boolean };

function defineTicketLookup(column: TicketKey["column"]) {
  return defineLookup(
    (db) =>
      db
        .select({ ticket: tickets, userId: orders.userId })
        .from(tickets)
        .innerJoin(orders, eq(orders.id, tickets.orderId))
        .where(matchAnyOf(tickets[column], "keys"))
        .prepare(),
    (row) => row.ticket[column],
  );
}

const lookUpTicketBy = {
  qrPayload: defineTicketLookup("qrPayload"),
  code: defineTicketLookup("code"),
};

/** Finds the ticket whose current or former QR payload or short code `input` stands for. */
export async function findTicket(db: Queryable, input: string): Promise<TicketMatch | undefined> {
  const keys = parseTicketKeys(input);
  for (const { column, value } of keys) {
    const [row] = await lookUpTicketBy[column](db, value);
    if (row) return { ...row, isReplaced: false };
  }
  for (const { column, value } of keys) {
    const [row] = await db
      .select({ ticket: tickets, userId: orders.userId })
      .from(replacedTicketCodes)
      .innerJoin(tickets, eq(tickets.id, replacedTicketCodes.ticketId))
      .innerJoin(orders, eq(orders.id, tickets.orderId))
      .where(eq(replacedTicketCodes[column], value));
    if (row) return { ...row, isReplaced: true };
  }
  return undefined;
}
