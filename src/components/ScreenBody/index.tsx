import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import PullToRefresh from "@/components/PullToRefresh";
import { SCREEN_PADDING, spacing } from "@/constants/layout";
import { useScrollToFocusedInput } from "./useScrollToFocusedInput";

export type ScreenBodyProps = {
  children: ReactNode;
  /** `false` gives an unpadded, full-height container for a FlashList, map or web view. */
  isScrollable?: boolean;
  /** Enables pull to refresh; the spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
};

export default function ScreenBody({
  children,
  isScrollable = true,
  onRefresh,
  contentStyle,
}: ScreenBodyProps): ReactElement {
  const scrollProps = useScrollToFocusedInput();

  if (!isScrollable) return <View style={[styles.container, contentStyle]}>{children}</View>;

  return (
    <ScrollView
      {...scrollProps}
      style={styles.container}
      contentContainerStyle={[styles.content, contentStyle]}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: SCREEN_PADDING, paddingTop: spacing.sm },
});
