import { CommonActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import NotificationPermissionPrompt from "@/components/NotificationPermissionPrompt";
import Screen from "@/components/Screen";
import StickyAction from "@/components/StickyAction";
import type { Order } from "@/lib/api/generated/types.gen";
import OrderSummary from "../../components/OrderSummary";
import OrderNumber from "./OrderNumber";
import OutcomeHeader from "./OutcomeHeader";

const PURCHASE_ROUTE_NAMES = ["SeatMap", "Checkout"];

type Props = { order: Order };

export default function PaidResult({ order }: Props): ReactElement {
  const { t } = useTranslation("checkout");
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasFinishedPurchase = useRef(false);

  useEffect(() => {
    if (!isFocused || hasFinishedPurchase.current) return;
    hasFinishedPurchase.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => !PURCHASE_ROUTE_NAMES.includes(name));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isFocused, navigation]);

  function openTickets(): void {
    navigation.navigate("Tabs", { screen: "Tickets" }, { pop: true });
    navigation.navigate("TicketDetail", { orderId: order.id });
  }

  return (
    <Screen
      footer={
        <StickyAction>
          <Button
            icon="tag"
            label={t("openTickets", { count: order.seats.length })}
            onPress={openTickets}
          />
        </StickyAction>
      }
    >
      <OutcomeHeader outcome="paid" isAnnounced={isFocused} />
      <Banner tone="warning" icon="award" message={t("voteRaised")} />
      <NotificationPermissionPrompt />
      <OrderSummary order={order} />
      <OrderNumber order={order} />
    </Screen>
  );
}
