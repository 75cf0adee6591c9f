import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import CardList from "@/components/CardList";
import CardListSkeleton from "@/components/CardListSkeleton";
import EmptyState from "@/components/EmptyState";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import Screen from "@/components/Screen";
import SignedOutState from "@/components/SignedOutState";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useSession } from "@/hooks/useSession";
import { useCities, useShows } from "@/lib/api/catalog";
import { combineQueries } from "@/lib/api/combineQueries";
import { useMyVotes } from "@/lib/api/votes";
import VoteRow from "./components/VoteRow";

export default function MyVotesPage({ navigation }: StackPageProps<"MyVotes">): ReactElement {
  const { t } = useTranslation("votes");
  const { isSignedIn } = useSession();
  const query = combineQueries({ votes: useMyVotes(), shows: useShows(), cities: useCities() });
  useRefetchOnFocus(query.refetch, isSignedIn);

  if (!isSignedIn) {
    return (
      <Screen>
        <SignedOutState
          icon="heart"
          title={t("myVotes.signedOutTitle")}
          message={t("myVotes.signedOutMessage")}
        />
      </Screen>
    );
  }

  const { votes = [], shows = [], cities = [] } = query.data ?? {};
  const rows = votes.flatMap((vote) => {
    const show = shows.find(({ id }) => id === vote.showId);
    return show ? [{ vote, show, city: cities.find(({ id }) => id === vote.cityId) }] : [];
  });

  if (rows.length === 0) {
    return (
      <Screen onRefresh={query.refetch}>
        {query.data && <OfflineBanner query={query} />}
        <QueryContent query={query} skeleton={<CardListSkeleton />}>
          {() => (
            <EmptyState
              icon="heart"
              title={t("myVotes.emptyTitle")}
              message={t("myVotes.emptyMessage")}
              action={{
                label: t("openPlaybill"),
                onPress: () => navigation.popTo("Tabs", { screen: "Playbill" }),
              }}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <CardList
      data={rows}
      keyExtractor={({ show }) => show.id}
      renderItem={({ item }) => <VoteRow {...item} />}
      header={<OfflineBanner query={query} />}
      onRefresh={query.refetch}
    />
  );
}
