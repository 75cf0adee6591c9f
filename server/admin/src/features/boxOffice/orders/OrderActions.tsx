import { Alert, Button, Stack, Typography } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useNotify, usePermissions, useRefresh, useTranslate } from "react-admin";
import { refundStaffOrder, resendTickets } from "../../../api/generated/sdk.gen.ts";
import type { StaffOrder } from "../../../api/generated/types.gen.ts";
import { ConfirmButton } from "../../../components/ConfirmButton.tsx";
import { formatKzt } from "../../../lib/formatKzt.ts";
import { boxOfficeRoles } from "../roles.ts";

export function OrderActions({ order }: { order: StaffOrder }): ReactElement | null {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const { permissions: role } = usePermissions();
  const path = { id: order.id };
  const resending = useMutation({
    mutationFn: () => resendTickets({ path }),
    onSuccess: () => notify("boxOffice.order.resent", { type: "success" }),
    onError: (error) => notify(error.message, { type: "error" }),
    onSettled: () => refresh(),
  });
  if (!boxOfficeRoles.includes(role) || order.status !== "paid") return null;

  const ticketStatuses = order.tickets.map((ticket) => ticket.status);
  const refundKey = `boxOffice.order.${order.kind}Refund`;

  async function refundOrder(reason: string): Promise<void> {
    await refundStaffOrder({ path, body: { reason } });
    refresh();
  }

  return (
    <>
      {order.email && ticketStatuses.includes("valid") && (
        <Button variant="outlined" loading={resending.isPending} onClick={() => resending.mutate()}>
          {translate("boxOffice.order.resend")}
        </Button>
      )}
      <ConfirmButton
        variant="outlined"
        label={translate(`${refundKey}.action`)}
        isDestructive
        isReasonRequired
        title={translate(`${refundKey}.title`, { amount: formatKzt(order.totalKzt) })}
        confirmLabel={translate(`${refundKey}.confirm`)}
        onConfirm={refundOrder}
      >
        <Stack spacing={1.5}>
          <Typography>
            {translate(`${refundKey}.description`)} {translate("common.irreversible")}
          </Typography>
          {ticketStatuses.includes("used") && (
            <Alert severity="warning">{translate("boxOffice.order.usedTicketWarning")}</Alert>
          )}
        </Stack>
      </ConfirmButton>
    </>
  );
}
