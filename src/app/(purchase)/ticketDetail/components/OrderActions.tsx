import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { useToast } from "@/hooks/useToast";
import { getEndTime, type TicketOrder } from "@/lib/ticketOrders";
import { useServices } from "@/services/ServicesContext";
import { useRefundAvailability } from "../useRefundAvailability";
import RefundConfirmation from "./RefundConfirmation";

type Props = { order: TicketOrder; canAddToCalendar: boolean };

export default function OrderActions({ order, canAddToCalendar }: Props): ReactElement {
  const { t } = useTranslation(["tickets", "seatMap"]);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const { calendar } = useServices();
  const availability = useRefundAvailability(order);
  const [isConfirmingRefund, setIsConfirmingRefund] = useState(false);
  const { performance } = order;
  const hasCalendarButton = canAddToCalendar && calendar.isAvailable;
  const hasRefundButton = availability !== "notApplicable";
  const needsSupport = availability === "deadlinePassed" || availability === "ticketUsed";

  function addToCalendar(): void {
    const seatLines = order.tickets.map(({ section, row, label }) =>
      t("seatMap:seat", { section, row, label }),
    );
    calendar
      .openEventForm({
        title: performance.showTitle,
        startDate: new Date(performance.startsAt),
        endDate: new Date(getEndTime(performance)),
        location: `${performance.venueName}, ${performance.venueAddress}, ${performance.cityName}`,
        notes: [performance.hallName, ...seatLines].join("\n"),
      })
      .catch(() => showToast(t("calendar.failed"), "error"));
  }

  function contactSupport(): void {
    requireSignIn(() =>
      navigation.navigate("NewSupportThread", { topic: "refund", orderId: order.id }),
    );
  }

  return (
    <>
      {(hasCalendarButton || hasRefundButton) && (
        <View style={styles.buttons}>
          {hasCalendarButton && (
            <Button
              variant="secondary"
              size="compact"
              label={t("calendar.add")}
              onPress={addToCalendar}
              style={styles.button}
            />
          )}
          {hasRefundButton && (
            <Button
              variant={performance.status === "cancelled" ? "primary" : "secondary"}
              size="compact"
              label={t(needsSupport ? "refund.contactSupport" : "refund.request")}
              isDisabled={availability !== "allowed" || !isOnline}
              onPress={() => requireSignIn(() => setIsConfirmingRefund(true))}
              style={styles.button}
            />
          )}
        </View>
      )}
      {needsSupport && (
        <View>
          <Text variant="caption" color="textSecondary" align="center" style={styles.reason}>
            {t(`refund.${availability}`)}
          </Text>
          <Button variant="link" label={t("refund.writeToSupport")} onPress={contactSupport} />
        </View>
      )}
      <RefundConfirmation
        order={order}
        // A request whose response was lost shows as accepted after the next download.
        isVisible={isConfirmingRefund && hasRefundButton}
        onClose={() => setIsConfirmingRefund(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: "45%" },
  reason: { paddingHorizontal: spacing.lg },
});
