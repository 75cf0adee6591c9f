import { Box, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { OrderEvent, StaffOrder } from "../../../api/generated/types.gen.ts";
import { Section } from "../../../components/Section.tsx";
import { formatLocalTime } from "../../../lib/formatTime.ts";
import { useColors } from "../../../theme/useColors.ts";

function isRejectedScan({ scanResult }: OrderEvent): boolean {
  return scanResult !== undefined && scanResult !== "accepted";
}

function getTitleKey(event: OrderEvent, isInvitation: boolean): string {
  if (isRejectedScan(event)) return `boxOffice.history.rejections.${event.scanResult}`;
  const isWithdrawal = isInvitation && event.type === "refund_requested";
  return `boxOffice.history.events.${isWithdrawal ? "withdrawn" : event.type}`;
}

export function OrderHistory({ order }: { order: StaffOrder }): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const isInvitation = order.kind === "invitation";
  const events = order.history.filter((event) => !(isInvitation && event.type === "refunded"));

  function describeEvent({ at, ticketId, entrance, staffName }: OrderEvent): string {
    const ticketCode = order.tickets.find((ticket) => ticket.id === ticketId)?.code;
    return [formatLocalTime(at), ticketCode, entrance, staffName].filter(Boolean).join(" · ");
  }

  return (
    <Section title={translate("boxOffice.history.title")}>
      <Box component="ol" m={0} p={0} sx={{ listStyle: "none" }}>
        {events.map((event, index) => (
          <Box
            key={index}
            component="li"
            position="relative"
            pl={3}
            pb={index < events.length - 1 ? 2 : 0}
          >
            {index < events.length - 1 && (
              <Box
                position="absolute"
                top={12}
                left={4}
                width={2}
                height="100%"
                bgcolor={colors.border}
              />
            )}
            <Box
              position="absolute"
              top={6}
              left={0}
              p="5px"
              borderRadius="50%"
              bgcolor={isRejectedScan(event) ? colors.danger : colors.brand}
            />
            <Typography fontWeight={600}>{translate(getTitleKey(event, isInvitation))}</Typography>
            <Typography variant="body2" color="textSecondary" sx={{ overflowWrap: "anywhere" }}>
              {describeEvent(event)}
            </Typography>
          </Box>
        ))}
      </Box>
    </Section>
  );
}
