import { Card } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { List, type ListProps, useListContext } from "react-admin";
import { ErrorState, silentQueryOptions } from "./ErrorState.tsx";
import { ListPagination } from "./ListPagination.tsx";
import { Page } from "./Page.tsx";

type Props = Omit<ListProps, "title" | "actions"> & {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
};

export function ListError(): ReactElement {
  const { error, refetch } = useListContext();
  return <ErrorState error={error} onRetry={refetch} />;
}

/** A react-admin List under a page header. Its `filters` must be `alwaysOn`. */
export function ListPage({
  title,
  subtitle,
  actions,
  empty,
  queryOptions,
  ...listProps
}: Props): ReactElement {
  return (
    <Page title={title} subtitle={subtitle} actions={actions}>
      <List
        title={false}
        actions={false}
        perPage={25}
        empty={empty && <Card sx={{ flex: 1 }}>{empty}</Card>}
        queryOptions={{ ...silentQueryOptions, ...queryOptions }}
        error={<ListError />}
        pagination={<ListPagination />}
        {...listProps}
      />
    </Page>
  );
}
