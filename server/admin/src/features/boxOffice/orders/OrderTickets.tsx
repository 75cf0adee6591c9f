import { Box, Divider, Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { StaffOrder } from "../../../api/generated/types.gen.ts";
import { Money } from "../../../components/Money.tsx";
import { Section } from "../../../components/Section.tsx";
import { ShowTitle } from "../../../components/ShowTitle.tsx";
import { StatusChip, type StatusTone } from "../../../components/StatusChip.tsx";
import { VenueTime } from "../../../components/VenueTime.tsx";
import { Poster } from "../../publishing/shows/Poster.tsx";

const toneByTicketStatus = {
  valid: "success",
  used: "info",
  refunded: "neutral",
  suspended: "warning",
} satisfies Record<string, StatusTone>;

export function OrderTickets({ order }: { order: StaffOrder }): ReactElement {
  const translate = useTranslate();
  const { performance } = order;
  const isCancelled = performance.status === "cancelled";
  const isSuspended = isCancelled || order.status === "refund_requested";

  function renderSeat({
    seatId,
    section,
    row,
    label,
    priceKzt,
  }: StaffOrder["seats"][number]): ReactElement {
    const ticket = order.tickets.find((candidate) => candidate.seatId === seatId);
    const status = ticket?.status === "valid" && isSuspended ? "suspended" : ticket?.status;
    return (
      <Stack key={seatId} direction="row" alignItems="center" spacing={2}>
        <Box flex={1} sx={{ overflowWrap: "anywhere" }}>
          <Typography fontWeight={600}>
            {translate("seatMap.seat", { section, row, label })}
          </Typography>
          <Typography variant="body2" color="textSecondary" letterSpacing="0.06em">
            {ticket?.code}
          </Typography>
        </Box>
        {status && (
          <StatusChip
            tone={toneByTicketStatus[status]}
            label={translate(`boxOffice.order.ticketStatuses.${status}`)}
          />
        )}
        <Money amountKzt={priceKzt} />
      </Stack>
    );
  }

  return (
    <Section
      title={translate("boxOffice.order.tickets")}
      description={order.tickets.length === 0 ? translate("boxOffice.order.noTickets") : undefined}
    >
      <Stack spacing={1.5} divider={<Divider />}>
        <Stack direction="row" alignItems="center" spacing={1.5}>
          <Poster url={performance.posterThumbnailUrl || null} sx={{ width: 64, height: 64 }} />
          <Box flex={1}>
            <ShowTitle>{performance.showTitle}</ShowTitle>
            <Typography>
              <VenueTime value={performance.startsAt} />
            </Typography>
            <Typography variant="body2" color="textSecondary">
              {[performance.cityName, performance.venueName, performance.hallName].join(" · ")}
            </Typography>
          </Box>
          {isCancelled && (
            <StatusChip
              tone="danger"
              label={translate("publishing.performances.salesStates.cancelled")}
            />
          )}
        </Stack>
        {order.seats.map(renderSeat)}
        <Typography variant="h2" component="p" display="flex" justifyContent="space-between">
          {translate("boxOffice.orders.total")}
          <Money amountKzt={order.totalKzt} isEmphasized />
        </Typography>
      </Stack>
    </Section>
  );
}
