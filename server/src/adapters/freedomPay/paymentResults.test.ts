import { expect, it } from "vitest";
import { createMessage } from "./message.ts";
import { parseRefunds } from "./paymentResults.ts";

function getRefundedAmount(fields) {
  return parseRefunds(createMessage(fields), 100).refundedAmount;
}

it.each(["pg_refund_amount", "pg_revoked_amount"])("reads %s when there is no list", (name) => {
  expect(getRefundedAmount({ [name]: "-40.00" })).toBe(40);
});

it("ignores a total that consists of an unfinished refund", () => {
  const refund = { pg_payment_id: "9", pg_payment_status: "process", pg_amount: "-100" };

  expect(getRefundedAmount({ pg_refund_amount: "-100", pg_refund_payments: [refund] })).toBe(0);
});

it("uses the total for a cancellation that has no amount", () => {
  const item = { pg_payment_id: "9", pg_payment_status: "success" };

  expect(getRefundedAmount({ pg_revoked_amount: "-100", pg_revoked_payments: [item] })).toBe(100);
});

it("treats the revoked status as a full reversal", () => {
  expect(getRefundedAmount({ pg_payment_status: "revoked" })).toBe(100);
});
