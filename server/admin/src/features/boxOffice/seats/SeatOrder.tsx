import { Alert, Button, Skeleton, Stack, Typography } from "@mui/material";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import { getStaffOrderOptions } from "../../../api/generated/@tanstack/react-query.gen.ts";
import { Money } from "../../../components/Money.tsx";
import { Section } from "../../../components/Section.tsx";
import { OrderStatusChip } from "../orders/OrderStatusChip.tsx";

export function SeatOrder({ orderId }: { orderId: string }): ReactElement {
  const translate = useTranslate();
  const { data: order, error } = useQuery(getStaffOrderOptions({ path: { id: orderId } }));
  if (!order) {
    return error ? (
      <Alert severity="error">{error.message}</Alert>
    ) : (
      <Skeleton variant="rounded" height={190} />
    );
  }
  return (
    <Section title={translate("boxOffice.order.title", { number: order.number })}>
      <Stack spacing={1.5}>
        <Typography sx={{ overflowWrap: "anywhere" }}>
          {order.email ?? translate("boxOffice.orders.deletedAccount")}
        </Typography>
        <Stack direction="row" justifyContent="space-between" flexWrap="wrap" gap={1}>
          <span>
            {translate("boxOffice.seatCount", { smart_count: order.seats.length })} ·{" "}
            <Money amountKzt={order.totalKzt} isEmphasized />
          </span>
          <OrderStatusChip order={order} />
        </Stack>
        <Button variant="outlined" component={Link} to={`/orders/${order.id}`}>
          {translate("boxOffice.seats.openOrder")}
        </Button>
      </Stack>
    </Section>
  );
}
