import { Box, Skeleton } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import {
  DataTable,
  type ListControllerProps,
  ListContextProvider,
  type RaRecord,
  useListController,
} from "react-admin";
import { ErrorState, silentQueryOptions } from "../../components/ErrorState.tsx";
import { ListPagination } from "../../components/ListPagination.tsx";

type Props<Row extends RaRecord> = Pick<ListControllerProps, "filter" | "sort" | "perPage"> & {
  reportName: string;
  empty: ReactElement;
  /** Receives the page's rows, which give the bars their scale. */
  renderColumns: (rows: Row[]) => ReactNode;
};

/** A paged table of `/staff/reports/<reportName>`, whose filters belong to the page around it. */
export function ReportTable<Row extends RaRecord>({
  reportName,
  empty,
  renderColumns,
  ...controllerProps
}: Props<Row>): ReactElement {
  const resource = `reports/${reportName}`;
  const list = useListController<Row>({
    ...controllerProps,
    resource,
    disableSyncWithLocation: true,
    storeKey: false,
    queryOptions: silentQueryOptions,
  });

  if (list.error) return <ErrorState error={list.error} onRetry={list.refetch} />;
  if (!list.data) return <Skeleton variant="rounded" height={320} sx={{ m: 2 }} />;
  if (list.total === 0) return empty;
  return (
    <ListContextProvider value={list}>
      <Box sx={{ overflowX: "auto", opacity: list.isPlaceholderData ? 0.6 : 1 }}>
        <DataTable resource={resource} bulkActionButtons={false} rowClick={false} hover={false}>
          {renderColumns(list.data)}
        </DataTable>
      </Box>
      <ListPagination />
    </ListContextProvider>
  );
}
