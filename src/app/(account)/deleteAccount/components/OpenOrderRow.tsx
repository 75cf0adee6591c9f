import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import { CARD_PADDING, spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import { useLanguage } from "@/hooks/useLanguage";
import type { OpenOrder } from "@/lib/api/generated/types.gen";
import { capitalize } from "@/lib/capitalize";
import { formatVenueDate } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";

const OUTCOME_COLORS = {
  refundInProgress: "link",
  willBeRefunded: "link",
  cancelled: "danger",
  staysValid: "success",
  notRefundable: "price",
} as const;

type Props = { order: OpenOrder; isRefundChosen: boolean };

function getOutcome({ order, isRefundChosen }: Props): keyof typeof OUTCOME_COLORS {
  if (order.refundState === "in_progress") return "refundInProgress";
  if (order.refundState === "unavailable") return "notRefundable";
  if (isRefundChosen) return "willBeRefunded";
  return order.performance.status === "cancelled" ? "cancelled" : "staysValid";
}

/** An order and what the deletion will do to it. */
export default function OpenOrderRow({ order, isRefundChosen }: Props): ReactElement {
  const { t } = useTranslation("settings");
  const language = useLanguage();
  const { isLargeText } = useFontScale();
  const { performance, ticketCount, totalKzt } = order;
  const outcome = getOutcome({ order, isRefundChosen });

  return (
    <View accessible style={styles.row}>
      {!isLargeText && <Poster url={performance.posterThumbnailUrl} size={56} />}
      <View style={styles.text}>
        <Text variant="bodyStrong">{performance.showTitle}</Text>
        <Text variant="caption" color="textSecondary">
          {capitalize(formatVenueDate(performance.startsAt, language))} · {performance.cityName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t("deletion.ticketCount", { count: ticketCount })} · {formatKzt(totalKzt)}
        </Text>
        <Text variant="captionStrong" color={OUTCOME_COLORS[outcome]}>
          {t(`deletion.outcomes.${outcome}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, padding: CARD_PADDING },
  text: { flex: 1, gap: 2 },
});
