import { Box, Link as TextLink } from "@mui/material";
import type { ReactElement } from "react";
import { DataTable, useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import type { LedgerEntry } from "../../api/generated/types.gen.ts";
import { Caption } from "../../components/Caption.tsx";
import { StatusChip } from "../../components/StatusChip.tsx";
import { VenueTime } from "../../components/VenueTime.tsx";
import { formatKzt } from "../../lib/formatKzt.ts";
import { PerformanceCell } from "../../components/PerformanceCell.tsx";

const Column = DataTable.Col<LedgerEntry>;

export function LedgerColumns(): ReactElement {
  const translate = useTranslate();
  return (
    <>
      <Column
        source="occurredAt"
        label="reports.ledger.time"
        render={(entry) => <VenueTime value={entry.occurredAt} />}
      />
      <Column
        label="reports.ledger.type"
        render={({ type, refundCause }) => (
          <>
            <StatusChip
              label={translate(`reports.ledger.types.${type}`)}
              tone={type === "payment" ? "success" : "warning"}
            />
            {refundCause && (
              <Caption noWrap>{translate(`reports.ledger.causes.${refundCause}`)}</Caption>
            )}
          </>
        )}
      />
      <Column
        label="reports.performance"
        render={(entry) => <PerformanceCell {...entry} startsAt={entry.performanceStartsAt} />}
      />
      <Column
        label="reports.ledger.order"
        render={(entry) => (
          <TextLink
            component={Link}
            to={`/orders/${entry.orderId}`}
            underline="hover"
            whiteSpace="nowrap"
          >
            {entry.orderNumber}
          </TextLink>
        )}
      />
      <Column
        label="reports.ledger.providerReference"
        render={({ providerPaymentId, providerRefundId }) => (
          <>
            {providerPaymentId}
            {providerRefundId && (
              <Caption noWrap>
                {translate("reports.ledger.refundReference", { id: providerRefundId })}
              </Caption>
            )}
          </>
        )}
      />
      <Column
        label="reports.ledger.amount"
        align="right"
        render={({ amountKzt }) => (
          <Box component="b" color={amountKzt < 0 ? "warning.main" : undefined} whiteSpace="nowrap">
            {amountKzt < 0 ? "−" : "+"}
            {formatKzt(Math.abs(amountKzt))}
          </Box>
        )}
      />
    </>
  );
}
