import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import RowListSkeleton from "@/components/RowListSkeleton";
import Skeleton from "@/components/Skeleton";
import { radii, spacing } from "@/constants/layout";

export default function AwardSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={184} radius={radii.lg} />
      <Skeleton width="30%" height={20} style={styles.title} />
      <View style={styles.finalists}>
        {[0, 1, 2].map((index) => (
          <View key={index} style={styles.finalist}>
            <Skeleton height={81} radius={radii.md} />
            <Skeleton width="70%" height={14} />
          </View>
        ))}
      </View>
      <RowListSkeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginLeft: spacing.xs },
  finalists: { flexDirection: "row", gap: 10 },
  finalist: { flex: 1, gap: spacing.sm },
});
