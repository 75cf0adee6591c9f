import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import PerformanceTime from "@/components/PerformanceTime";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import TicketStateBadge from "@/components/TicketStateBadge";
import { CARD_PADDING, spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { isTicketAdmissible, type TicketState } from "@/lib/ticketOrders";
import Perforation from "./Perforation";
import TicketQrCode from "./TicketQrCode";
import TicketStatus from "./TicketStatus";

type Props = { ticket: Ticket; state: TicketState };

export default function TicketCard({ ticket, state }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const { isLargeText } = useFontScale();
  const { performance } = ticket;
  const isAdmissible = isTicketAdmissible(ticket);
  const seatFields = [
    { caption: t("section"), value: ticket.section },
    { caption: t("row"), value: ticket.row },
    { caption: t("seat"), value: ticket.label },
  ];

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.details}>
        <View style={styles.show}>
          {!isLargeText && <Poster url={performance.posterThumbnailUrl} size={64} />}
          <View style={styles.titles}>
            <Text variant="showTitle" role="heading" numberOfLines={3}>
              {performance.showTitle}
            </Text>
            <PerformanceTime performance={performance} />
            <Text variant="caption" color="textSecondary">
              {`${t("venueTime", { city: performance.cityName })}\u00A0·\u00A0${performance.ageRating}`}
            </Text>
          </View>
        </View>
        <View style={styles.seat}>
          {seatFields.map(({ caption, value }) => (
            <View key={caption} accessible aria-label={`${caption} ${value}`} style={styles.field}>
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
              <Text
                variant="title"
                color={isAdmissible ? "text" : "textSecondary"}
                maxFontSizeMultiplier={1.5}
                style={styles.value}
              >
                {value}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Perforation>{isAdmissible && <TicketStateBadge state={state} />}</Perforation>
      {isAdmissible ? (
        <TicketQrCode ticket={ticket} />
      ) : (
        <TicketStatus ticket={ticket} state={state} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  details: { gap: spacing.md, padding: CARD_PADDING, paddingBottom: spacing.sm },
  show: { flexDirection: "row", gap: spacing.md },
  titles: { flex: 1 },
  seat: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  field: { flexGrow: 1, flexShrink: 1 },
  value: { fontSize: 24, lineHeight: 30 },
});
