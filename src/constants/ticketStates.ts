import type { IconName } from "@/components/Icon";
import type { TicketState } from "@/lib/ticketOrders";
import type { Tone } from "./colors";

export const ticketStateStyles: Record<TicketState, { tone: Tone; icon: IconName }> = {
  valid: { tone: "success", icon: "check" },
  invitation: { tone: "info", icon: "gift" },
  rescheduled: { tone: "warning", icon: "clock" },
  cancelled: { tone: "error", icon: "x" },
  used: { tone: "info", icon: "log-in" },
  ended: { tone: "neutral", icon: "archive" },
  refundRequested: { tone: "warning", icon: "refresh-cw" },
  refunded: { tone: "neutral", icon: "rotate-ccw" },
  revoked: { tone: "neutral", icon: "slash" },
};
