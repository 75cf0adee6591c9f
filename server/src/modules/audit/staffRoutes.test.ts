import { expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createShow, createStaff } from "../../../test/factories.ts";
import { DAY_MS, HOUR_MS } from "../../lib/clock.ts";

/** One admin publishes a show, and an hour later another cancels a performance. */
async function createAuditLog() {
  const app = await createTestApp();
  const [publisher, canceller] = [await createStaff(app), await createStaff(app)];
  const show = await createShow(app, {
    published: false,
    title: { kk: "Шағала", ru: "Чайка", en: "The Seagull" },
  });
  const performance = await createPerformance(app);
  await app.request(publisher).post(`/staff/shows/${show.id}/publish`).expect(204);
  app.clock.advance(HOUR_MS);
  await app
    .request(canceller)
    .post(`/staff/performances/${performance.id}/cancel`)
    .send({ refundAllOrders: false })
    .expect(204);

  const getLog = async (query = {}) =>
    (await app.request(publisher).get("/staff/audit-entries").query(query).expect(200)).body;
  const listActions = async (query) => (await getLog(query)).items.map((entry) => entry.action);
  return { app, canceller, getLog, listActions };
}

it("lists entries newest first with the names of their records", async () => {
  const { getLog } = await createAuditLog();

  expect((await getLog()).items).toMatchObject([
    {
      action: "performance.cancel",
      entityName: "Kyz Zhibek",
      performanceStartsAt: "2027-03-11T15:00:00+05:00",
    },
    { action: "show.publish", entityName: "The Seagull", staffName: "Staff" },
  ]);
});

it("counts entries beyond the page", async () => {
  const { getLog } = await createAuditLog();

  expect(await getLog({ perPage: 1, page: 2 })).toMatchObject({
    total: 2,
    items: [{ action: "show.publish" }],
  });
});

it("searches record names in any language and letter case", async () => {
  const { listActions } = await createAuditLog();

  expect(await listActions({ q: "ШАҒАЛА" })).toEqual(["show.publish"]);
});

it("treats SQL wildcards in a search as text", async () => {
  const { listActions } = await createAuditLog();

  expect(await listActions({ q: "%" })).toEqual([]);
});

it("filters by staff member", async () => {
  const { canceller, listActions } = await createAuditLog();

  expect(await listActions({ staffId: canceller.id })).toEqual(["performance.cancel"]);
});

it("filters by action", async () => {
  const { listActions } = await createAuditLog();

  expect(await listActions({ action: "show.publish" })).toEqual(["show.publish"]);
});

it("filters by time", async () => {
  const { app, listActions } = await createAuditLog();
  const from = app.clock.now();
  const to = new Date(from.getTime() + DAY_MS);

  expect(await listActions({ from: from.toISOString(), to: to.toISOString() })).toEqual([
    "performance.cancel",
  ]);
});
