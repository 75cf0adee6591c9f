import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useTheme } from "@/hooks/useTheme";

type Props = Omit<RefreshControlProps, "refreshing" | "onRefresh"> & {
  onRefresh: () => Promise<unknown>;
};

/** A `refreshControl` that spins for a pull only, not for background refetches. */
export default function PullToRefresh({ onRefresh, ...controlProps }: Props): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // An offline refetch is paused rather than rejected, so its promise stays pending.
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
}
