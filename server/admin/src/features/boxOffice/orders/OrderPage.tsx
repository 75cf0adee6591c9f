import { Alert, Box, Stack } from "@mui/material";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { useParams } from "react-router-dom";
import { getStaffOrderOptions } from "../../../api/generated/@tanstack/react-query.gen.ts";
import { ErrorState } from "../../../components/ErrorState.tsx";
import { LoadingState } from "../../../components/LoadingState.tsx";
import { Page } from "../../../components/Page.tsx";
import { OrderActions } from "./OrderActions.tsx";
import { OrderHistory } from "./OrderHistory.tsx";
import { OrderPayment } from "./OrderPayment.tsx";
import { OrderStatusChip } from "./OrderStatusChip.tsx";
import { OrderTickets } from "./OrderTickets.tsx";

const REFRESH_INTERVAL_MS = 5000;

export function OrderPage(): ReactElement {
  const translate = useTranslate();
  const path = { id: useParams().id ?? "" };
  const {
    data: order,
    error,
    refetch,
  } = useQuery({
    ...getStaffOrderOptions({ path }),
    refetchInterval: ({ state }) => (state.data ? REFRESH_INTERVAL_MS : false),
  });
  if (!order) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;

  return (
    <Page
      title={translate("boxOffice.order.title", { number: order.number })}
      subtitle={
        <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
          <OrderStatusChip order={order} />
          {order.email ?? translate("boxOffice.orders.deletedAccount")}
        </Stack>
      }
      backPath="/orders"
      actions={<OrderActions order={order} />}
    >
      {order.isRefundOverdue && (
        <Alert severity="error">{translate("boxOffice.order.overdue")}</Alert>
      )}
      {order.failureReason && (
        <Alert severity="warning">
          {translate(`boxOffice.order.failureReasons.${order.failureReason}`)}
        </Alert>
      )}
      <Box
        display="grid"
        gap={2}
        alignItems="start"
        gridTemplateColumns={{ xs: "minmax(0, 1fr)", md: "minmax(0, 3fr) minmax(0, 2fr)" }}
      >
        <Stack spacing={2}>
          <OrderTickets order={order} />
          <OrderPayment order={order} />
        </Stack>
        <OrderHistory order={order} />
      </Box>
    </Page>
  );
}
