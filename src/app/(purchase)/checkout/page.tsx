import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import IconRow from "@/components/IconRow";
import OfflineBanner from "@/components/OfflineBanner";
import PurchaseProgress from "@/components/PurchaseProgress";
import Screen from "@/components/Screen";
import StickyAction from "@/components/StickyAction";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { getErrorMessage } from "@/lib/api/errors";
import { isHoldUnusable, useCreateOrder } from "@/lib/api/orders";
import { formatKzt } from "@/lib/formatNumber";
import { useAppSelector } from "@/store/hooks";
import HoldBanner from "../components/HoldBanner";
import OrderSummary from "../components/OrderSummary";
import { useHoldSecondsLeft } from "../useHoldSecondsLeft";
import { useReleaseHoldOnLeave } from "../useReleaseHoldOnLeave";
import { useStartPayment } from "../useStartPayment";
import CheckoutSkeleton from "./components/CheckoutSkeleton";
import PurchaseTerms from "./components/PurchaseTerms";

export default function CheckoutPage({
  route,
  navigation,
}: StackPageProps<"Checkout">): ReactElement {
  const { holdId } = route.params;
  const { t } = useTranslation(["checkout", "common"]);
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const hold = useAppSelector((state) => state.purchase.holds.find(({ id }) => id === holdId));
  const secondsLeft = useHoldSecondsLeft(hold);
  const { mutate: createOrder, data: order, error: orderError } = useCreateOrder();
  const payment = useStartPayment();
  const now = useNow(1000);
  const isRefundable = order !== undefined && now <= Date.parse(order.performance.refundDeadline);
  const error = payment.error ?? orderError;
  const canPay = secondsLeft > 0 && !isHoldUnusable(error);

  useEffect(() => createOrder(holdId), [createOrder, holdId]);
  useReleaseHoldOnLeave(holdId);

  function renderAction(): ReactElement {
    if (!canPay) return <Button label={t("chooseAgain")} onPress={navigation.goBack} />;
    if (orderError) {
      return (
        <Button
          label={t("common:retry")}
          isDisabled={!isOnline}
          onPress={() => requireSignIn(() => createOrder(holdId))}
        />
      );
    }
    return (
      <Button
        icon="lock"
        label={t("pay", { total: formatKzt(order?.totalKzt ?? hold?.totalKzt ?? 0) })}
        isBusy={!order || payment.isPending}
        isDisabled={!isOnline}
        onPress={() => requireSignIn(() => payment.startPayment(holdId))}
      />
    );
  }

  return (
    <Screen
      footer={
        <StickyAction>
          {canPay && payment.error && isOnline && (
            <Banner tone="error" message={getErrorMessage(payment.error)} />
          )}
          {renderAction()}
        </StickyAction>
      }
    >
      <PurchaseProgress currentStep="review" />
      <OfflineBanner />
      {isHoldUnusable(error) ? (
        <Banner tone="error" message={getErrorMessage(error)} />
      ) : (
        <HoldBanner secondsLeft={secondsLeft} />
      )}
      {order && !isRefundable && (
        <Card>
          <IconRow
            icon="alert-triangle"
            iconColor="price"
            text={t("refund.closed")}
            description={t("refund.closedHint")}
          />
        </Card>
      )}
      {order && <OrderSummary order={order} />}
      {order && canPay && (
        <PurchaseTerms refundDeadline={isRefundable ? order.performance.refundDeadline : null} />
      )}
      {orderError && canPay && (
        <EmptyState
          icon="credit-card"
          title={t("orderFailed")}
          message={getErrorMessage(orderError)}
        />
      )}
      {!order && !orderError && <CheckoutSkeleton />}
    </Screen>
  );
}
