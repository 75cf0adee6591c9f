import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import ListCard from "@/components/ListCard";
import Skeleton from "@/components/Skeleton";
import { CARD_PADDING, radii, spacing } from "@/constants/layout";

const NAME_WIDTHS = [96, 128, 84, 140, 108, 120];

export default function CityListSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={130} height={22} style={styles.title} />
      <ListCard>
        {NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={20} height={20} radius={radii.pill} />
            <Skeleton width={width} />
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginLeft: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: CARD_PADDING },
});
