import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { runOnInstances } from "../../../test/instances.ts";
import { createHold } from "../../../test/purchases.ts";
import { orders } from "../../db/schema/orders.ts";
import { findOrCreatePendingOrder } from "./pendingOrder.ts";

function getKey({ viewer, hold }: Awaited<ReturnType<typeof createHold>>) {
  return { userId: viewer.userId, holdId: hold.id };
}

describe("findOrCreatePendingOrder", () => {
  it("gives each hold of a batch its own performance and address", async () => {
    const app = await createTestApp();
    const purchases = [await createHold(app), await createHold(app)];

    const results = await Promise.all(
      purchases.map((purchase) => findOrCreatePendingOrder(app.context, getKey(purchase))),
    );

    expect(results).toMatchObject(
      purchases.map(({ viewer, hold, performance }) => ({
        email: viewer.email,
        details: { order: { holdId: hold.id }, performance: { id: performance.id } },
      })),
    );
  });

  it("refuses another viewer's hold although its owner is in the same batch", async () => {
    const app = await createTestApp();
    const [owner, other] = [getKey(await createHold(app)), getKey(await createHold(app))];

    const results = await Promise.allSettled(
      [owner, { ...other, holdId: owner.holdId }].map((key) =>
        findOrCreatePendingOrder(app.context, key),
      ),
    );

    expect(results).toMatchObject([
      { status: "fulfilled" },
      { reason: { definition: { status: 404 } } },
    ]);
  });

  it("creates one order when several instances get the same hold", async () => {
    const app = await createTestApp();
    const key = getKey(await createHold(app));
    await runOnInstances(app, (context) => findOrCreatePendingOrder(context, key));
    expect(await app.db.$count(orders)).toBe(1);
  });
});
