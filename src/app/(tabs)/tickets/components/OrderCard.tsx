import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Divider from "@/components/Divider";
import PerformanceTime from "@/components/PerformanceTime";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import type { OrderPerformance, OrderSeat } from "@/lib/api/generated/types.gen";

type Props = {
  performance: OrderPerformance;
  seats: OrderSeat[];
  badge: ReactNode;
  isPast?: boolean;
  onPress: () => void;
};

export default function OrderCard({
  performance,
  seats,
  badge,
  isPast = false,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const { isLargeText } = useFontScale();
  return (
    <Touchable onPress={onPress}>
      <Card>
        <View style={styles.row}>
          {!isLargeText && (
            <Poster url={performance.posterThumbnailUrl} size={72} style={isPast && styles.faded} />
          )}
          <View style={styles.details}>
            <Text variant="showTitle" numberOfLines={3}>
              {performance.showTitle}
            </Text>
            <PerformanceTime performance={performance} />
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {`${performance.venueName}, ${performance.cityName}`}
            </Text>
          </View>
        </View>
        <Divider />
        <View style={styles.footer}>
          <Text variant="bodyStrong">{t("ticketCount", { count: seats.length })}</Text>
          {badge}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  details: { flex: 1, justifyContent: "center", gap: 2 },
  faded: { opacity: 0.55 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
