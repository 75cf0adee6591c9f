import { describe, expect, it } from "vitest";
import {
  createCity,
  createHall,
  createPerformance,
  createShow,
} from "../../../../test/factories.ts";
import { createAdminClient } from "../../../../test/publishing.ts";
import {
  createHold,
  createPaidOrder,
  createPendingOrder,
  getOrder,
} from "../../../../test/purchases.ts";
import { MINUTE_MS } from "../../../lib/clock.ts";

/** Sends the whole record back with `changes`, as the admin's form does. */
async function editPerformance(admin, { id }, changes) {
  const { body: record } = await admin.get(`/staff/performances/${id}`).expect(200);
  return admin.put(`/staff/performances/${id}`).send({ ...record, ...changes });
}

it("replaces the seats when the hall of an unsold performance changes", async () => {
  const { app, admin } = await createAdminClient();
  const performance = await createPerformance(app);
  const hall = await createHall(app, { seatCount: 35 });

  const response = await editPerformance(admin, performance, { hallId: hall.id });

  expect(response.body).toMatchObject({ hallId: hall.id, seatCount: 35 });
});

it("changes the start of an unsold performance without marking it rescheduled", async () => {
  const { app, admin } = await createAdminClient();

  const response = await editPerformance(admin, await createPerformance(app), {
    localStartsAt: "2027-04-01T18:30",
  });

  expect(response.body).toMatchObject({
    startsAt: "2027-04-01T18:30:00+05:00",
    status: "scheduled",
  });
});

describe("after a sale", () => {
  it.each([
    ["hallId", async (app) => (await createHall(app)).id],
    ["cityId", async (app) => (await createCity(app)).id],
    ["showId", async (app) => (await createShow(app)).id],
    ["localStartsAt", async () => "2027-04-01T18:30"],
  ])("refuses to change %s", async (field, createValue) => {
    const { app, admin } = await createAdminClient();
    const { performance } = await createPaidOrder(app);

    const response = await editPerformance(admin, performance, { [field]: await createValue(app) });

    expect(response).toMatchObject({ status: 409, body: { code: "performance_locked" } });
  });

  it("changes a price without touching the paid order", async () => {
    const { app, admin } = await createAdminClient();
    const { performance, viewer, order } = await createPaidOrder(app);

    const response = await editPerformance(admin, performance, { priceByZone: { A: 7000 } });

    expect(response.body.priceByZone).toEqual({ A: 7000 });
    expect((await getOrder(app, viewer, order.id)).totalKzt).toBe(5000);
  });

  it("refuses to delete the performance", async () => {
    const { app, admin } = await createAdminClient();
    const { performance } = await createPaidOrder(app);

    const response = await admin.delete(`/staff/performances/${performance.id}`).expect(409);

    expect(response.body.code).toBe("performance_in_use");
  });
});

it.each([
  {
    description: "an active hold",
    startPurchase: createHold,
    elapsedMinutes: 9,
    expectedStatus: 409,
  },
  {
    description: "an expired hold",
    startPurchase: createHold,
    elapsedMinutes: 10,
    expectedStatus: 200,
  },
  {
    description: "an order that can still be paid",
    startPurchase: createPendingOrder,
    elapsedMinutes: 29,
    expectedStatus: 409,
  },
  {
    description: "an expired order",
    startPurchase: createPendingOrder,
    elapsedMinutes: 30,
    expectedStatus: 200,
  },
])(
  "answers a hall change with $expectedStatus given $description",
  async ({ startPurchase, elapsedMinutes, expectedStatus }) => {
    const { app, admin } = await createAdminClient();
    const { performance } = await startPurchase(app);
    app.clock.advance(elapsedMinutes * MINUTE_MS);

    const response = await editPerformance(admin, performance, {
      hallId: (await createHall(app)).id,
    });

    expect(response.status).toBe(expectedStatus);
  },
);

it("refuses to edit a cancelled performance", async () => {
  const { app, admin } = await createAdminClient();

  const response = await editPerformance(
    admin,
    await createPerformance(app, { status: "cancelled" }),
    {},
  );

  expect(response.body.code).toBe("performance_cancelled");
});

it("deletes an unsold performance", async () => {
  const { app, admin } = await createAdminClient();
  const performance = await createPerformance(app);

  await admin.delete(`/staff/performances/${performance.id}`).expect(204);

  await admin.get(`/staff/performances/${performance.id}`).expect(404);
});
