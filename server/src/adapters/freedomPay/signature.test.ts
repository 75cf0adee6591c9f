import { expect, it } from "vitest";
import { publishedVectors, VECTOR_SECRET_KEY } from "../../../dev/freedomPay/signatureVectors.ts";
import { createMessage } from "./message.ts";
import { computeSignature, hasValidSignature } from "./signature.ts";
import { parseResponseXml } from "./xml.ts";

function signFields(scriptName, fields) {
  return computeSignature(scriptName, createMessage(fields), VECTOR_SECRET_KEY);
}

function verifyFields(fields) {
  return hasValidSignature("result", createMessage(fields), VECTOR_SECRET_KEY);
}

it.each(publishedVectors)("matches published vector $name", ({ scriptName, form, signature }) => {
  expect(signFields(scriptName, form)).toBe(signature);
});

it("matches a callback with Kazakh text and an empty field (L1)", () => {
  const signature = signFields("result", {
    pg_user_phone: "",
    pg_order_id: "order_1001",
    pg_payment_id: "1022123803890",
    pg_amount: "12500",
    pg_can_reject: "1",
    pg_currency: "KZT",
    pg_description: "Қойылымға билет",
    pg_result: "1",
    pg_salt: "s1",
  });

  expect(signature).toBe("7128805f33f1755de10bb678f8bd0c25");
});

it("matches a response to a callback (L2)", () => {
  const fields = {
    pg_status: "rejected",
    pg_description: "Seat no longer available",
    pg_salt: "s1",
  };

  expect(signFields("result", fields)).toBe("f831a9748e5be323c7ce25ab6a08b9c3");
});

it("matches a status response with repeated elements (L3)", () => {
  const message = parseResponseXml(`<response>
    <pg_status>ok</pg_status><pg_payment_id>7</pg_payment_id><pg_amount>100</pg_amount>
    <pg_payment_status>success</pg_payment_status><pg_refund_amount>-100.00</pg_refund_amount>
    <pg_refund_payments>
      <pg_refund_payment>
        <pg_payment_id>9</pg_payment_id><pg_payment_status>error</pg_payment_status><pg_amount>-100</pg_amount>
      </pg_refund_payment>
      <pg_refund_payment>
        <pg_payment_id>8</pg_payment_id><pg_payment_status>success</pg_payment_status><pg_amount>-100</pg_amount>
      </pg_refund_payment>
    </pg_refund_payments>
    <pg_salt>s2</pg_salt>
  </response>`);

  expect(computeSignature("get_status3.php", message, VECTOR_SECRET_KEY)).toBe(
    "77280ba231532238fd5ad398fb995446",
  );
});

it("signs bracket keys and nested objects alike", () => {
  const flatForm = { "list[0][b]": "2", "list[0][a]": "1", "list[1][a]": "3" };
  const nestedForm = { list: [{ b: "2", a: "1" }, { a: "3" }] };

  expect(signFields("result", flatForm)).toBe(signFields("result", nestedForm));
});

it("accepts a signature that omits empty values", () => {
  const signature = signFields("result", { pg_amount: "100" });

  expect(verifyFields({ pg_amount: "100", pg_user_phone: "", pg_sig: signature })).toBe(true);
});

it("rejects a changed value", () => {
  const signature = signFields("result", { pg_amount: "100" });

  expect(verifyFields({ pg_amount: "101", pg_sig: signature })).toBe(false);
});

it.each([undefined, "", "abc", "я".repeat(32), ["a", "b"]])("rejects pg_sig=%j", (signature) => {
  expect(verifyFields({ pg_amount: "100", pg_sig: signature })).toBe(false);
});
