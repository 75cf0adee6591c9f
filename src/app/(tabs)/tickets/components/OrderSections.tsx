import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Section from "@/components/Section";
import TicketStateBadge from "@/components/TicketStateBadge";
import { useNow } from "@/hooks/useNow";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { getOrderState, groupTicketsByOrder, splitOrdersByTime } from "@/lib/ticketOrders";
import OrderCard from "./OrderCard";

const CLOCK_INTERVAL_MS = 60_000;
const SECTION_NAMES = ["upcoming", "past"] as const;

type Props = { tickets: Ticket[] };

export default function OrderSections({ tickets }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const sections = splitOrdersByTime(groupTicketsByOrder(tickets), now);

  return (
    <>
      {SECTION_NAMES.filter((name) => sections[name].length > 0).map((name) => (
        <Section key={name} title={t(`sections.${name}`)}>
          {sections[name].map((order) => (
            <OrderCard
              key={order.id}
              performance={order.performance}
              seats={order.tickets}
              badge={<TicketStateBadge state={getOrderState(order, now)} />}
              isPast={name === "past"}
              onPress={() => navigation.navigate("TicketDetail", { orderId: order.id })}
            />
          ))}
        </Section>
      ))}
    </>
  );
}
