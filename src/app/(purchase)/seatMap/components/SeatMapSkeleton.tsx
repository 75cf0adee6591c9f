import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Screen from "@/components/Screen";
import Skeleton from "@/components/Skeleton";
import StickyAction from "@/components/StickyAction";
import { radii, SCREEN_PADDING, spacing } from "@/constants/layout";
import { useIsProgressVisible } from "../useIsProgressVisible";

export default function SeatMapSkeleton(): ReactElement {
  const isProgressVisible = useIsProgressVisible();

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      footer={
        <StickyAction>
          <Skeleton width="60%" style={styles.hint} />
          <Skeleton height={52} radius={radii.md} />
        </StickyAction>
      }
    >
      {isProgressVisible && <Skeleton height={44} radius={radii.md} />}
      <View style={styles.chips}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} width="30%" height={38} radius={radii.pill} />
        ))}
      </View>
      <Skeleton radius={radii.lg} style={styles.map} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    padding: SCREEN_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: SCREEN_PADDING,
  },
  chips: { flexDirection: "row", gap: spacing.sm },
  map: { flex: 1 },
  hint: { alignSelf: "center", marginVertical: spacing.md },
});
