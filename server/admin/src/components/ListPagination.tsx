import type { ReactElement } from "react";
import { Pagination, type PaginationProps, useListContext, useTranslate } from "react-admin";
import { formatInteger } from "../lib/formatKzt.ts";

/** Shows a total that the server stopped counting as "1-25 of 1 000+". */
export function ListPagination(props: PaginationProps): ReactElement {
  const { meta } = useListContext();
  const translate = useTranslate();
  return (
    <Pagination
      {...props}
      labelDisplayedRows={({ from, to, count }) =>
        translate("ra.navigation.page_range_info", {
          offsetBegin: formatInteger(from),
          offsetEnd: formatInteger(to),
          total: `${formatInteger(count)}${meta?.isTotalCapped ? "+" : ""}`,
        })
      }
    />
  );
}
