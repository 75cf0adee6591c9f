import VerifiedUserOutlined from "@mui/icons-material/VerifiedUserOutlined";
import { Tab, Tabs } from "@mui/material";
import type { ReactElement } from "react";
import { List, SearchInput, useListContext, useTranslate } from "react-admin";
import { useSearchParams } from "react-router-dom";
import { EmptyState } from "../../components/EmptyState.tsx";
import { ErrorState, silentQueryOptions } from "../../components/ErrorState.tsx";
import { ListPagination } from "../../components/ListPagination.tsx";
import { LoadingState } from "../../components/LoadingState.tsx";
import { NoResults } from "../../components/NoResults.tsx";
import { Page } from "../../components/Page.tsx";
import { PostQueue } from "./PostQueue.tsx";
import { SuspensionTable } from "./SuspensionTable.tsx";

const tabNames = ["reported", "hidden", "all", "suspensions"] as const;
type TabName = (typeof tabNames)[number];

const filters = [<SearchInput key="q" source="q" alwaysOn />];

function TabContent({ tabName }: { tabName: TabName }): ReactElement {
  const translate = useTranslate();
  const { data, error, refetch, filterValues } = useListContext();
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <LoadingState />;
  if (data.length > 0) return tabName === "suspensions" ? <SuspensionTable /> : <PostQueue />;
  if (filterValues.q) return <NoResults />;
  return (
    <EmptyState
      icon={VerifiedUserOutlined}
      title={translate(`moderation.empty.${tabName}.title`)}
      description={translate(`moderation.empty.${tabName}.description`)}
    />
  );
}

export function ModerationPage(): ReactElement {
  const translate = useTranslate();
  const [searchParams, setSearchParams] = useSearchParams();
  const tabName = tabNames.find((name) => name === searchParams.get("tab")) ?? "reported";
  const listProps =
    tabName === "suspensions"
      ? { resource: "posting-suspensions" }
      : { resource: "posts", filter: { state: tabName } };

  return (
    <Page title={translate("moderation.title")} subtitle={translate("moderation.subtitle")}>
      <Tabs
        value={tabName}
        variant="scrollable"
        onChange={(_event, tab) => setSearchParams({ tab })}
      >
        {tabNames.map((name) => (
          <Tab key={name} value={name} label={translate(`moderation.tabs.${name}`)} />
        ))}
      </Tabs>
      <List
        pagination={<ListPagination />}
        key={tabName}
        {...listProps}
        title={false}
        actions={false}
        empty={false}
        filters={filters}
        perPage={25}
        sort={{ field: "createdAt", order: tabName === "reported" ? "ASC" : "DESC" }}
        disableSyncWithLocation
        storeKey={false}
        queryOptions={silentQueryOptions}
      >
        <TabContent tabName={tabName} />
      </List>
    </Page>
  );
}
