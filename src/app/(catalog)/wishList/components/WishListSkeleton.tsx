import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import CardListSkeleton from "@/components/CardListSkeleton";
import Skeleton from "@/components/Skeleton";
import { radii, spacing } from "@/constants/layout";

export default function WishListSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <Skeleton width="75%" height={26} />
        <Skeleton />
        <Skeleton width="60%" />
        <Skeleton width={104} height={38} radius={radii.pill} />
      </View>
      <CardListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingHorizontal: spacing.xs } });
