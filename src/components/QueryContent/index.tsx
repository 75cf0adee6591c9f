import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ErrorState from "@/components/ErrorState";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { QueryState } from "@/lib/api/combineQueries";
import { recheckConnection } from "@/lib/network";

type Props<Data> = {
  /** A react-query result, or several joined by `combineQueries`. */
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the data when there is any, even after a failed refetch; else the error or the skeleton. */
export default function QueryContent<Data>({
  query,
  skeleton,
  children,
}: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function retryQuery(): void {
    recheckConnection();
    void query.refetch();
  }

  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.isError || !isOnline) return <ErrorState error={query.error} onRetry={retryQuery} />;

  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { flexGrow: 1, gap: spacing.md } });
