import AddOutlined from "@mui/icons-material/AddOutlined";
import { Button, List, ListItemButton, ListItemText, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useGetList, useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { Section } from "../../../components/Section.tsx";
import { VenueTime } from "../../../components/VenueTime.tsx";
import { PerformanceStatusChip } from "../performances/PerformanceStatusChip.tsx";

export function ShowPerformances({ showId }: { showId: string }): ReactElement {
  const translate = useTranslate();
  const { data: performances } = useGetList<StaffPerformance>("performances", {
    filter: { showId, period: "upcoming" },
    sort: { field: "startsAt", order: "ASC" },
    pagination: { page: 1, perPage: 100 },
  });

  return (
    <Section title={translate("publishing.upcomingPerformances")}>
      {performances?.length === 0 && (
        <Typography variant="body2" color="textSecondary">
          {translate("publishing.shows.noPerformancesHint")}
        </Typography>
      )}
      <List component="div" disablePadding sx={{ mx: -1 }}>
        {performances?.map((performance) => (
          <ListItemButton
            key={performance.id}
            component={Link}
            to={`/performances/${performance.id}/show`}
            sx={{ px: 1, py: 0.25, borderRadius: 1, flexWrap: "wrap" }}
          >
            <ListItemText
              primary={<VenueTime value={performance.startsAt} />}
              secondary={performance.cityName}
              sx={{ minWidth: "auto" }}
            />
            <PerformanceStatusChip performance={performance} />
          </ListItemButton>
        ))}
      </List>
      <Button
        fullWidth
        variant="outlined"
        startIcon={<AddOutlined />}
        component={Link}
        to="/performances/create"
        state={{ record: { showId } }}
        sx={{ mt: 1.5 }}
      >
        {translate("publishing.performances.create")}
      </Button>
    </Section>
  );
}
