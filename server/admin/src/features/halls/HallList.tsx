import AddOutlined from "@mui/icons-material/AddOutlined";
import EventSeatOutlined from "@mui/icons-material/EventSeatOutlined";
import { Button, Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { DataTable, SearchInput, useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import type { StaffHallSummary } from "../../api/generated/types.gen.ts";
import { EmptyState } from "../../components/EmptyState.tsx";
import { ListPage } from "../../components/ListPage.tsx";
import { getZoneColor } from "../../components/SeatMap/zoneColors.ts";
import { translateText } from "../../lib/locale.ts";
import { ZoneLabel } from "./plan/ZoneLabel.tsx";

const filters = [<SearchInput key="q" source="q" alwaysOn />];

export function HallList(): ReactElement {
  const translate = useTranslate();
  const createButton = (
    <Button component={Link} to="/halls/create" variant="contained" startIcon={<AddOutlined />}>
      {translate("halls.list.create")}
    </Button>
  );
  return (
    <ListPage
      title={translate("halls.menu.halls")}
      subtitle={translate("halls.list.subtitle")}
      actions={createButton}
      filters={filters}
      sort={{ field: "createdAt", order: "DESC" }}
      empty={
        <EmptyState
          icon={EventSeatOutlined}
          title={translate("halls.list.emptyTitle")}
          description={translate("halls.list.emptyDescription")}
          action={createButton}
        />
      }
    >
      <DataTable bulkActionButtons={false} rowClick="edit">
        <DataTable.Col<StaffHallSummary>
          label="halls.name"
          render={(hall) => <Typography fontWeight={700}>{translateText(hall.name)}</Typography>}
        />
        <DataTable.Col<StaffHallSummary>
          label="halls.plan.zones"
          render={(hall) => (
            <Stack direction="row" flexWrap="wrap" columnGap={2} rowGap={0.5}>
              {hall.zones.map((zone, index) => (
                <ZoneLabel key={zone} zone={zone} color={getZoneColor(index)} />
              ))}
            </Stack>
          )}
        />
        <DataTable.NumberCol source="seatCount" label="halls.list.seats" disableSort />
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
