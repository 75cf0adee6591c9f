import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Skeleton from "@/components/Skeleton";
import { radii, spacing } from "@/constants/layout";

export default function CheckoutSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.cards}>
      <Card style={styles.performance}>
        <Skeleton width={64} height={64} radius={radii.md} />
        <View style={styles.details}>
          <Skeleton width="60%" height={20} />
          <Skeleton width="80%" />
          <Skeleton width="70%" />
        </View>
      </Card>
      <Card>
        <Skeleton width="30%" height={22} />
        <Skeleton />
        <Skeleton />
        <Skeleton height={26} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  performance: { flexDirection: "row" },
  details: { flex: 1, gap: spacing.md },
});
