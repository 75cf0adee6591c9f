import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import { radii, spacing } from "@/constants/layout";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useSeatColors } from "../useSeatColors";

export default function Legend(): ReactElement {
  const { t } = useTranslation("seatMap");
  const seatColors = useSeatColors();
  const swatches = [
    { status: "free", style: [styles.seat, { backgroundColor: seatColors.prices[0] }] },
    {
      status: "held",
      style: [
        styles.seat,
        styles.held,
        { borderColor: seatColors.held, backgroundColor: seatColors.heldTint },
      ],
    },
    { status: "sold", style: [styles.sold, { backgroundColor: seatColors.sold }] },
  ] as const;
  // The price chips already show the colours of free seats.
  const visibleSwatches = useIsNarrowScreen()
    ? swatches.filter(({ status }) => status !== "free")
    : swatches;

  return (
    <View aria-hidden style={styles.legend}>
      {visibleSwatches.map(({ status, style }) => (
        <View key={status} style={styles.item}>
          <View style={[...style]} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t(`status.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 10,
    flexShrink: 1,
    paddingVertical: spacing.xs,
  },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  seat: { width: 12, height: 12, borderRadius: radii.pill },
  held: { borderWidth: 1.5, borderStyle: "dashed" },
  sold: { width: 6, height: 6, borderRadius: radii.pill },
});
