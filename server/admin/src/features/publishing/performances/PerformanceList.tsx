import CalendarMonthOutlined from "@mui/icons-material/CalendarMonthOutlined";
import { Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { DataTable, ReferenceInput, SearchInput, SelectInput, useTranslate } from "react-admin";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { CreateLink } from "../../../components/CreateLink.tsx";
import { EmptyState } from "../../../components/EmptyState.tsx";
import { ListPage } from "../../../components/ListPage.tsx";
import { ShowTitle } from "../../../components/ShowTitle.tsx";
import { translateText } from "../../../lib/locale.ts";
import { Poster } from "../shows/Poster.tsx";
import { Occupancy } from "./Occupancy.tsx";
import { PerformanceStatusChip } from "./PerformanceStatusChip.tsx";
import { StartTime } from "./StartTime.tsx";

const Column = DataTable.Col<StaffPerformance>;
const filters = [
  <SearchInput key="q" source="q" alwaysOn />,
  <ReferenceInput
    key="cityId"
    source="cityId"
    reference="cities"
    sort={{ field: "name", order: "ASC" }}
    perPage={100}
    alwaysOn
  >
    <SelectInput label="publishing.performances.city" />
  </ReferenceInput>,
  <SelectInput
    key="period"
    source="period"
    label="publishing.performances.period"
    choices={["upcoming", "past"].map((id) => ({
      id,
      name: `publishing.performances.periods.${id}`,
    }))}
    alwaysOn
  />,
];

export function PerformanceList(): ReactElement {
  const translate = useTranslate();
  const emptyState = (
    <EmptyState
      icon={CalendarMonthOutlined}
      title={translate("publishing.performances.emptyTitle")}
      description={translate("publishing.performances.emptyDescription")}
    />
  );

  return (
    <ListPage
      title={translate("publishing.menu.performances")}
      subtitle={translate("publishing.performances.subtitle")}
      actions={
        <CreateLink resource="performances" label={translate("publishing.performances.create")} />
      }
      filters={filters}
      filterDefaultValues={{ period: "upcoming" }}
      sort={{ field: "startsAt", order: "ASC" }}
      empty={emptyState}
    >
      <DataTable bulkActionButtons={false} rowClick="show" empty={emptyState}>
        <Column
          label="publishing.performances.show"
          render={(performance) => (
            <Stack direction="row" spacing={1.5} alignItems="center" minWidth={170}>
              <Poster url={performance.posterUrl} sx={{ width: 44, height: 44 }} />
              <ShowTitle>{performance.showTitle}</ShowTitle>
            </Stack>
          )}
        />
        <Column
          source="startsAt"
          label="publishing.performances.startsAt"
          render={(performance) => <StartTime performance={performance} />}
        />
        <Column
          label="publishing.performances.venue"
          render={(performance) => (
            <>
              {performance.cityName}
              <Typography variant="caption" color="textSecondary" component="p">
                {translateText(performance.venueName)}
              </Typography>
            </>
          )}
        />
        <Column
          label="publishing.performances.sold"
          render={(performance) => <Occupancy performance={performance} />}
        />
        <Column
          label="publishing.status"
          render={(performance) => <PerformanceStatusChip performance={performance} />}
        />
      </DataTable>
    </ListPage>
  );
}
