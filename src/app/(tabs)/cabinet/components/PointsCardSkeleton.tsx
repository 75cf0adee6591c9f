import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Divider from "@/components/Divider";
import Skeleton from "@/components/Skeleton";
import { radii, spacing } from "@/constants/layout";

export default function PointsCardSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="40%" height={44} />
      <Divider />
      <View style={styles.badges}>
        {[0, 1, 2].map((index) => (
          <View key={index} style={styles.badge}>
            <Skeleton width={54} height={54} radius={radii.pill} />
            <Skeleton width="70%" height={13} />
            <Skeleton width="50%" height={13} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row" },
  badge: { flex: 1, alignItems: "center", gap: spacing.sm },
});
