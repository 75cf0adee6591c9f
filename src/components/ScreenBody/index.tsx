import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import PullToRefresh from "@/components/PullToRefresh";
import { SCREEN_PADDING, spacing } from "@/constants/layout";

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
  if (!isScrollable) return <View style={[styles.container, contentStyle]}>{children}</View>;

  return (
    <ScrollView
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
