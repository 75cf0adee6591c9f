import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { StackPageProps } from "@/app/navigation";
import EmptyState from "@/components/EmptyState";
import OfflineBanner from "@/components/OfflineBanner";
import Poster from "@/components/Poster";
import PullToRefresh from "@/components/PullToRefresh";
import QueryContent from "@/components/QueryContent";
import Touchable from "@/components/Touchable";
import { POSTER_ASPECT_RATIO, SCREEN_PADDING, spacing } from "@/constants/layout";
import { useNow } from "@/hooks/useNow";
import { useCities, usePerformances, useShow } from "@/lib/api/catalog";
import { combineQueries } from "@/lib/api/combineQueries";
import { getErrorStatus } from "@/lib/api/errors";
import { getSalesState, groupPerformancesByCity } from "@/lib/performances";
import { useAppSelector } from "@/store/hooks";
import BuyBar from "./components/BuyBar";
import DiscussionEntry from "./components/DiscussionEntry";
import Schedule from "./components/Schedule";
import ShowHeader, { HEADER_HEIGHT } from "./components/ShowHeader";
import ShowSkeleton from "./components/ShowSkeleton";
import ShowSummary from "./components/ShowSummary";

const CLOCK_INTERVAL_MS = 5000;
const POSTER_OVERLAP = 28;
/** A mistyped link can hold an id that fails validation. */
const UNAVAILABLE_STATUSES = [400, 404];

export default function ShowPage(props: StackPageProps<"Show">): ReactElement {
  // A link to another show reuses this screen, and must not inherit its scroll position or state.
  return <ShowScreen key={props.route.params.showId} {...props} />;
}

function ShowScreen({ route, navigation }: StackPageProps<"Show">): ReactElement {
  const { showId } = route.params;
  const { t } = useTranslation("show");
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const now = useNow(CLOCK_INTERVAL_MS);
  const chosenCityId = useAppSelector((state) => state.settings.cityId);
  const showQuery = useShow(showId);
  const query = combineQueries({
    show: showQuery,
    performances: usePerformances(),
    cities: useCities(),
  });
  const [isPosterScrolledAway, setIsPosterScrolledAway] = useState(false);

  // Cached data is not shown for a show that was unpublished since.
  const isUnavailable = UNAVAILABLE_STATUSES.includes(getErrorStatus(showQuery.error) ?? 0);
  const data = isUnavailable ? undefined : query.data;
  const headerBottom = insets.top + HEADER_HEIGHT;
  const posterHeight = insets.top + width / POSTER_ASPECT_RATIO;

  const schedule = groupPerformancesByCity(
    (data?.performances ?? []).filter(
      (performance) => performance.showId === showId && Date.parse(performance.startsAt) > now,
    ),
    chosenCityId,
  );
  const nextOnSale = schedule
    .flatMap(({ performances }) => performances)
    .find((performance) => getSalesState(performance, now) === "onSale");

  return (
    <View style={styles.screen}>
      <ShowHeader show={data?.show} isOverPoster={data !== undefined && !isPosterScrolledAway} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPosterScrolledAway(
            nativeEvent.contentOffset.y > posterHeight - POSTER_OVERLAP - headerBottom,
          )
        }
        refreshControl={
          <PullToRefresh onRefresh={query.refetch} progressViewOffset={headerBottom} />
        }
        contentContainerStyle={styles.scrollContent}
      >
        {data && (
          <Touchable
            aria-label={t("openPoster")}
            onPress={() => navigation.navigate("PosterViewer", { showId })}
          >
            <Poster url={data.show.posterUrl} style={{ aspectRatio: width / posterHeight }} />
          </Touchable>
        )}
        <View
          style={[
            styles.content,
            {
              marginTop: data ? -POSTER_OVERLAP : headerBottom,
              paddingBottom: SCREEN_PADDING + (nextOnSale ? 0 : insets.bottom),
            },
          ]}
        >
          {isUnavailable ? (
            <EmptyState
              icon="eye-off"
              title={t("unavailable.title")}
              message={t("unavailable.message")}
              action={{
                label: t("unavailable.openPlaybill"),
                onPress: () => navigation.popTo("Tabs", { screen: "Playbill" }),
              }}
            />
          ) : (
            <QueryContent
              query={query}
              skeleton={
                <ShowSkeleton
                  posterHeight={posterHeight}
                  headerBottom={headerBottom}
                  posterOverlap={POSTER_OVERLAP}
                />
              }
            >
              {({ show, cities }) => (
                <>
                  <ShowSummary show={show} />
                  <OfflineBanner query={query} />
                  <Schedule schedule={schedule} cities={cities} now={now} />
                  <DiscussionEntry showId={showId} />
                </>
              )}
            </QueryContent>
          )}
        </View>
      </ScrollView>
      {nextOnSale && (
        <BuyBar
          performance={nextOnSale}
          cityName={data?.cities.find(({ id }) => id === nextOnSale.cityId)?.name}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: SCREEN_PADDING },
});
