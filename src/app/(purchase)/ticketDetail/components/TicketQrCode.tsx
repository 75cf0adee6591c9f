import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { CARD_PADDING, radii, SCREEN_PADDING, spacing } from "@/constants/layout";
import type { Ticket } from "@/lib/api/generated/types.gen";

export const QR_CODE_SIZE = 220;
/** Four modules on each side of the 25 that a payload needs. */
const QUIET_ZONE_RATIO = 4 / 25;

type Props = { ticket: Ticket };

export default function TicketQrCode({ ticket }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const availableWidth = useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING);
  const size = Math.min(QR_CODE_SIZE, Math.floor(availableWidth / (1 + 2 * QUIET_ZONE_RATIO)));

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t("qrCode")}
        accessibilityIgnoresInvertColors
        style={[styles.quietZone, { padding: Math.ceil(size * QUIET_ZONE_RATIO) }]}
      >
        <QRCode value={ticket.qrPayload} size={size} />
      </View>
      <Text variant="section" selectable style={styles.code}>
        {ticket.code}
      </Text>
      <View style={styles.hint}>
        <Icon name="check-circle" size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.hintText}>
          {t("worksOffline")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: CARD_PADDING,
  },
  // White in both themes: scanners expect dark modules on a light ground.
  quietZone: { borderRadius: radii.lg, backgroundColor: "white" },
  code: { marginTop: spacing.xs, letterSpacing: 2 },
  hint: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: CARD_PADDING },
  hintText: { flexShrink: 1 },
});
