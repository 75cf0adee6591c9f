import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Badge from "@/components/Badge";
import { ticketStateStyles } from "@/constants/ticketStates";
import type { TicketState } from "@/lib/ticketOrders";

type Props = { state: TicketState };

export default function TicketStateBadge({ state }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  return <Badge label={t(`states.${state}`)} {...ticketStateStyles[state]} />;
}
