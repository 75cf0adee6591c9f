import RouteOutlined from "@mui/icons-material/RouteOutlined";
import { Card, MenuItem, Stack, TextField } from "@mui/material";
import { type ReactElement, useState } from "react";
import { DataTable, useGetList, useTranslate } from "react-admin";
import type { TourPlanningRow } from "../../api/generated/types.gen.ts";
import { Caption } from "../../components/Caption.tsx";
import { EmptyState } from "../../components/EmptyState.tsx";
import { Page } from "../../components/Page.tsx";
import { ShowTitle } from "../../components/ShowTitle.tsx";
import { StatusChip } from "../../components/StatusChip.tsx";
import { VenueTime } from "../../components/VenueTime.tsx";
import { formatInteger } from "../../lib/formatKzt.ts";
import { type LocalizedText, translateText } from "../../lib/locale.ts";
import { useColors } from "../../theme/useColors.ts";
import { BarCell } from "./BarCell.tsx";
import { ReportTable } from "./ReportTable.tsx";

const Column = DataTable.Col<TourPlanningRow>;
const MAX_CHOICE_COUNT = 1000;

type FilterProps<Field extends string> = {
  resource: "cities" | "shows";
  textField: Field;
  value: string;
  onChange: (id: string) => void;
};

function CatalogFilter<Field extends string>({
  resource,
  textField,
  value,
  onChange,
}: FilterProps<Field>): ReactElement {
  const translate = useTranslate();
  const { data = [] } = useGetList<{ id: string } & Record<Field, LocalizedText>>(resource, {
    pagination: { page: 1, perPage: MAX_CHOICE_COUNT },
    sort: { field: textField, order: "ASC" },
  });
  return (
    <TextField
      label={translate(`reports.tourPlanning.${resource}.label`)}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      slotProps={{ select: { displayEmpty: true }, inputLabel: { shrink: true } }}
      sx={{ width: 240, m: 0 }}
      select
    >
      <MenuItem value="">{translate(`reports.tourPlanning.${resource}.all`)}</MenuItem>
      {data.map((record) => (
        <MenuItem key={record.id} value={record.id}>
          {translateText(record[textField])}
        </MenuItem>
      ))}
    </TextField>
  );
}

function Columns({ rows }: { rows: TourPlanningRow[] }): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const barColumns = [
    { field: "wishCount", color: colors.brand },
    { field: "ticketCount", color: colors.action },
    { field: "attendedCount", color: colors.success },
  ] as const;
  return (
    <>
      <Column
        label="reports.tourPlanning.cityAndShow"
        render={(row) => (
          <>
            <ShowTitle>{row.showTitle}</ShowTitle>
            <Caption>{row.cityName}</Caption>
          </>
        )}
      />
      {barColumns.map(({ field, color }) => (
        <Column
          key={field}
          source={field}
          sortByOrder="DESC"
          label={`reports.tourPlanning.${field}`}
          render={(row) => (
            <BarCell
              value={row[field]}
              maxValue={Math.max(...rows.map((other) => other[field]))}
              label={formatInteger(row[field])}
              color={color}
            />
          )}
        />
      ))}
      <Column
        source="score"
        sortByOrder="DESC"
        label="reports.tourPlanning.score"
        align="right"
        render={(row) => formatInteger(row.score)}
      />
      <Column
        label="reports.tourPlanning.nextDate"
        render={(row) =>
          row.nextStartsAt ? (
            <VenueTime value={row.nextStartsAt} pattern="d MMM yyyy" />
          ) : (
            <StatusChip label={translate("reports.tourPlanning.noDates")} />
          )
        }
      />
    </>
  );
}

export function TourPlanningPage(): ReactElement {
  const translate = useTranslate();
  const [cityId, setCityId] = useState("");
  const [showId, setShowId] = useState("");
  return (
    <Page
      title={translate("reports.menu.tourPlanning")}
      subtitle={translate("reports.tourPlanning.subtitle")}
    >
      <Stack direction="row" flexWrap="wrap" gap={1.5}>
        <CatalogFilter resource="cities" textField="name" value={cityId} onChange={setCityId} />
        <CatalogFilter resource="shows" textField="title" value={showId} onChange={setShowId} />
      </Stack>
      <Card>
        <ReportTable<TourPlanningRow>
          reportName="tour-planning"
          filter={{ cityId: cityId || undefined, showId: showId || undefined }}
          sort={{ field: "wishCount", order: "DESC" }}
          perPage={25}
          renderColumns={(rows) => <Columns rows={rows} />}
          empty={
            <EmptyState
              icon={RouteOutlined}
              title={translate("reports.tourPlanning.emptyTitle")}
              description={translate("reports.tourPlanning.emptyDescription")}
            />
          }
        />
      </Card>
    </Page>
  );
}
