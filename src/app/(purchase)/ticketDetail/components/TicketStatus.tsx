import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/layout";
import { ticketStateStyles } from "@/constants/ticketStates";
import { useLanguage } from "@/hooks/useLanguage";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { formatVenueDate } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";
import type { TicketState } from "@/lib/ticketOrders";
import StatusHeader from "../../components/StatusHeader";
import RefundProgress from "./RefundProgress";

type Props = { ticket: Ticket; state: TicketState };

/** Replaces the QR code of a ticket that check-in would refuse. */
export default function TicketStatus({ ticket, state }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const language = useLanguage();
  const { order, scannedAt } = ticket;
  const amount = formatKzt(order.totalKzt);

  const messages: Partial<Record<TicketState, string>> = {
    used: scannedAt
      ? t("status.used", { date: formatVenueDate(scannedAt, language, "dateTime") })
      : undefined,
    cancelled: t(order.kind === "purchase" ? "status.cancelled" : "status.cancelledInvitation"),
    refundRequested: t("status.refundRequested", { amount }),
    refunded: t("status.refunded", { amount }),
    revoked: t("status.revoked"),
  };

  return (
    <View style={styles.container} aria-live="polite">
      <StatusHeader
        {...ticketStateStyles[state]}
        title={t(`states.${state}`)}
        message={messages[state]}
      />
      {(state === "refundRequested" || state === "refunded") && (
        <RefundProgress isComplete={state === "refunded"} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", padding: spacing.lg },
});
