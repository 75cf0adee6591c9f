import ReceiptLongOutlined from "@mui/icons-material/ReceiptLongOutlined";
import { Box } from "@mui/material";
import type { ReactElement } from "react";
import { DataTable, SearchInput, SelectInput, useTranslate } from "react-admin";
import type { StaffOrderSummary } from "../../../api/generated/types.gen.ts";
import { Caption } from "../../../components/Caption.tsx";
import { EmptyState } from "../../../components/EmptyState.tsx";
import { ListPage } from "../../../components/ListPage.tsx";
import { Money } from "../../../components/Money.tsx";
import { PerformanceCell } from "../../../components/PerformanceCell.tsx";
import { createChoices } from "../../../lib/createChoices.ts";
import { formatLocalTime } from "../../../lib/formatTime.ts";
import { OrderNotices } from "./OrderNotices.tsx";
import { OrderStatusChip } from "./OrderStatusChip.tsx";

const Column = DataTable.Col<StaffOrderSummary>;
const statusChoices = createChoices("boxOffice.orders.statuses", [
  "paid",
  "pending",
  "refund_requested",
  "refund_overdue",
  "refunded",
  "failed",
  "expired",
]);
const kindChoices = createChoices("boxOffice.orders.kinds", ["purchase", "invitation"]);

export function OrderList(): ReactElement {
  const translate = useTranslate();
  const filters = [
    <SearchInput
      key="q"
      source="q"
      placeholder={translate("boxOffice.orders.search")}
      sx={{ minWidth: { sm: 320 } }}
      alwaysOn
    />,
    <SelectInput
      key="status"
      source="status"
      label="boxOffice.orders.status"
      choices={statusChoices}
      alwaysOn
    />,
    <SelectInput
      key="kind"
      source="kind"
      label="boxOffice.orders.kind"
      choices={kindChoices}
      alwaysOn
    />,
  ];
  const renderEmptyState = (kind: "empty" | "noResults"): ReactElement => (
    <EmptyState
      icon={ReceiptLongOutlined}
      title={translate(`boxOffice.orders.${kind}Title`)}
      description={translate(`boxOffice.orders.${kind}Description`)}
    />
  );

  return (
    <ListPage
      title={translate("boxOffice.menu.orders")}
      subtitle={translate("boxOffice.orders.subtitle")}
      filters={filters}
      sort={{ field: "createdAt", order: "DESC" }}
      empty={renderEmptyState("empty")}
    >
      <OrderNotices />
      <DataTable
        bulkActionButtons={false}
        rowClick={(id) => `/orders/${id}`}
        empty={renderEmptyState("noResults")}
      >
        <Column
          source="createdAt"
          label="boxOffice.orders.number"
          render={(order) => (
            <>
              <Box component="b" whiteSpace="nowrap">
                {order.number}
              </Box>
              <Caption noWrap>{formatLocalTime(order.createdAt)}</Caption>
            </>
          )}
        />
        <Column
          label="boxOffice.orders.viewer"
          sx={{ overflowWrap: "anywhere", minWidth: 160 }}
          render={(order) => order.email ?? translate("boxOffice.orders.deletedAccount")}
        />
        <Column
          label="boxOffice.orders.performance"
          render={({ performance }) => <PerformanceCell {...performance} />}
        />
        <Column
          label="boxOffice.orders.total"
          align="right"
          render={(order) => (
            <>
              <Money amountKzt={order.totalKzt} />
              <Caption noWrap>
                {translate("boxOffice.seatCount", { smart_count: order.seats.length })}
              </Caption>
            </>
          )}
        />
        <Column
          label="boxOffice.orders.status"
          render={(order) => <OrderStatusChip order={order} />}
        />
      </DataTable>
    </ListPage>
  );
}
