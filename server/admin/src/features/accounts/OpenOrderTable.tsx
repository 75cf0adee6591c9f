import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { OpenOrder } from "../../api/generated/types.gen.ts";
import { Money } from "../../components/Money.tsx";
import { PerformanceCell } from "../../components/PerformanceCell.tsx";
import { StatusChip, type StatusTone } from "../../components/StatusChip.tsx";

const toneByRefundState: Record<OpenOrder["refundState"], StatusTone> = {
  available: "success",
  unavailable: "neutral",
  in_progress: "warning",
};

export function OpenOrderTable({ orders }: { orders: OpenOrder[] }): ReactElement {
  const translate = useTranslate();
  return (
    <TableContainer sx={{ overflowWrap: "normal" }}>
      <Table size="small">
        <TableHead>
          <TableRow>
            <TableCell>{translate("accounts.performance")}</TableCell>
            <TableCell align="right">{translate("accounts.tickets")}</TableCell>
            <TableCell align="right">{translate("accounts.total")}</TableCell>
            <TableCell>{translate("accounts.refund")}</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {orders.map(({ id, performance, ticketCount, totalKzt, refundState }) => (
            <TableRow key={id}>
              <TableCell>
                <PerformanceCell {...performance} />
              </TableCell>
              <TableCell align="right">{ticketCount}</TableCell>
              <TableCell align="right">
                <Money amountKzt={totalKzt} />
              </TableCell>
              <TableCell>
                <StatusChip
                  tone={toneByRefundState[refundState]}
                  label={translate(`accounts.refundStates.${refundState}`)}
                />
              </TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
