import type { Clock } from "../../src/lib/clock.ts";
import type { Ledger } from "./ledger.ts";

export type Operation = "create" | "status" | "refund" | "cancel" | "capture";

/**
 * `unavailable` responds with 503 and does nothing. `lose_reply` and `invalid_signature` perform
 * the operation first. `decline_refund` and `pending_refund` affect only refunds.
 */
export type Fault =
  "unavailable" | "lose_reply" | "invalid_signature" | "decline_refund" | "pending_refund";

export type FaultPolicy = (operation: Operation) => Fault | null;

export type ProviderContext = {
  url: string;
  merchantId: string;
  secretKey: string;
  clock: Clock;
  ledger: Ledger;
  faultPolicy: FaultPolicy;
};
