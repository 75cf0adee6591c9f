import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackPageProps } from "@/app/navigation";
import CardList from "@/components/CardList";
import EmptyState from "@/components/EmptyState";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import Screen from "@/components/Screen";
import { useChosenCity } from "@/hooks/useChosenCity";
import { useNow } from "@/hooks/useNow";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useSession } from "@/hooks/useSession";
import { useCities, usePerformances, useShows } from "@/lib/api/catalog";
import { combineQueries } from "@/lib/api/combineQueries";
import { useProfile } from "@/lib/api/profile";
import { useMyVotes, useVoteTotals } from "@/lib/api/votes";
import { computeWishList } from "@/lib/computeWishList";
import WishListHeader from "./components/WishListHeader";
import WishListSkeleton from "./components/WishListSkeleton";
import WishRow from "./components/WishRow";

const CLOCK_INTERVAL_MS = 60_000;

export default function WishListPage({ navigation }: StackPageProps<"WishList">): ReactElement {
  const { t } = useTranslation("votes");
  const { isSignedIn } = useSession();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const chosenCity = useChosenCity();
  const { data: profile } = useProfile();
  const myVotes = useMyVotes();
  const query = combineQueries({
    shows: useShows(),
    performances: usePerformances(),
    totals: useVoteTotals(),
    cities: useCities(),
  });
  useRefetchOnFocus(query.refetch);
  useRefetchOnFocus(myVotes.refetch, isSignedIn);

  const catalog = query.data;
  // The city in which `useVoting` casts a vote.
  const city = chosenCity ?? catalog?.cities.find(({ id }) => id === profile?.cityId);
  const wishes = catalog && city ? computeWishList(catalog, city.id, nowMs) : [];
  const votes = (isSignedIn && myVotes.data) || [];

  function chooseCity(): void {
    navigation.navigate("CityPicker", { purpose: "playbill" });
  }

  function renderEmptyState(hasShows: boolean): ReactElement {
    if (!city) {
      return (
        <EmptyState
          icon="map-pin"
          title={t("wishList.noCityTitle")}
          message={t("wishList.noCityMessage")}
          action={{ label: t("wishList.chooseCity"), onPress: chooseCity }}
        />
      );
    }
    if (!hasShows) {
      return (
        <EmptyState
          icon="heart"
          title={t("wishList.noShowsTitle")}
          message={t("wishList.noShowsMessage")}
        />
      );
    }
    return (
      <EmptyState
        icon="calendar"
        title={t("wishList.emptyTitle", { city: city.name })}
        message={t("wishList.emptyMessage")}
        action={{
          label: t("openPlaybill"),
          onPress: () => navigation.popTo("Tabs", { screen: "Playbill" }),
        }}
        secondaryAction={{ label: t("wishList.changeCity"), onPress: chooseCity }}
      />
    );
  }

  if (!city || wishes.length === 0) {
    return (
      <Screen onRefresh={query.refetch}>
        {catalog && <OfflineBanner query={query} />}
        <QueryContent query={query} skeleton={<WishListSkeleton />}>
          {({ shows }) => renderEmptyState(shows.length > 0)}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <CardList
      data={wishes}
      keyExtractor={({ item }) => item.id}
      onRefresh={query.refetch}
      header={
        <>
          <OfflineBanner query={query} />
          <WishListHeader cityName={city.name} onChangeCity={chooseCity} />
        </>
      }
      renderItem={({ item: { item: show, score } }) => (
        <WishRow
          show={show}
          cityId={city.id}
          wishCount={score}
          maxWishCount={wishes[0]?.score ?? 0}
          vote={votes.find(({ showId }) => showId === show.id)}
        />
      )}
    />
  );
}
