import type { PeriodicTask } from "../../jobs/defineJob.ts";
import { SECOND_MS } from "../../lib/clock.ts";
import { checkDuePayments, expireOrders } from "./checkPayments.ts";
import { sendOrderEmailJob } from "./emails/orderEmailJob.ts";
import { processRefundJob } from "./processRefund.ts";
import { refundCancelledPerformances } from "./requestRefund.ts";

export const orderJobs = [sendOrderEmailJob, processRefundJob];

export const orderTasks: PeriodicTask[] = [
  { name: "checkDuePayments", intervalMs: 5 * SECOND_MS, run: checkDuePayments },
  { name: "expireOrders", intervalMs: 5 * SECOND_MS, run: expireOrders },
  {
    name: "refundCancelledPerformances",
    intervalMs: 5 * SECOND_MS,
    run: refundCancelledPerformances,
  },
];
