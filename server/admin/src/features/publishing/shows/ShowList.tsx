import TheaterComedyOutlined from "@mui/icons-material/TheaterComedyOutlined";
import { Box, Card, CardActionArea, Skeleton, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { SearchInput, SelectInput, useListContext, useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import type { StaffShow } from "../../../api/generated/types.gen.ts";
import { CreateLink } from "../../../components/CreateLink.tsx";
import { EmptyState } from "../../../components/EmptyState.tsx";
import { ListError, ListPage } from "../../../components/ListPage.tsx";
import { NoResults } from "../../../components/NoResults.tsx";
import { ShowTitle } from "../../../components/ShowTitle.tsx";
import { createChoices } from "../../../lib/createChoices.ts";
import { translateText } from "../../../lib/locale.ts";
import { Poster } from "./Poster.tsx";
import { PublicationChip } from "./PublicationChip.tsx";

const filters = [
  <SearchInput key="q" source="q" alwaysOn />,
  <SelectInput
    key="status"
    source="status"
    label="publishing.status"
    choices={createChoices("publishing.shows", ["published", "draft"])}
    alwaysOn
  />,
];

function ShowCard({ show }: { show: StaffShow }): ReactElement {
  const translate = useTranslate();
  const performanceCount = show.upcomingPerformanceCount;
  return (
    <Card>
      <CardActionArea component={Link} to={`/shows/${show.id}`} sx={{ height: "100%" }}>
        <Poster
          url={show.posterUrl}
          sx={{ width: "100%", height: "auto", aspectRatio: "16 / 10", borderRadius: 0 }}
        />
        <Box position="absolute" top={12} left={12}>
          <PublicationChip published={show.published} />
        </Box>
        <Box p={2}>
          <Typography variant="h2" mb={0.5}>
            <ShowTitle>{translateText(show.title)}</ShowTitle>
          </Typography>
          <Typography variant="body2" color="textSecondary">
            {show.ageRating} ·{" "}
            {performanceCount > 0
              ? translate("publishing.shows.performanceCount", { smart_count: performanceCount })
              : translate("publishing.shows.noPerformances")}
          </Typography>
        </Box>
      </CardActionArea>
    </Card>
  );
}

function ShowGrid(): ReactElement {
  const { data: shows } = useListContext<StaffShow>();
  if (shows?.length === 0) {
    return (
      <Card>
        <NoResults />
      </Card>
    );
  }
  return (
    <Box
      sx={{ display: "grid", gap: 2, gridTemplateColumns: "repeat(auto-fill, minmax(240px, 1fr))" }}
    >
      {shows
        ? shows.map((show) => <ShowCard key={show.id} show={show} />)
        : [0, 1, 2].map((index) => <Skeleton key={index} variant="rounded" height={240} />)}
    </Box>
  );
}

export function ShowList(): ReactElement {
  const translate = useTranslate();
  return (
    <ListPage
      title={translate("publishing.menu.shows")}
      subtitle={translate("publishing.shows.subtitle")}
      actions={<CreateLink resource="shows" label={translate("publishing.shows.create")} />}
      filters={filters}
      sort={{ field: "createdAt", order: "DESC" }}
      component="div"
      error={
        <Card>
          <ListError />
        </Card>
      }
      empty={
        <EmptyState
          icon={TheaterComedyOutlined}
          title={translate("publishing.shows.emptyTitle")}
          description={translate("publishing.shows.emptyDescription")}
        />
      }
    >
      <ShowGrid />
    </ListPage>
  );
}
