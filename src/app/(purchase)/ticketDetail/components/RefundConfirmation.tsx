import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ConfirmModal from "@/components/ConfirmModal";
import Divider from "@/components/Divider";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { getErrorMessage } from "@/lib/api/errors";
import { useRequestRefund } from "@/lib/api/tickets";
import { formatKzt } from "@/lib/formatNumber";
import type { TicketOrder } from "@/lib/ticketOrders";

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
      {order.tickets.map(({ id, section, row, label, priceKzt }) => (
        <View key={id} style={styles.row}>
          <Text style={styles.label}>{t("seatLine", { section, row, label })}</Text>
          <Text variant="bodyStrong">{formatKzt(priceKzt)}</Text>
        </View>
      ))}
      <Divider />
      <View style={styles.row}>
        <Text variant="section" style={styles.label}>
          {t("refund.total")}
        </Text>
        <Text variant="price" color="price">
          {amount}
        </Text>
      </View>
    </ConfirmModal>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
