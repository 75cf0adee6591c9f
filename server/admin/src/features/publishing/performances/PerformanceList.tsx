import CalendarMonthOutlined from "@mui/icons-material/CalendarMonthOutlined";
import type { ReactElement } from "react";
import {
  ReferenceInput,
  SearchInput,
  SelectInput,
  useListContext,
  useTranslate,
} from "react-admin";
import { CreateLink } from "../../../components/CreateLink.tsx";
import { EmptyState } from "../../../components/EmptyState.tsx";
import { ListPage } from "../../../components/ListPage.tsx";
import { NoResults } from "../../../components/NoResults.tsx";
import { createChoices } from "../../../lib/createChoices.ts";
import { PerformanceTable } from "./PerformanceTable.tsx";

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
    <SelectInput label="publishing.performances.city" sx={{ width: 160 }} />
  </ReferenceInput>,
  <SelectInput
    key="period"
    source="period"
    label="publishing.performances.period"
    choices={createChoices("publishing.performances.periods", ["upcoming", "past"])}
    alwaysOn
  />,
];

/** A period is selected by default, so only the other filters count as a search. */
function NoPerformances(): ReactElement {
  const translate = useTranslate();
  const { filterValues } = useListContext();
  if (filterValues.q || filterValues.cityId) return <NoResults />;
  return (
    <EmptyState
      icon={CalendarMonthOutlined}
      title={translate("publishing.performances.emptyTitle")}
      description={translate("publishing.performances.emptyDescription")}
    />
  );
}

export function PerformanceList(): ReactElement {
  const translate = useTranslate();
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
      empty={<NoPerformances />}
    >
      <PerformanceTable rowClick="show" empty={<NoPerformances />} />
    </ListPage>
  );
}
