import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Skeleton from "@/components/Skeleton";
import { radii, spacing } from "@/constants/layout";

type Props = { rowCount: number };

/** A card of rows, each with a thumbnail and two lines. */
export default function RowListSkeleton({ rowCount }: Props): ReactElement {
  return (
    <Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
