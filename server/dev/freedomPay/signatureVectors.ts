/** The examples in Freedom Pay's documentation. Both the adapter and the stand-in must match them. */
export const VECTOR_MERCHANT_ID = "12345";
export const VECTOR_SECRET_KEY = "test_secret_key";

export type SignatureVector = {
  name: string;
  scriptName: string;
  form: Record<string, string>;
  signature: string;
};

const common = { pg_merchant_id: VECTOR_MERCHANT_ID, pg_salt: "a1b2c3d4" };
const payment = { ...common, pg_amount: "100", pg_description: "Order #1001" };

export const publishedVectors: SignatureVector[] = [
  {
    name: "V1",
    scriptName: "init_payment.php",
    form: { ...payment, pg_currency: "KZT", pg_order_id: "order_1001" },
    signature: "b9ad75871668ca040f80f5f6b530e6ed",
  },
  {
    name: "V2",
    scriptName: "init_payment.php",
    form: {
      ...payment,
      pg_order_id: "order_1001",
      "pg_receipt_positions[0][count]": "1",
      "pg_receipt_positions[0][name]": "Book",
      "pg_receipt_positions[0][tax_type]": "0",
      "pg_receipt_positions[0][price]": "100",
    },
    signature: "895bb645704260ac46cf3986038cdca5",
  },
  {
    name: "V3",
    scriptName: "init_payment",
    form: payment,
    signature: "ffda750b3bbc6a3475ac5ac8a246f739",
  },
  {
    name: "V4",
    scriptName: "get_status3.php",
    form: { ...common, pg_payment_id: "1022123803890" },
    signature: "2586378f4f7d4ddd950fd1532eaf4fdd",
  },
  {
    name: "V5",
    scriptName: "revoke",
    form: { ...common, pg_payment_id: "1023122203651" },
    signature: "c9b6030e425d4d5a4d81cdb0ac09a4e5",
  },
  {
    name: "V6",
    scriptName: "cancel",
    form: { ...common, pg_payment_id: "1023122203626" },
    signature: "e91d9a1ffcd55f0aeb3dc149651410ea",
  },
  {
    name: "V7",
    scriptName: "do_capture.php",
    form: { ...common, pg_payment_id: "1023122203594" },
    signature: "6904b1ae1e4017a4e1ba88732d8db7c8",
  },
];
