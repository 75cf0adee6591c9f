import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@/components/Banner";
import IconButton from "@/components/IconButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useNow } from "@/hooks/useNow";
import { getTicketState, isTicketAdmissible, type TicketOrder } from "@/lib/ticketOrders";
import { useScanMode } from "../useScanMode";
import { useTicketPdf } from "../useTicketPdf";
import OrderActions from "./OrderActions";
import OrderFacts from "./OrderFacts";
import TicketActions from "./TicketActions";
import TicketCard from "./TicketCard";
import TicketPager from "./TicketPager";

const CLOCK_INTERVAL_MS = 60_000;

type Props = { order: TicketOrder; initialTicketId: string | undefined };

export default function OrderTickets({ order, initialTicketId }: Props): ReactElement {
  const { t } = useTranslation(["tickets", "common"]);
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { tickets } = order;
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      tickets.findIndex(({ id }) => id === initialTicketId),
    ),
  );
  const ticket = tickets[index] ?? tickets[0];
  const state = getTicketState(ticket, now);
  const isUsable = isTicketAdmissible(ticket) && state !== "ended";
  const { exportPdf, isBusy } = useTicketPdf(ticket);
  useScanMode(isTicketAdmissible(ticket));

  const title =
    tickets.length > 1
      ? t("position", { position: index + 1, total: tickets.length })
      : t("common:screens.TicketDetail");

  useAnnouncement(tickets.length > 1 ? title : undefined);

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: isUsable
        ? () => (
            <IconButton
              icon="share"
              accessibilityLabel={t("share")}
              isDisabled={isBusy}
              onPress={() => exportPdf("sharePdf")}
            />
          )
        : undefined,
    });
  }, [navigation, t, title, isUsable, isBusy, exportPdf]);

  // The refund is the main action of a cancelled performance, so it precedes the order's details.
  const isCancelled = order.performance.status === "cancelled";
  const orderActions = <OrderActions order={order} canAddToCalendar={isUsable} />;

  return (
    <>
      <TicketPager index={index} onIndexChange={setIndex}>
        {tickets.map((item) => (
          <TicketCard key={item.id} ticket={item} state={getTicketState(item, now)} />
        ))}
      </TicketPager>
      {state === "rescheduled" && (
        <Banner tone="warning" icon="clock" message={t("rescheduledNotice")} />
      )}
      {isCancelled && orderActions}
      <OrderFacts order={order} />
      {!isCancelled && orderActions}
      {isUsable && <TicketActions ticket={ticket} pdf={{ exportPdf, isBusy }} />}
    </>
  );
}
