import { Stack } from "@mui/material";
import type { ReactElement } from "react";
import { DataTable, type DataTableProps } from "react-admin";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { Caption } from "../../../components/Caption.tsx";
import { ShowTitle } from "../../../components/ShowTitle.tsx";
import { translateText } from "../../../lib/locale.ts";
import { Poster } from "../shows/Poster.tsx";
import { Occupancy } from "./Occupancy.tsx";
import { PerformanceStatusChip } from "./PerformanceStatusChip.tsx";
import { StartTime } from "./StartTime.tsx";

const Column = DataTable.Col<StaffPerformance>;

export function PerformanceTable(props: Pick<DataTableProps, "rowClick" | "empty">): ReactElement {
  return (
    <DataTable bulkActionButtons={false} {...props}>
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
            <Caption>{translateText(performance.venueName)}</Caption>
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
  );
}
