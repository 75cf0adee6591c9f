import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import Button from "@/components/Button";
import ConfirmModal from "@/components/ConfirmModal";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import RowListSkeleton from "@/components/RowListSkeleton";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import StickyAction from "@/components/StickyAction";
import Text from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSession } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { useDeleteAccount, useDeletionPreview } from "@/lib/api/account";
import { getErrorMessage } from "@/lib/api/errors";
import { formatKzt } from "@/lib/formatNumber";
import { useAppDispatch } from "@/store/hooks";
import { signOut } from "@/store/sessionThunks";
import Consequences from "./components/Consequences";
import OpenOrders from "./components/OpenOrders";

export default function DeleteAccountPage({
  navigation,
}: StackPageProps<"DeleteAccount">): ReactElement {
  const { t } = useTranslation("settings");
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const preview = useDeletionPreview();
  const [isRefundChosen, setIsRefundChosen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const refundableKzt = (preview.data ?? [])
    .filter((order) => order.refundState === "available")
    .reduce((sum, order) => sum + order.totalKzt, 0);
  const shouldRefundOrders = isRefundChosen && refundableKzt > 0;

  const deletion = useDeleteAccount(async () => {
    setIsConfirming(false);
    navigation.navigate("Tabs", { screen: "Cabinet" }, { pop: true });
    await dispatch(signOut());
    showToast(t("deletion.done"));
  });

  function openConfirmation(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  if (!isSignedIn) {
    return (
      <Screen>
        <SignedOutState
          title={t("deletion.signedOutTitle")}
          message={t("deletion.signedOutMessage")}
        />
      </Screen>
    );
  }

  const footer = preview.data && (
    <StickyAction>
      <Button
        variant="danger"
        label={t("deletion.action")}
        isDisabled={!isOnline}
        onPress={openConfirmation}
      />
    </StickyAction>
  );

  return (
    <Screen footer={footer}>
      {preview.data && <OfflineBanner />}
      <QueryContent query={preview} skeleton={<RowListSkeleton rowCount={3} />}>
        {(orders) => (
          <>
            <Consequences />
            {orders.length > 0 && (
              <OpenOrders
                orders={orders}
                refundableKzt={refundableKzt}
                isRefundChosen={isRefundChosen}
                onRefundChange={setIsRefundChosen}
              />
            )}
          </>
        )}
      </QueryContent>
      <ConfirmModal
        isVisible={isConfirming}
        title={t("deletion.confirmTitle")}
        message={t("deletion.confirmMessage")}
        confirmLabel={t("deletion.confirm")}
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate({ shouldRefundOrders })}
        onCancel={() => setIsConfirming(false)}
      >
        {refundableKzt > 0 && (
          <Text variant="bodyStrong">
            {t(shouldRefundOrders ? "deletion.withRefund" : "deletion.withoutRefund", {
              amount: formatKzt(refundableKzt),
            })}
          </Text>
        )}
      </ConfirmModal>
    </Screen>
  );
}
