import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { StaffOrderSummary } from "../../../api/generated/types.gen.ts";
import { StatusChip, type StatusTone } from "../../../components/StatusChip.tsx";

const toneByStatus = {
  pending: "info",
  paid: "success",
  failed: "neutral",
  expired: "neutral",
  refund_requested: "warning",
  refunded: "neutral",
  refund_overdue: "danger",
  invited: "info",
  withdrawn: "neutral",
} satisfies Record<string, StatusTone>;

type Order = Pick<StaffOrderSummary, "kind" | "status"> & { isRefundOverdue?: boolean };

function getShownStatus(order: Order): keyof typeof toneByStatus {
  if (order.kind === "invitation") return order.status === "paid" ? "invited" : "withdrawn";
  return order.isRefundOverdue ? "refund_overdue" : order.status;
}

export function OrderStatusChip({ order }: { order: Order }): ReactElement {
  const translate = useTranslate();
  const status = getShownStatus(order);
  return (
    <StatusChip
      tone={toneByStatus[status]}
      label={translate(`boxOffice.orders.statuses.${status}`)}
    />
  );
}
