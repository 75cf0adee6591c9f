import type { TablePaginationProps } from "@mui/material";
import type { ReactElement } from "react";
import { Pagination, useListContext, useTranslate } from "react-admin";
import { formatInteger } from "../lib/formatKzt.ts";

const MIN_PAGE_SIZE = 10;

/** Absent from a short list. Shows a total that the server stopped counting as "1-25 of 1 000+". */
export function ListPagination(): ReactElement | null {
  const { meta, total = 0, perPage } = useListContext();
  const translate = useTranslate();
  if (total <= Math.min(perPage, MIN_PAGE_SIZE)) return null;

  // `Pagination` forwards this prop to MUI, but its type omits it.
  const labelProps: Pick<TablePaginationProps, "labelDisplayedRows"> = {
    labelDisplayedRows: ({ from, to, count }) =>
      translate("ra.navigation.page_range_info", {
        offsetBegin: formatInteger(from),
        offsetEnd: formatInteger(to),
        total: `${formatInteger(count)}${meta?.isTotalCapped ? "+" : ""}`,
      }),
  };
  return <Pagination rowsPerPageOptions={[MIN_PAGE_SIZE, 25, 50, 100]} {...labelProps} />;
}
