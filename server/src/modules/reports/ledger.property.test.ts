import fc from "fast-check";
import { expect, it } from "vitest";
import { createInvitation } from "../../../test/boxOffice.ts";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createPerformance, type TestPerformance } from "../../../test/factories.ts";
import { createPaidOrder, createPendingOrder } from "../../../test/purchases.ts";
import { getReport, requestStaffRefund } from "../../../test/reports.ts";
import { refundOrder } from "../../../test/votes.ts";
import { MINUTE_MS } from "../../lib/clock.ts";
import type { LedgerEntry } from "./schemas.ts";

const SEED = 20270301;
const SCENARIO_COUNT = 40;

type Purchase = { performance: TestPerformance; seatIds: string[] };

const scenarios = {
  sale: createPaidOrder,
  unpaidOrder: createPendingOrder,
  invitation: createInvitation,
  async decline(app, purchase) {
    const { order } = await createPendingOrder(app, purchase);
    await app.provider.completePayment(order.id, { outcome: "decline" });
  },
  async lostCallback(app, purchase) {
    const { order } = await createPendingOrder(app, purchase);
    await app.provider.completePayment(order.id, { callback: "lose" });
  },
  async latePayment(app, purchase) {
    const { order } = await createPendingOrder(app, purchase);
    await app.provider.completePayment(order.id, { callback: "lose" });
    app.clock.advance(31 * MINUTE_MS);
    await app.provider.sendCallback(order.id);
  },
  async paymentForTakenSeats(app, purchase) {
    const { order } = await createPendingOrder(app, purchase);
    app.clock.advance(11 * MINUTE_MS);
    await createPaidOrder(app, purchase);
    await app.provider.completePayment(order.id);
  },
  async viewerRefund(app, purchase) {
    const { viewer, order } = await createPaidOrder(app, purchase);
    await refundOrder(app, viewer, order);
  },
  async staffRefund(app, purchase) {
    await requestStaffRefund(app, (await createPaidOrder(app, purchase)).order);
  },
  async withdrawnInvitation(app, purchase) {
    await requestStaffRefund(app, (await createInvitation(app, purchase)).order);
  },
} satisfies Record<string, (app: TestApp, purchase: Purchase) => Promise<unknown>>;

const stepArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(scenarios) as (keyof typeof scenarios)[])),
  seatIds: fc.subarray(["s1", "s2", "s3", "s4", "s5", "s6"], { minLength: 1 }),
  priceKzt: fc.integer({ min: 500, max: 30_000 }),
  delayMinutes: fc.integer({ min: 0, max: 300 }),
});

it("equals the provider's ledger after a random mix of orders", { timeout: 120_000 }, async () => {
  const app = await createTestApp();
  const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: SCENARIO_COUNT, unbiased: true });
  expect(new Set(steps.map((step) => step.name))).toEqual(new Set(Object.keys(scenarios)));
  for (const { name, seatIds, priceKzt, delayMinutes } of steps) {
    const performance = await createPerformance(app, { priceByZone: { A: priceKzt } });
    await scenarios[name](app, { performance, seatIds });
    await app.runBackgroundWork(delayMinutes * MINUTE_MS);
  }
  await app.runBackgroundWork(60 * MINUTE_MS);

  const entries: LedgerEntry[] = (await getReport(app, "ledger", { perPage: 1000 })).items;
  const totals = await getReport(app, "ledger/totals");

  const expectedEntries = app.provider
    .getPayments()
    .flatMap(({ paymentId, capturedAmount, refundedAmount }) => [
      { paymentId, amountKzt: capturedAmount },
      { paymentId, amountKzt: -refundedAmount },
    ])
    .filter((entry) => entry.amountKzt !== 0);
  expect(entries.map((entry) => `${entry.providerPaymentId} ${entry.amountKzt}`).sort()).toEqual(
    expectedEntries.map((entry) => `${entry.paymentId} ${entry.amountKzt}`).sort(),
  );
  expect(totals.netKzt).toBe(expectedEntries.reduce((sum, entry) => sum + entry.amountKzt, 0));
});
