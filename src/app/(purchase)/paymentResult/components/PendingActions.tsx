import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/components/Button";
import StickyAction from "@/components/StickyAction";
import { useIsOnline } from "@/hooks/useIsOnline";

type Props = {
  orderId: string;
  hasPollTimedOut: boolean;
  canReopenPage: boolean;
  onRestartPoll: () => void;
};

/** Offers no new order, since the pending one may already be paid. */
export default function PendingActions({
  orderId,
  hasPollTimedOut,
  canReopenPage,
  onRestartPoll,
}: Props): ReactElement {
  const { t } = useTranslation("checkout");
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function reopenPaymentPage(): void {
    onRestartPoll();
    navigation.navigate("Payment", { orderId });
  }

  return (
    <StickyAction>
      {hasPollTimedOut && (
        <Button label={t("checkAgain")} isDisabled={!isOnline} onPress={onRestartPoll} />
      )}
      {canReopenPage && (
        <Button
          variant="secondary"
          label={t("reopenPage")}
          isDisabled={!isOnline}
          onPress={reopenPaymentPage}
        />
      )}
    </StickyAction>
  );
}
