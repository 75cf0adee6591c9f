import Papa from "papaparse";
import { expect, it } from "vitest";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createShow } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { requestReport } from "../../../test/reports.ts";
import { refundOrder } from "../../../test/votes.ts";
import { insertInBatches } from "../../db/insertInBatches.ts";
import { orders, payments } from "../../db/schema/orders.ts";

async function exportRecords(app: TestApp) {
  const { text } = await requestReport(app, "ledger/csv");
  return Papa.parse<Record<string, string>>(text, {
    delimiter: ";",
    header: true,
    skipEmptyLines: true,
  }).data;
}

it("starts with a byte order mark and a header, even when empty", async () => {
  const { text } = await requestReport(await createTestApp(), "ledger/csv");

  expect(text).toMatch(/^\uFEFFTime \(UTC\+5\);Type;.*\r\n$/);
});

it("writes amounts as signed numbers", async () => {
  const app = await createTestApp();
  const { viewer, order } = await createPaidOrder(app, { seatIds: ["s1", "s2", "s3"] });
  await refundOrder(app, viewer, order);

  expect((await exportRecords(app)).map((record) => record["Amount, ₸"])).toEqual([
    "15000",
    "-15000",
  ]);
});

it("writes references as text", async () => {
  const app = await createTestApp();
  const { order } = await createPaidOrder(app);

  expect(await exportRecords(app)).toMatchObject([
    {
      Order: `#${order.number}`,
      "Freedom Pay payment": `#${app.provider.getPayments()[0]?.paymentId}`,
    },
  ]);
});

it.each([
  ["Әә Ғғ Ққ Ңң Өө Ұұ Үү Һһ Іі", "Әә Ғғ Ққ Ңң Өө Ұұ Үү Һһ Іі"],
  ['Abai; "Part 1",\nagain', 'Abai; "Part 1",\nagain'],
  ["=1+1", "'=1+1"],
  ["+7 Sisters", "'+7 Sisters"],
  ["-1", "'-1"],
  ["@home", "'@home"],
])("writes the title %j as %j", async (title, expectedCell) => {
  const app = await createTestApp();
  const show = await createShow(app, { title: { kk: title, ru: "", en: "" } });
  await createPaidOrder(app, { performance: await createPerformance(app, { showId: show.id }) });

  expect(await exportRecords(app)).toMatchObject([{ Show: expectedCell }]);
});

it("writes each entry once when a day spans several batches", async () => {
  const app = await createTestApp();
  const { id: performanceId } = await createPerformance(app);
  const now = app.clock.now();
  const ids = Array.from({ length: 2001 }, (_, index) => String(index));
  const order = {
    performanceId,
    kind: "purchase",
    status: "paid",
    totalKzt: 5000,
    createdAt: now,
    expiresAt: now,
  } as const;
  const payment = { paymentUrl: "", amountKzt: 5000, createdAt: now, capturedAt: now };
  await insertInBatches(
    app.db,
    orders,
    ids.map((id) => ({ ...order, id, number: id, seats: [] })),
  );
  await insertInBatches(
    app.db,
    payments,
    ids.map((id) => ({ ...payment, orderId: id, providerPaymentId: id })),
  );

  const records = await exportRecords(app);

  expect(records.map((record) => record.Order).sort()).toEqual(ids.map((id) => `#${id}`).sort());
});
