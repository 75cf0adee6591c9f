import type { Queryable } from "../../../db/client.ts";
import { enqueueJobs, type Job } from "../../../jobs/defineJob.ts";
import type { Locale } from "../../../lib/locale.ts";
import { getOrderDetails } from "../readOrders.ts";
import { isTicketAdmissible, listTicketsOfOrder } from "../tickets.ts";
import { renderRefundEmail, type RefundEmailKind } from "./refundEmail.ts";
import { renderTicketEmail } from "./ticketEmail.ts";

export type Recipient = { email: string; locale: Locale };

type OrderEmail = { kind: "tickets" | RefundEmailKind; orderId: string };
type AddressedOrderEmail = OrderEmail & { recipient: Recipient | undefined };

/** The payload carries the address, so the e-mail still goes out when the account is deleted. */
export const sendOrderEmailJob: Job<OrderEmail & Recipient> = {
  type: "sendOrderEmail",
  async run({ db, mailer }, { kind, orderId, ...recipient }) {
    const details = await getOrderDetails(db, orderId);
    if (kind !== "tickets") return mailer.sendEmail(renderRefundEmail(kind, details, recipient));

    const validTickets = (await listTicketsOfOrder(db, orderId)).filter(isTicketAdmissible);
    if (validTickets.length > 0)
      await mailer.sendEmail(renderTicketEmail(details, validTickets, recipient));
  },
};

/** Skips an e-mail without a recipient, which is the case after account deletion. */
export async function enqueueOrderEmails(
  tx: Queryable,
  emails: AddressedOrderEmail[],
  now: Date,
): Promise<void> {
  const payloads = emails.flatMap(({ kind, orderId, recipient }) =>
    recipient ? [{ kind, orderId, email: recipient.email, locale: recipient.locale }] : [],
  );
  await enqueueJobs(tx, sendOrderEmailJob, { payloads, now });
}

export function enqueueOrderEmail(
  tx: Queryable,
  { now, ...email }: AddressedOrderEmail & { now: Date },
): Promise<void> {
  return enqueueOrderEmails(tx, [email], now);
}
