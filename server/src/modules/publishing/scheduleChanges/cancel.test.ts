import { expect, it } from "vitest";
import { createPerformance, createViewer } from "../../../../test/factories.ts";
import { createAdminClient } from "../../../../test/publishing.ts";
import { createPaidOrder, getOrder } from "../../../../test/purchases.ts";
import { MINUTE_MS } from "../../../lib/clock.ts";

function cancelPerformance(admin, performance, body = {}) {
  return admin.post(`/staff/performances/${performance.id}/cancel`).send(body);
}

async function getProgress(admin, performance) {
  return (await admin.get(`/staff/performances/${performance.id}/refund-progress`).expect(200))
    .body;
}

function listNotices(app) {
  return app.emails.filter((email) => email.subject === "Kyz Zhibek has been cancelled");
}

it("stops sales", async () => {
  const { app, admin } = await createAdminClient();
  const performance = await createPerformance(app);

  await cancelPerformance(admin, performance).expect(204);

  await app
    .request(await createViewer(app))
    .post("/holds")
    .send({ performanceId: performance.id, seatIds: ["s1"] })
    .expect(409);
});

it("refunds every order by default", async () => {
  const { app, admin } = await createAdminClient();
  const { performance } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
  await createPaidOrder(app, { performance, seatIds: ["s3"] });

  await cancelPerformance(admin, performance).expect(204);
  await app.runBackgroundWork();

  expect(await getProgress(admin, performance)).toEqual({
    orderCount: 2,
    refundedOrderCount: 2,
    amountKzt: 15_000,
    refundedKzt: 15_000,
    failures: [],
  });
});

it("tells a holder the amount that is being returned", async () => {
  const { app, admin } = await createAdminClient();
  const { performance, viewer } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });

  await cancelPerformance(admin, performance).expect(204);
  await app.runBackgroundWork();

  expect(listNotices(app)).toMatchObject([
    { to: viewer.email, text: expect.stringMatching(/returning 10\s000\s₸/) },
  ]);
});

it("leaves the refund to the viewer when refundAllOrders is false", async () => {
  const { app, admin } = await createAdminClient();
  const { performance, viewer, order } = await createPaidOrder(app);

  await cancelPerformance(admin, performance, { refundAllOrders: false }).expect(204);
  await app.runBackgroundWork();

  expect((await getOrder(app, viewer, order.id)).status).toBe("paid");
  expect(listNotices(app)).toMatchObject([
    { text: expect.stringContaining("request a refund in My tickets") },
  ]);
});

it("refunds every order when staff start it later", async () => {
  const { app, admin } = await createAdminClient();
  const { performance, viewer, order } = await createPaidOrder(app);
  await cancelPerformance(admin, performance, { refundAllOrders: false }).expect(204);

  await admin.post(`/staff/performances/${performance.id}/refund-all`).expect(202);
  await app.runBackgroundWork();

  expect((await getOrder(app, viewer, order.id)).status).toBe("refunded");
});

it("refuses to refund all orders of a performance that is not cancelled", async () => {
  const { app, admin } = await createAdminClient();
  const performance = await createPerformance(app);

  const response = await admin.post(`/staff/performances/${performance.id}/refund-all`).expect(409);

  expect(response.body.code).toBe("performance_not_cancelled");
});

it("lists a failed refund until a retry succeeds", async () => {
  const { app, admin } = await createAdminClient();
  const { performance, order } = await createPaidOrder(app);
  app.provider.setFaultPolicy(() => "unavailable");
  await cancelPerformance(admin, performance).expect(204);
  await app.runBackgroundWork();
  expect((await getProgress(admin, performance)).failures).toMatchObject([
    { orderId: order.id, errorCode: "unavailable" },
  ]);

  app.provider.setFaultPolicy(() => null);
  await app.runBackgroundWork(MINUTE_MS);

  expect(await getProgress(admin, performance)).toMatchObject({
    refundedOrderCount: 1,
    failures: [],
  });
});

it("notifies a holder once when two cancellations arrive in parallel", async () => {
  const { app, admin } = await createAdminClient();
  const { performance } = await createPaidOrder(app);

  await Promise.all([cancelPerformance(admin, performance), cancelPerformance(admin, performance)]);
  await app.runBackgroundWork();

  expect(listNotices(app)).toHaveLength(1);
});
