import { decidePaymentNavigation } from "./paymentNavigation";

const order = {
  paymentUrl: "http://192.168.1.5:4001/pay/17",
  paymentReturnUrls: ["https://sahna.kz/payments/success", "https://sahna.kz/payments/failure"],
};

it.each(["https://sahna.kz/payments/success?pg_order_id=1", "https://sahna.kz/payments/failure"])(
  "detects the return at %s",
  (url) => expect(decidePaymentNavigation(url, order)).toBe("return"),
);

it.each([
  "https://acs.bank.kz/3ds",
  "HTTPS://ACS.BANK.KZ",
  "https://acs.bank.kz/?next=https://sahna.kz/payments/success",
  "http://192.168.1.5:4001/pay/17/result",
  "about:blank",
])("allows %s", (url) => expect(decidePaymentNavigation(url, order)).toBe("allow"));

it.each([
  "http://bank.example/3ds",
  "http://192.168.1.5:40011/pay",
  "http://192.168.1.5:4001@other.example/",
  "javascript:alert(1)",
  "file:///data/app",
  "intent://pay#Intent;end",
  "",
])("blocks %j", (url) => expect(decidePaymentNavigation(url, order)).toBe("block"));
