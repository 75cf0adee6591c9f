import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StackPageProps } from "@/app/navigation";
import EmptyState from "@/components/EmptyState";
import GradientBackground from "@/components/GradientBackground";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useSession } from "@/hooks/useSession";
import { useTheme } from "@/hooks/useTheme";
import { useRefundPolling, useTickets } from "@/lib/api/tickets";
import { groupTicketsByOrder } from "@/lib/ticketOrders";
import OrderTickets from "./components/OrderTickets";
import TicketSkeleton from "./components/TicketSkeleton";

export default function TicketDetailPage({
  route,
  navigation,
}: StackPageProps<"TicketDetail">): ReactElement {
  const { orderId, ticketId } = route.params;
  const { t } = useTranslation("tickets");
  const { colors } = useTheme();
  const { isSignedIn } = useSession();
  const query = useTickets();
  useRefetchOnFocus(query.refetch, isSignedIn);
  useRefundPolling(useIsFocused());

  useLayoutEffect(() => {
    navigation.setOptions({ headerStyle: { backgroundColor: colors.gradientStart } });
  }, [navigation, colors]);

  const order = groupTicketsByOrder(query.data ?? []).find(({ id }) => id === orderId);
  // An order paid a moment ago is not stored yet, so only a finished download proves it absent.
  const isNotFound = !order && query.isFresh;

  function renderContent(): ReactElement {
    if (!order && !isSignedIn) {
      return (
        <SignedOutState icon="tag" title={t("signedOut.title")} message={t("signedOut.message")} />
      );
    }
    if (isNotFound) {
      return (
        <EmptyState
          icon="tag"
          title={t("notFound.title")}
          message={t("notFound.message")}
          action={{
            label: t("notFound.action"),
            onPress: () => navigation.popTo("Tabs", { screen: "Tickets" }),
          }}
        />
      );
    }
    return (
      <QueryContent query={{ ...query, data: order }} skeleton={<TicketSkeleton />}>
        {(data) => <OrderTickets key={data.id} order={data} initialTicketId={ticketId} />}
      </QueryContent>
    );
  }

  return (
    <View style={styles.screen}>
      <GradientBackground />
      <Screen onRefresh={query.refetch}>
        {order && <OfflineBanner query={query} />}
        {renderContent()}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
