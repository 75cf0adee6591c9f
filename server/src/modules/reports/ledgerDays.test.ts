import { expect, it } from "vitest";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { getReport } from "../../../test/reports.ts";
import { refundOrder } from "../../../test/votes.ts";
import { ledgerDays } from "../../db/schema/reports.ts";
import { DAY_MS, HOUR_MS } from "../../lib/clock.ts";
import { storeLedgerDays } from "./ledgerDays.ts";

/** Two payments and a refund on 1 March, which is stored, and a payment on 3 March, which is not. */
async function createStoredAndCurrentDays(app: TestApp) {
  const { performance } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
  const { viewer, order } = await createPaidOrder(app);
  await refundOrder(app, viewer, order);
  await app.runBackgroundWork(2 * DAY_MS);
  await createPaidOrder(app);
  return performance;
}

it.each([
  [10 * HOUR_MS - 1, []],
  [10 * HOUR_MS, [{ date: "2027-03-01", paymentCount: 1, paymentKzt: 5000 }]],
])("stores a day from 01:00 on the next: %i ms after 15:00", async (elapsedMs, expectedDays) => {
  const app = await createTestApp();
  await createPaidOrder(app);

  await app.runBackgroundWork(elapsedMs);

  expect(await app.db.select().from(ledgerDays)).toMatchObject(expectedDays);
});

it("stores each day once when two instances run together", async () => {
  const app = await createTestApp();
  await createStoredAndCurrentDays(app);
  app.clock.advance(DAY_MS);

  await Promise.all([storeLedgerDays(app.context), storeLedgerDays(app.context)]);

  expect(await app.db.select().from(ledgerDays)).toMatchObject([
    { date: "2027-03-01", paymentKzt: 15_000, refundKzt: 5000 },
    { date: "2027-03-03", paymentKzt: 5000, refundKzt: 0 },
  ]);
});

it.each([
  [{}, { paymentCount: 3, paymentKzt: 20_000, refundCount: 1, netKzt: 15_000 }],
  [{ type: "payment" }, { paymentKzt: 20_000, refundCount: 0, netKzt: 20_000 }],
  [{ type: "refund" }, { paymentCount: 0, refundKzt: 5000, netKzt: -5000 }],
  [{ from: "2027-03-02" }, { paymentCount: 1, netKzt: 5000 }],
  [{ to: "2027-03-01" }, { paymentCount: 2, netKzt: 10_000 }],
])("totals stored and current days for the filter %o", async (filter, expectedTotals) => {
  const app = await createTestApp();
  await createStoredAndCurrentDays(app);

  expect(await getReport(app, "ledger/totals", filter)).toMatchObject(expectedTotals);
});

it("totals only one performance's entries of a stored day", async () => {
  const app = await createTestApp();
  const { id } = await createStoredAndCurrentDays(app);

  expect(await getReport(app, "ledger/totals", { performanceId: id })).toMatchObject({
    paymentKzt: 10_000,
    refundKzt: 0,
  });
});

it("gives the same sales report without the stored days", async () => {
  const app = await createTestApp();
  await createStoredAndCurrentDays(app);
  const report = await getReport(app, "sales");

  await app.db.delete(ledgerDays);

  expect(await getReport(app, "sales")).toEqual(report);
});
