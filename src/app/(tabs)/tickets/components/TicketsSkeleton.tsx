import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Skeleton from "@/components/Skeleton";
import { radii, spacing } from "@/constants/layout";

export default function TicketsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="35%" height={22} />
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View style={styles.row}>
            <Skeleton width={72} height={72} radius={radii.md} />
            <View style={styles.details}>
              <Skeleton width="70%" height={20} />
              <Skeleton width="85%" />
            </View>
          </View>
          <Skeleton width="30%" height={22} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1, gap: spacing.md },
});
