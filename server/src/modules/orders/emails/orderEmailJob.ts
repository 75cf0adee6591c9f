import type { Queryable } from "../../../db/client.ts";
import { enqueueJob, type Job } from "../../../jobs/defineJob.ts";
import type { Locale } from "../../../lib/locale.ts";
import { getOrderDetails } from "../readOrders.ts";
import { isTicketAdmissible, listTicketsOfOrder } from "../tickets.ts";
import { renderRefundEmail, type RefundEmailKind } from "./refundEmail.ts";
import { renderTicketEmail } from "./ticketEmail.ts";

export type Recipient = { email: string; locale: Locale };

type OrderEmail = { kind: "tickets" | RefundEmailKind; orderId: string };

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

/** Does nothing without a recipient, which is the case after account deletion. */
export async function enqueueOrderEmail(
  tx: Queryable,
  { kind, orderId, recipient, now }: OrderEmail & { recipient: Recipient | undefined; now: Date },
): Promise<void> {
  if (!recipient) return;
  await enqueueJob(tx, sendOrderEmailJob, {
    payload: { kind, orderId, email: recipient.email, locale: recipient.locale },
    now,
  });
}
