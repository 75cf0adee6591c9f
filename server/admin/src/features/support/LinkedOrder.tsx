import { Link as TextLink, Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { Link } from "react-router-dom";
import type { StaffSupportThread } from "../../api/generated/types.gen.ts";
import { Money } from "../../components/Money.tsx";
import { Section } from "../../components/Section.tsx";
import { ShowTitle } from "../../components/ShowTitle.tsx";
import { VenueTime } from "../../components/VenueTime.tsx";
import { OrderStatusChip } from "../boxOffice/orders/OrderStatusChip.tsx";

export function LinkedOrder({ order }: Pick<StaffSupportThread, "order">): ReactElement {
  const translate = useTranslate();
  return (
    <Section
      title={translate("support.order")}
      actions={order && <OrderStatusChip order={order} />}
    >
      {order ? (
        <Stack gap={0.5} alignItems="start">
          <TextLink component={Link} to={`/orders/${order.id}`} fontWeight={700} underline="hover">
            {order.number}
          </TextLink>
          <ShowTitle>{order.showTitle}</ShowTitle>
          <Typography variant="body2" color="textSecondary">
            {order.cityName} · <VenueTime value={order.startsAt} />
          </Typography>
          <Typography>
            {translate("support.seatCount", { smart_count: order.seatCount })} ·{" "}
            <Money amountKzt={order.totalKzt} isEmphasized />
          </Typography>
        </Stack>
      ) : (
        <Typography color="textSecondary">{translate("support.noOrder")}</Typography>
      )}
    </Section>
  );
}
