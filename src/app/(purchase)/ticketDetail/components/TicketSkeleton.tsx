import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Skeleton from "@/components/Skeleton";
import { radii, spacing } from "@/constants/layout";
import { QR_CODE_SIZE } from "./TicketQrCode";

export default function TicketSkeleton(): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <Skeleton width={64} height={64} radius={radii.md} />
        <View style={styles.titles}>
          <Skeleton width="60%" height={20} />
          <Skeleton width="85%" />
        </View>
      </View>
      <View style={styles.row}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} width="25%" height={44} />
        ))}
      </View>
      <View style={styles.code}>
        <Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} radius={radii.md} />
        <Skeleton width={120} height={20} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1, gap: spacing.md },
  code: { alignItems: "center", gap: spacing.xl, paddingVertical: spacing.xxl },
});
