import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import { useLanguage } from "@/hooks/useLanguage";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { formatVenueDate } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";
import type { TicketOrder } from "@/lib/ticketOrders";
import { useRefundAvailability } from "../useRefundAvailability";

type Props = { order: TicketOrder; ticket: Ticket };

export default function OrderFacts({ order, ticket }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const language = useLanguage();
  const refundAvailability = useRefundAvailability(order);
  const { venueName, hallName, venueAddress, refundDeadline, status } = order.performance;
  const price = order.kind === "invitation" ? t("freeOfCharge") : formatKzt(ticket.priceKzt);

  return (
    <Card>
      <IconRow icon="map-pin" text={`${venueName}, ${hallName} · ${venueAddress}`} />
      <IconRow icon="file-text" text={`${t("orderNumber", { number: order.number })} · ${price}`} />
      {refundAvailability === "allowed" && (
        <IconRow
          icon="rotate-ccw"
          text={
            status === "cancelled"
              ? t("refund.anyTime")
              : t("refund.until", { date: formatVenueDate(refundDeadline, language) })
          }
        />
      )}
    </Card>
  );
}
