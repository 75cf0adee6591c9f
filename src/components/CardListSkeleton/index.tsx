import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import RowListSkeleton from "@/components/RowListSkeleton";
import { spacing } from "@/constants/layout";

const CARD_COUNT = 5;

/** The loading state of a `CardList`. */
export default function CardListSkeleton(): ReactElement {
  return (
    <View style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <RowListSkeleton key={index} rowCount={1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
