import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import { formatKzt } from "@/lib/formatNumber";
import type { TicketOrder } from "@/lib/ticketOrders";
import RefundDeadlineRow from "../../components/RefundDeadlineRow";
import { useRefundAvailability } from "../useRefundAvailability";

type Props = { order: TicketOrder };

export default function OrderFacts({ order }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const refundAvailability = useRefundAvailability(order);
  const { venueName, hallName, venueAddress, refundDeadline, status } = order.performance;
  const total = order.kind === "invitation" ? t("freeOfCharge") : formatKzt(order.totalKzt);

  return (
    <Card>
      <IconRow icon="map-pin" text={venueName} description={`${hallName} · ${venueAddress}`} />
      <IconRow
        icon="file-text"
        text={t("orderNumber", { number: order.number })}
        description={`${t("ticketCount", { count: order.tickets.length })} · ${total}`}
      />
      {refundAvailability === "allowed" && (
        <RefundDeadlineRow refundDeadline={status === "cancelled" ? null : refundDeadline} />
      )}
    </Card>
  );
}
