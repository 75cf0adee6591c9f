import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import SeatAlertButton from "@/components/SeatAlertButton";
import Text from "@/components/Text";
import { radii, spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import type { Performance } from "@/lib/api/generated/types.gen";
import { capitalize } from "@/lib/capitalize";
import { formatVenueDate, type DateStyle } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";
import { getLowestPrice, getSalesState } from "@/lib/performances";

const MIN_DETAILS_WIDTH = 124;
/** Keeps the date tile beside the details with large text. */
const MAX_DATE_FONT_SCALE = 1.5;

type Props = { performance: Performance; cityName: string; now: number };

export default function PerformanceRow({ performance, cityName, now }: Props): ReactElement {
  const { t } = useTranslation("show");
  const { colors } = useTheme();
  const language = useLanguage();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { fontScale } = useFontScale();
  const { id, startsAt, previousStartsAt, salesOpenAt, venueName } = performance;
  const salesState = getSalesState(performance, now);
  const isCancelled = salesState === "cancelled";
  const dateColor = isCancelled ? "textSecondary" : "price";

  const formatStart = (style: DateStyle): string => formatVenueDate(startsAt, language, style);
  const salesLabel = {
    onSale: t("priceFrom", { price: formatKzt(getLowestPrice([performance]) ?? 0) }),
    notOpen: t("salesOpen", { date: formatVenueDate(salesOpenAt, language, "dateTime") }),
    soldOut: t("soldOut"),
    cancelled: t("cancelled"),
  }[salesState];

  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={formatStart("date")}
        style={[
          styles.date,
          { backgroundColor: isCancelled ? colors.surfaceMuted : colors.brandTint },
        ]}
      >
        <Text variant="price" color={dateColor} maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
          {formatStart("day")}
        </Text>
        <Text
          variant="captionStrong"
          color={dateColor}
          maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
          style={styles.month}
        >
          {formatStart("shortMonth").replace(".", "").toUpperCase()}
        </Text>
      </View>
      <View accessible style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
        <Text variant="bodyStrong" style={isCancelled && styles.cancelled}>
          {capitalize(formatStart("weekdayTime"))}
        </Text>
        <Text variant="caption" color="textSecondary">
          {venueName}
        </Text>
        {previousStartsAt && !isCancelled && (
          <Text variant="captionStrong" color="link">
            {t("movedFrom", { date: formatVenueDate(previousStartsAt, language, "dateTime") })}
          </Text>
        )}
        <Text variant="captionStrong" color={isCancelled ? "danger" : "price"}>
          {salesLabel}
        </Text>
      </View>
      {salesState === "onSale" && (
        <Button
          size="compact"
          label={t("buy")}
          accessibilityLabel={`${t("buy")}: ${formatStart("full")}, ${cityName}`}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate("SeatMap", { performanceId: id })}
          style={styles.action}
        />
      )}
      {salesState === "soldOut" && (
        <View style={styles.action}>
          <SeatAlertButton performanceId={id} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen or with large text, the action wraps under the details and fills
  // that line. On a shared line the details take the free width.
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  date: {
    minWidth: 50,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.md,
  },
  month: { fontSize: 12, lineHeight: 15 },
  details: { flexGrow: 1000, flexShrink: 1 },
  cancelled: { textDecorationLine: "line-through" },
  action: { flexGrow: 1 },
});
