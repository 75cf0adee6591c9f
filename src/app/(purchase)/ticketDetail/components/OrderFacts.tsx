import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import { useLanguage } from "@/hooks/useLanguage";
import { formatVenueDate } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";
import type { TicketOrder } from "@/lib/ticketOrders";
import { useRefundAvailability } from "../useRefundAvailability";

type Props = { order: TicketOrder };

export default function OrderFacts({ order }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const language = useLanguage();
  const refundAvailability = useRefundAvailability(order);
  const { venueName, hallName, venueAddress, refundDeadline, status } = order.performance;
  const total = order.kind === "invitation" ? t("freeOfCharge") : formatKzt(order.totalKzt);

  return (
    <Card>
      <IconRow icon="map-pin" text={`${venueName}\n${hallName} · ${venueAddress}`} />
      <IconRow icon="file-text" text={`${t("orderNumber", { number: order.number })}\n${total}`} />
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
