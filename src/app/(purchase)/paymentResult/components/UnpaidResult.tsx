import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import OfflineBanner from "@/components/OfflineBanner";
import Screen from "@/components/Screen";
import StickyAction from "@/components/StickyAction";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getErrorMessage } from "@/lib/api/errors";
import type { Order } from "@/lib/api/generated/types.gen";
import { isHoldUnusable } from "@/lib/api/orders";
import { formatKzt } from "@/lib/formatNumber";
import { useAppSelector } from "@/store/hooks";
import HoldBanner from "../../components/HoldBanner";
import OrderSummary from "../../components/OrderSummary";
import { useHoldSecondsLeft } from "../../useHoldSecondsLeft";
import { useReleaseHoldOnLeave } from "../../useReleaseHoldOnLeave";
import { useStartPayment } from "../../useStartPayment";
import type { PaymentOutcome } from "../paymentOutcome";
import OrderNumber from "./OrderNumber";
import OutcomeHeader from "./OutcomeHeader";
import PendingActions from "./PendingActions";

type Props = {
  orderId: string;
  order: Order | undefined;
  outcome: PaymentOutcome;
  onRestartPoll: () => void;
};

export default function UnpaidResult({
  orderId,
  order,
  outcome,
  onRestartPoll,
}: Props): ReactElement {
  const { t } = useTranslation(["checkout", "common"]);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const payment = useStartPayment();
  const hold = useAppSelector((state) =>
    state.purchase.holds.find((item) => item.orderId === orderId),
  );
  const holdSecondsLeft = useHoldSecondsLeft(hold);
  const secondsLeft = isHoldUnusable(payment.error) ? 0 : holdSecondsLeft;
  const isPending = outcome === "checking" || outcome === "unconfirmed";
  useReleaseHoldOnLeave(hold?.id);

  function renderActions(): ReactElement | undefined {
    if (isPending) {
      const canReopenPage = secondsLeft > 0 && order?.status === "pending";
      if (outcome === "checking" && !canReopenPage) return undefined;
      return (
        <PendingActions
          orderId={orderId}
          hasPollTimedOut={outcome === "unconfirmed"}
          canReopenPage={canReopenPage}
          onRestartPoll={onRestartPoll}
        />
      );
    }
    return (
      <StickyAction>
        {payment.error && isOnline && secondsLeft > 0 && (
          <Banner tone="error" message={getErrorMessage(payment.error)} />
        )}
        {renderNextStep()}
      </StickyAction>
    );
  }

  function renderNextStep(): ReactElement {
    if (outcome === "declined" && hold && secondsLeft > 0) {
      return (
        <Button
          label={t("common:retry")}
          isBusy={payment.isPending}
          isDisabled={!isOnline}
          onPress={() => payment.startPayment(hold.id)}
        />
      );
    }
    if (!order || outcome === "performance_cancelled" || outcome === "refunded") {
      return (
        <Button
          label={t("toPlaybill")}
          onPress={() => navigation.navigate("Tabs", { screen: "Playbill" }, { pop: true })}
        />
      );
    }
    const openSeatMap = StackActions.popTo("SeatMap", { performanceId: order.performanceId });
    return <Button label={t("chooseAgain")} onPress={() => navigation.dispatch(openSeatMap)} />;
  }

  return (
    <Screen footer={renderActions()}>
      <OfflineBanner />
      <OutcomeHeader outcome={outcome} isAnnounced={isFocused} />
      {outcome === "declined" && <HoldBanner secondsLeft={secondsLeft} />}
      {order?.refundStatus && (
        <Banner
          tone="success"
          icon="credit-card"
          message={t(`moneyBack.${order.refundStatus}`, { total: formatKzt(order.totalKzt) })}
        />
      )}
      {order && <OrderSummary order={order} />}
      {order && <OrderNumber order={order} />}
      {outcome !== "checking" && (
        <Button
          variant="link"
          label={t("contactSupport")}
          onPress={() =>
            navigation.navigate("NewSupportThread", { topic: "order_status", orderId })
          }
        />
      )}
    </Screen>
  );
}
