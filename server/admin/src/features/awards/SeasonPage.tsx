import { Alert, Button, Stack, Typography } from "@mui/material";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { Link, useParams } from "react-router-dom";
import {
  getSeasonRankingOptions,
  getStaffSeasonOptions,
} from "../../api/generated/@tanstack/react-query.gen.ts";
import type { StaffSeason } from "../../api/generated/types.gen.ts";
import { ErrorState } from "../../components/ErrorState.tsx";
import { LoadingState } from "../../components/LoadingState.tsx";
import { Page } from "../../components/Page.tsx";
import { Section } from "../../components/Section.tsx";
import { ShowTitle } from "../../components/ShowTitle.tsx";
import { formatLocalTime } from "../../lib/formatTime.ts";
import { translateText } from "../../lib/locale.ts";
import { CloseSeasonButton } from "./CloseSeasonButton.tsx";
import { FinalistsSection } from "./FinalistsSection.tsx";
import { RankingTable } from "./RankingTable.tsx";
import { SeasonState } from "./SeasonState.tsx";

/** The periodic task can close the season while its page is open. */
const REFETCH_INTERVAL_MS = 10_000;

function SeasonSubtitle({ season }: { season: StaffSeason }): ReactElement {
  return (
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1.5}>
      <span>{`${formatLocalTime(season.startsAt)} – ${formatLocalTime(season.endsAt)}`}</span>
      <SeasonState season={season} />
    </Stack>
  );
}

export function SeasonPage(): ReactElement {
  const translate = useTranslate();
  const { id = "" } = useParams();
  const polling = { refetchInterval: REFETCH_INTERVAL_MS, staleTime: 0 };
  const seasonQuery = useQuery({ ...getStaffSeasonOptions({ path: { id } }), ...polling });
  const rankingQuery = useQuery({ ...getSeasonRankingOptions({ path: { id } }), ...polling });
  const season = seasonQuery.data;
  const ranking = rankingQuery.data?.items;

  if (!season || !ranking) {
    const error = seasonQuery.error ?? rankingQuery.error;
    const refetchQueries = (): Promise<unknown> =>
      Promise.all([seasonQuery.refetch(), rankingQuery.refetch()]);
    return error ? <ErrorState error={error} onRetry={refetchQueries} /> : <LoadingState />;
  }

  const pageProps = {
    title: translateText(season.title),
    subtitle: <SeasonSubtitle season={season} />,
    backPath: "/seasons",
  };

  if (season.winnerTitle && season.closedAt) {
    return (
      <Page {...pageProps}>
        <Section title={translate("awards.fields.winner")}>
          <Typography fontSize={26}>
            <ShowTitle>{season.winnerTitle}</ShowTitle>
          </Typography>
          <Typography color="textSecondary">
            {translate("awards.winnerNote", { time: formatLocalTime(season.closedAt) })}
          </Typography>
        </Section>
        <Section title={translate("awards.ranking.finalTitle")}>
          <RankingTable ranking={ranking} finalistShowIds={season.finalistShowIds} />
        </Section>
      </Page>
    );
  }

  const leader = ranking.find(({ showId }) => season.finalistShowIds.includes(showId));
  return (
    <Page
      {...pageProps}
      actions={
        <>
          <Button variant="outlined" component={Link} to={`/seasons/${id}`}>
            {translate("awards.edit")}
          </Button>
          {leader && season.hasStarted && (
            <CloseSeasonButton seasonId={id} leaderTitle={leader.title} />
          )}
        </>
      }
    >
      {!leader && (
        <Alert severity={season.isOverdue ? "warning" : "info"}>
          {translate(season.isOverdue ? "awards.overdue" : "awards.noFinalists")}
        </Alert>
      )}
      <FinalistsSection season={season} ranking={ranking} />
    </Page>
  );
}
