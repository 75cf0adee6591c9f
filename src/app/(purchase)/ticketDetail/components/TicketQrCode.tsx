import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { CARD_PADDING, radii, spacing } from "@/constants/layout";
import type { Ticket } from "@/lib/api/generated/types.gen";

export const QR_CODE_SIZE = 220;
/** Four of the 25 modules that a payload needs. */
const QUIET_ZONE = 36;

type Props = { ticket: Ticket };

export default function TicketQrCode({ ticket }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t("qrCode")}
        accessibilityIgnoresInvertColors
        style={styles.quietZone}
      >
        <QRCode value={ticket.qrPayload} size={QR_CODE_SIZE} />
      </View>
      <Text variant="section" selectable style={styles.code}>
        {ticket.code}
      </Text>
      <View style={styles.hint}>
        <Icon name="check-circle" size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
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
    paddingTop: spacing.xs,
    paddingBottom: CARD_PADDING,
  },
  // White in both themes: scanners expect dark modules on a light ground.
  quietZone: { padding: QUIET_ZONE, borderRadius: radii.lg, backgroundColor: "white" },
  code: { marginTop: spacing.xs, letterSpacing: 2 },
  hint: { flexDirection: "row", alignItems: "center", gap: 6 },
});
