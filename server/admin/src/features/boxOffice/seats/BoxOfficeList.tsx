import ConfirmationNumberOutlined from "@mui/icons-material/ConfirmationNumberOutlined";
import type { ReactElement } from "react";
import { SearchInput, useTranslate } from "react-admin";
import { EmptyState } from "../../../components/EmptyState.tsx";
import { ListPage } from "../../../components/ListPage.tsx";
import { NoResults } from "../../../components/NoResults.tsx";
import { PerformanceTable } from "../../publishing/performances/PerformanceTable.tsx";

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
      <PerformanceTable rowClick={(id) => `/box-office/${id}`} empty={<NoResults />} />
    </ListPage>
  );
}
