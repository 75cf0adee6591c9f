import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TabPageProps } from "@/app/navigation";
import Badge from "@/components/Badge";
import Banner from "@/components/Banner";
import EmptyState from "@/components/EmptyState";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import Section from "@/components/Section";
import SignedOutState from "@/components/SignedOutState";
import TabScreen from "@/components/TabScreen";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useSession } from "@/hooks/useSession";
import { useOrdersBeingChecked } from "@/lib/api/orders";
import { useRefundPolling, useTickets } from "@/lib/api/tickets";
import OrderCard from "./components/OrderCard";
import OrderSections from "./components/OrderSections";
import TicketsSkeleton from "./components/TicketsSkeleton";

export default function TicketsPage({ navigation }: TabPageProps<"Tickets">): ReactElement {
  const { t } = useTranslation(["tickets", "common"]);
  const { isSignedIn, isExpired } = useSession();
  const query = useTickets();
  const pendingOrders = useOrdersBeingChecked().filter(
    (order) => !query.data?.some(({ orderId }) => orderId === order.id),
  );
  useRefetchOnFocus(query.refetch, isSignedIn);
  useRefundPolling(useIsFocused());
  const title = t("common:screens.Tickets");

  if (!isSignedIn && !query.data?.length) {
    return (
      <TabScreen title={title}>
        <SignedOutState icon="tag" title={t("signedOut.title")} message={t("signedOut.message")} />
      </TabScreen>
    );
  }

  return (
    <TabScreen title={title} onRefresh={query.refetch}>
      {query.data && <OfflineBanner query={query} />}
      {isExpired && (
        <Banner
          icon="lock"
          message={t("sessionExpired")}
          action={{ label: t("common:signIn"), onPress: () => navigation.navigate("SignIn") }}
        />
      )}
      {pendingOrders.length > 0 && (
        <Section title={t("sections.pending")}>
          {pendingOrders.map(({ id, performance, seats }) => (
            <OrderCard
              key={id}
              performance={performance}
              seats={seats}
              badge={<Badge tone="warning" icon="loader" label={t("checkingPayment")} />}
              onPress={() => navigation.navigate("PaymentResult", { orderId: id })}
            />
          ))}
        </Section>
      )}
      <QueryContent query={query} skeleton={<TicketsSkeleton />}>
        {(tickets) =>
          tickets.length + pendingOrders.length > 0 ? (
            <OrderSections tickets={tickets} />
          ) : (
            <EmptyState
              icon="tag"
              title={t("empty.title")}
              message={t("empty.message")}
              action={{ label: t("empty.action"), onPress: () => navigation.navigate("Playbill") }}
            />
          )
        }
      </QueryContent>
    </TabScreen>
  );
}
