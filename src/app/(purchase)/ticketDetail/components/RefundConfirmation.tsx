import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ConfirmModal from "@/components/ConfirmModal";
import Text from "@/components/Text";
import { getErrorMessage } from "@/lib/api/errors";
import { useRequestRefund } from "@/lib/api/tickets";
import { formatKzt } from "@/lib/formatNumber";
import type { TicketOrder } from "@/lib/ticketOrders";
import SeatPrices from "../../components/SeatPrices";

type Props = { order: TicketOrder; isVisible: boolean; onClose: () => void };

export default function RefundConfirmation({ order, isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const refund = useRequestRefund();
  const amount = formatKzt(order.totalKzt);

  function cancelRefund(): void {
    refund.reset();
    onClose();
  }

  return (
    <ConfirmModal
      isVisible={isVisible}
      title={t("refund.confirmTitle")}
      message={t("refund.confirmMessage")}
      confirmLabel={t("refund.confirm", { amount })}
      cancelLabel={t("refund.keep")}
      isDestructive
      isBusy={refund.isPending}
      error={refund.error ? getErrorMessage(refund.error) : undefined}
      onConfirm={() => refund.mutate(order.id, { onSuccess: onClose })}
      onCancel={cancelRefund}
    >
      <Text variant="showTitle">{order.performance.showTitle}</Text>
      <SeatPrices seats={order.tickets} totalLabel={t("refund.total")} totalKzt={order.totalKzt} />
    </ConfirmModal>
  );
}
