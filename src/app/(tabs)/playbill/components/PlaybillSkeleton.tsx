import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Skeleton from "@/components/Skeleton";
import { CARD_PADDING, POSTER_ASPECT_RATIO, radii, spacing } from "@/constants/layout";

const CHIP_WIDTHS = [88, 120, 72];

export default function PlaybillSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={38} radius={radii.pill} />
        ))}
      </View>
      {[0, 1].map((index) => (
        <Card key={index} isPadded={false}>
          <Skeleton height="auto" radius={0} style={styles.poster} />
          <View style={styles.content}>
            <Skeleton width="55%" height={22} />
            <Skeleton width="75%" />
            <View style={styles.footer}>
              <Skeleton width={90} height={26} />
              <Skeleton width={104} height={44} radius={radii.md} />
            </View>
          </View>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", gap: spacing.sm },
  poster: { aspectRatio: POSTER_ASPECT_RATIO },
  content: { gap: spacing.md, padding: CARD_PADDING },
  footer: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
