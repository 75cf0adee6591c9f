import PlaceOutlined from "@mui/icons-material/PlaceOutlined";
import type { ReactElement } from "react";
import { DataTable, SearchInput, useTranslate } from "react-admin";
import type { StaffCity } from "../../../api/generated/types.gen.ts";
import { CreateLink } from "../../../components/CreateLink.tsx";
import { EmptyState } from "../../../components/EmptyState.tsx";
import { ListPage } from "../../../components/ListPage.tsx";
import { NoResults } from "../../../components/NoResults.tsx";
import { translateText } from "../../../lib/locale.ts";
import { formatTimeZone } from "./timeZones.ts";

const Column = DataTable.Col<StaffCity>;
const filters = [<SearchInput key="q" source="q" alwaysOn />];

export function CityList(): ReactElement {
  const translate = useTranslate();
  return (
    <ListPage
      title={translate("publishing.menu.cities")}
      subtitle={translate("publishing.cities.subtitle")}
      actions={<CreateLink resource="cities" label={translate("publishing.cities.create")} />}
      filters={filters}
      sort={{ field: "name", order: "ASC" }}
      empty={
        <EmptyState
          icon={PlaceOutlined}
          title={translate("publishing.cities.emptyTitle")}
          description={translate("publishing.cities.emptyDescription")}
        />
      }
    >
      <DataTable bulkActionButtons={false} empty={<NoResults />}>
        <Column
          source="name"
          label="publishing.cities.name"
          render={(city) => <b>{translateText(city.name)}</b>}
        />
        <Column
          source="countryCode"
          label="publishing.cities.country"
          render={(city) => translate(`publishing.countries.${city.countryCode}`)}
        />
        <Column
          label="publishing.cities.timeZone"
          render={(city) => formatTimeZone(city.timeZone, translate)}
        />
        <Column
          label="publishing.upcomingPerformances"
          align="right"
          render={(city) => city.upcomingPerformanceCount}
        />
      </DataTable>
    </ListPage>
  );
}
