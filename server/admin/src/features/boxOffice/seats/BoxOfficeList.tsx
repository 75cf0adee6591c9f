import ConfirmationNumberOutlined from "@mui/icons-material/ConfirmationNumberOutlined";
import { Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { DataTable, SearchInput, useTranslate } from "react-admin";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { EmptyState } from "../../../components/EmptyState.tsx";
import { ListPage } from "../../../components/ListPage.tsx";
import { NoResults } from "../../../components/NoResults.tsx";
import { ShowTitle } from "../../../components/ShowTitle.tsx";
import { Occupancy } from "../../publishing/performances/Occupancy.tsx";
import { PerformanceStatusChip } from "../../publishing/performances/PerformanceStatusChip.tsx";
import { StartTime } from "../../publishing/performances/StartTime.tsx";
import { Poster } from "../../publishing/shows/Poster.tsx";

const Column = DataTable.Col<StaffPerformance>;

export function BoxOfficeList(): ReactElement {
  const translate = useTranslate();
  return (
    <ListPage
      resource="performances"
      storeKey="boxOffice.listParams"
      title={translate("boxOffice.menu.boxOffice")}
      subtitle={translate("boxOffice.performances.subtitle")}
      filters={[<SearchInput key="q" source="q" alwaysOn />]}
      filter={{ period: "upcoming" }}
      sort={{ field: "startsAt", order: "ASC" }}
      empty={
        <EmptyState
          icon={ConfirmationNumberOutlined}
          title={translate("boxOffice.performances.emptyTitle")}
          description={translate("boxOffice.performances.emptyDescription")}
        />
      }
    >
      <DataTable
        bulkActionButtons={false}
        rowClick={(id) => `/box-office/${id}`}
        empty={<NoResults />}
      >
        <Column
          label="publishing.performances.show"
          render={({ posterUrl, showTitle, cityName, hallName }) => (
            <Stack direction="row" spacing={1.5} alignItems="center" minWidth={200}>
              <Poster url={posterUrl} sx={{ width: 44, height: 44 }} />
              <div>
                <ShowTitle>{showTitle}</ShowTitle>
                <Typography variant="caption" color="textSecondary" component="p">
                  {cityName} · {hallName}
                </Typography>
              </div>
            </Stack>
          )}
        />
        <Column
          source="startsAt"
          label="publishing.performances.startsAt"
          render={(performance) => <StartTime performance={performance} />}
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
