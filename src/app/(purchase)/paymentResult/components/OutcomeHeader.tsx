import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import { toneColors, type Tone } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";
import type { PaymentOutcome } from "../paymentOutcome";

/** Without an icon, a spinner shows. */
const appearances: Record<PaymentOutcome, { tone: Tone; icon?: IconName }> = {
  checking: { tone: "info" },
  unconfirmed: { tone: "warning", icon: "clock" },
  paid: { tone: "success", icon: "check" },
  declined: { tone: "error", icon: "x" },
  expired: { tone: "neutral", icon: "slash" },
  refunded: { tone: "neutral", icon: "rotate-ccw" },
  seats_unavailable: { tone: "error", icon: "rotate-ccw" },
  paid_too_late: { tone: "error", icon: "rotate-ccw" },
  performance_cancelled: { tone: "error", icon: "rotate-ccw" },
  account_deleted: { tone: "error", icon: "rotate-ccw" },
};

type Props = { outcome: PaymentOutcome; isAnnounced: boolean };

export default function OutcomeHeader({ outcome, isAnnounced }: Props): ReactElement {
  const { t } = useTranslation("checkout");
  const { colors } = useTheme();
  const { tone, icon } = appearances[outcome];
  const { foreground, background } = toneColors[tone];
  const title = t(`outcomes.${outcome}.title`);
  useAnnouncement(isAnnounced ? title : undefined);

  return (
    <View style={styles.header}>
      <View style={[styles.halo, { backgroundColor: colors[background] }]}>
        {icon ? (
          <View style={[styles.disc, { backgroundColor: colors[foreground] }]}>
            <Icon name={icon} size={32} color="surface" />
          </View>
        ) : (
          <ActivityIndicator size="large" color={colors[foreground]} aria-hidden />
        )}
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`outcomes.${outcome}.message`)}
      </Text>
    </View>
  );
}

const circle = {
  borderRadius: radii.pill,
  alignItems: "center",
  justifyContent: "center",
} as const;

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.sm, padding: spacing.sm },
  halo: { ...circle, width: 88, height: 88, marginBottom: spacing.xs },
  disc: { ...circle, width: 62, height: 62 },
});
