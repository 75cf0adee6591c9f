import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import PullToRefresh from "@/components/PullToRefresh";
import Screen from "@/components/Screen";
import { SCREEN_PADDING, spacing } from "@/constants/layout";

type Props<Item> = Pick<
  FlashListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "onEndReached" | "ListFooterComponent"
> & {
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
};

/** A stack screen that is one virtualised list of cards under a header. */
export default function CardList<Item>({
  header,
  onRefresh,
  ...listProps
}: Props<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen isScrollable={false} contentStyle={styles.screen}>
      <FlashList
        {...listProps}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {/* Adds the gap below the header only if the header renders something. */}
            <View />
          </View>
        }
        ItemSeparatorComponent={Separator}
        // The default would scroll the list when a refetch adds or reorders rows.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: SCREEN_PADDING + insets.bottom,
        }}
      />
    </Screen>
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  screen: { paddingBottom: 0 },
  header: { gap: spacing.md, paddingTop: spacing.sm },
  separator: { height: spacing.sm },
});
