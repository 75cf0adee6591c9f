import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import OfflineBanner from "@/components/OfflineBanner";
import QueryContent from "@/components/QueryContent";
import TabScreen from "@/components/TabScreen";
import { useNow } from "@/hooks/useNow";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useCurrentSeason } from "@/lib/api/awards";
import { useCities, useShows } from "@/lib/api/catalog";
import { combineQueries } from "@/lib/api/combineQueries";
import type { AwardSeason } from "@/lib/api/generated/types.gen";
import { useVoteTotals } from "@/lib/api/votes";
import AwardContent from "./components/AwardContent";
import AwardSkeleton from "./components/AwardSkeleton";
import { getSeasonStatus } from "./getSeasonStatus";

const STATUS_INTERVAL_MS = 60_000;

export default function AwardPage(): ReactElement {
  const { t } = useTranslation("award");
  const nowMs = useNow(STATUS_INTERVAL_MS);
  const query = combineQueries({
    season: useCurrentSeason(),
    totals: useVoteTotals(),
    shows: useShows(),
    cities: useCities(),
  });
  useRefetchOnFocus(query.refetch);

  function describeSeason(season: AwardSeason): string {
    const { kind, dayCount } = getSeasonStatus(season, nowMs);
    return `${season.title} · ${t(`status.${kind}`, { count: dayCount })}`;
  }

  return (
    <TabScreen
      title={t("title")}
      eyebrow={query.data?.season ? describeSeason(query.data.season) : t("eyebrow")}
      onRefresh={query.refetch}
    >
      {query.data && <OfflineBanner query={query} />}
      <QueryContent query={query} skeleton={<AwardSkeleton />}>
        {(data) => <AwardContent {...data} />}
      </QueryContent>
    </TabScreen>
  );
}
