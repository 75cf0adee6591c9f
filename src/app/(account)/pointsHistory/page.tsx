import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import CardList from "@/components/CardList";
import CardListSkeleton from "@/components/CardListSkeleton";
import EmptyState from "@/components/EmptyState";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useSession } from "@/hooks/useSession";
import { usePointsEntries } from "@/lib/api/rewards";
import PointsEntryRow from "./components/PointsEntryRow";
import PointsRules from "./components/PointsRules";

export default function PointsHistoryPage(): ReactElement {
  const { t } = useTranslation("cabinet");
  const { isSignedIn } = useSession();
  const query = usePointsEntries();
  useRefetchOnFocus(query.refetch, isSignedIn);

  if (!isSignedIn) {
    return (
      <Screen>
        <SignedOutState
          icon="award"
          title={t("points.signedOutTitle")}
          message={t("guest.points.message")}
        />
      </Screen>
    );
  }

  if (!query.data?.length) {
    return (
      <Screen onRefresh={query.refetch}>
        {query.data && <OfflineBanner query={query} />}
        <PointsRules />
        <QueryContent query={query} skeleton={<CardListSkeleton />}>
          {() => (
            <EmptyState
              icon="award"
              title={t("points.emptyTitle")}
              message={t("points.emptyMessage")}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <CardList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PointsEntryRow entry={item} />}
      header={
        <>
          <OfflineBanner query={query} />
          <PointsRules />
        </>
      }
      onRefresh={query.refetch}
    />
  );
}
