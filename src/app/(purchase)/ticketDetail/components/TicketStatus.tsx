import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { toneColors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { ticketStateStyles } from "@/constants/ticketStates";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { formatVenueDate } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";
import type { TicketState } from "@/lib/ticketOrders";
import RefundProgress from "./RefundProgress";

type Props = { ticket: Ticket; state: TicketState };

/** Replaces the QR code of a ticket that check-in would refuse. */
export default function TicketStatus({ ticket, state }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const { colors } = useTheme();
  const language = useLanguage();
  const { tone, icon } = ticketStateStyles[state];
  const { foreground, background } = toneColors[tone];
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
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={36} color={foreground} />
      </View>
      <Text variant="heading" color={tone === "neutral" ? "text" : foreground} align="center">
        {t(`states.${state}`)}
      </Text>
      <Text color="textSecondary" align="center">
        {messages[state]}
      </Text>
      {(state === "refundRequested" || state === "refunded") && (
        <RefundProgress isComplete={state === "refunded"} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  circle: {
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
