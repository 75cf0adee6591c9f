import { useNow } from "@/hooks/useNow";
import {
  getRefundAvailability,
  type RefundAvailability,
  type TicketOrder,
} from "@/lib/ticketOrders";

/** Follows the server's clock every second, so the deadline also passes on an open screen. */
export function useRefundAvailability(order: TicketOrder): RefundAvailability {
  return getRefundAvailability(order, useNow(1000));
}
