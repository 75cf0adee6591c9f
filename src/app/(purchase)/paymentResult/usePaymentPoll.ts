import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { Order } from "@/lib/api/generated/types.gen";
import { isOrderNotFound, useOrdersBeingChecked, usePolledOrder } from "@/lib/api/orders";
import { getPaymentOutcome, type PaymentOutcome } from "./paymentOutcome";

const POLL_TIMEOUT_MS = 60_000;

type PaymentPoll = {
  order: Order | undefined;
  outcome: PaymentOutcome;
  isNotFound: boolean;
  restartPoll: () => void;
};

/** Polls for up to 60 s once the screen has focus, which it gains when the payment page closes. */
export function usePaymentPoll(orderId: string): PaymentPoll {
  const isFocused = useIsFocused();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isPolling = isFocused && !hasTimedOut;
  const query = usePolledOrder(orderId, isPolling);
  const storedOrder = useOrdersBeingChecked().find(({ id }) => id === orderId);
  const order = query.data ?? storedOrder;
  const outcome = getPaymentOutcome(order, hasTimedOut);
  // The provider's page accepts another card after a decline, so a cached decline may be outdated.
  const isRecheckingDecline = outcome === "declined" && query.isFetching;

  useEffect(() => {
    if (!isPolling) return;
    const timer = setTimeout(() => setHasTimedOut(true), POLL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPolling]);

  return {
    order,
    outcome: isRecheckingDecline ? "checking" : outcome,
    isNotFound: isOrderNotFound(query.error),
    restartPoll: () => setHasTimedOut(false),
  };
}
