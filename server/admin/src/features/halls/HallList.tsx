import EventSeatOutlined from "@mui/icons-material/EventSeatOutlined";
import { Stack } from "@mui/material";
import type { ReactElement } from "react";
import { DataTable, SearchInput, useTranslate } from "react-admin";
import type { StaffHallSummary } from "../../api/generated/types.gen.ts";
import { CreateLink } from "../../components/CreateLink.tsx";
import { EmptyState } from "../../components/EmptyState.tsx";
import { ListPage } from "../../components/ListPage.tsx";
import { NoResults } from "../../components/NoResults.tsx";
import { getZoneColor } from "../../components/SeatMap/zoneColors.ts";
import { formatInteger } from "../../lib/formatKzt.ts";
import { translateText } from "../../lib/locale.ts";
import { ZoneLabel } from "./plan/ZoneLabel.tsx";

const Column = DataTable.Col<StaffHallSummary>;
const filters = [<SearchInput key="q" source="q" alwaysOn />];

export function HallList(): ReactElement {
  const translate = useTranslate();
  return (
    <ListPage
      title={translate("halls.menu.halls")}
      subtitle={translate("halls.list.subtitle")}
      actions={<CreateLink resource="halls" label={translate("halls.list.create")} />}
      filters={filters}
      sort={{ field: "createdAt", order: "DESC" }}
      empty={
        <EmptyState
          icon={EventSeatOutlined}
          title={translate("halls.list.emptyTitle")}
          description={translate("halls.list.emptyDescription")}
        />
      }
    >
      <DataTable bulkActionButtons={false} empty={<NoResults />} rowClick="edit">
        <Column label="halls.name" render={(hall) => <b>{translateText(hall.name)}</b>} />
        <Column
          label="halls.plan.zones"
          render={(hall) => (
            <Stack direction="row" flexWrap="wrap" columnGap={2} rowGap={0.5}>
              {hall.zones.map((zone, index) => (
                <ZoneLabel key={zone} zone={zone} color={getZoneColor(index)} />
              ))}
            </Stack>
          )}
        />
        <Column
          label="halls.list.seats"
          align="right"
          render={(hall) => formatInteger(hall.seatCount)}
        />
        <DataTable.NumberCol source="sectionCount" label="halls.list.sections" disableSort />
        <DataTable.NumberCol
          source="performanceCount"
          label="halls.list.performances"
          disableSort
        />
      </DataTable>
    </ListPage>
  );
}
