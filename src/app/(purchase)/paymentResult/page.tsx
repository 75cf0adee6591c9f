import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import { useSession } from "@/hooks/useSession";
import PaidResult from "./components/PaidResult";
import UnpaidResult from "./components/UnpaidResult";
import { usePaymentPoll } from "./usePaymentPoll";

export default function PaymentResultPage({
  route,
  navigation,
}: StackPageProps<"PaymentResult">): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation(["checkout", "common"]);
  const { isSignedIn } = useSession();
  const { order, outcome, isNotFound, restartPoll } = usePaymentPoll(orderId);

  if (order && outcome === "paid") return <PaidResult order={order} />;

  if (!isSignedIn) {
    return (
      <Screen>
        <SignedOutState title={t("signedOut.title")} message={t("signedOut.message")} />
      </Screen>
    );
  }

  if (isNotFound) {
    return (
      <Screen>
        <EmptyState
          icon="search"
          title={t("notFound.title")}
          message={t("notFound.message")}
          action={{
            label: t("contactSupport"),
            onPress: () => navigation.navigate("NewSupportThread", { topic: "order_status" }),
          }}
          secondaryAction={{ label: t("common:back"), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <UnpaidResult orderId={orderId} order={order} outcome={outcome} onRestartPoll={restartPoll} />
  );
}
