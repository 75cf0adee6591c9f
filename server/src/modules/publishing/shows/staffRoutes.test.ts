import { expect, it } from "vitest";
import { createPerformance, createShow, createStaff } from "../../../../test/factories.ts";
import { createAdminClient } from "../../../../test/publishing.ts";
import { createPaidOrder } from "../../../../test/purchases.ts";
import { DAY_MS } from "../../../lib/clock.ts";

const emptyText = { kk: "", ru: "", en: "" };
const showInput = {
  title: { ...emptyText, kk: "Қозы Көрпеш" },
  description: emptyText,
  castLine: emptyText,
  durationMin: 120,
  ageRating: "12+",
  language: "kk",
};

async function listPublicShows(app) {
  return (await app.request().get("/shows").expect(200)).body.items;
}

it("creates a show as a draft, whatever the body says", async () => {
  const { app, admin } = await createAdminClient();

  await admin
    .post("/staff/shows")
    .send({ ...showInput, published: true })
    .expect(201);

  expect(await listPublicShows(app)).toEqual([]);
});

it("shows a published show to viewers in the translation that exists", async () => {
  const { app, admin } = await createAdminClient();
  const { body: show } = await admin.post("/staff/shows").send(showInput);

  await admin.post(`/staff/shows/${show.id}/publish`).expect(204);

  expect(await listPublicShows(app)).toMatchObject([{ title: "Қозы Көрпеш" }]);
});

it("accepts the longest description in three languages", async () => {
  const { admin } = await createAdminClient();
  const text = "Қ".repeat(5000);

  await admin
    .post("/staff/shows")
    .send({ ...showInput, description: { kk: text, ru: text, en: text } })
    .expect(201);
});

it("keeps a show published when it is edited", async () => {
  const { app, admin } = await createAdminClient();
  const show = await createShow(app);

  const response = await admin.put(`/staff/shows/${show.id}`).send(showInput).expect(200);

  expect(response.body).toMatchObject({ title: showInput.title, published: true });
});

it("rejects an unknown posterId", async () => {
  const { admin } = await createAdminClient();

  const response = await admin
    .post("/staff/shows")
    .send({ ...showInput, posterId: "missing" })
    .expect(400);

  expect(response.body.fields).toHaveProperty("posterId");
});

it("filters drafts", async () => {
  const { app, admin } = await createAdminClient();
  await createShow(app);
  const draft = await createShow(app, { published: false });

  const response = await admin.get("/staff/shows").query({ status: "draft" });

  expect(response.body).toMatchObject({ total: 1, items: [{ id: draft.id }] });
});

it("refuses to unpublish a show with a valid future ticket", async () => {
  const { app, admin } = await createAdminClient();
  const { performance } = await createPaidOrder(app);

  const response = await admin.post(`/staff/shows/${performance.showId}/unpublish`).expect(409);

  expect(response.body.code).toBe("show_has_tickets");
});

it("unpublishes a show whose tickets are refunded", async () => {
  const { app, admin } = await createAdminClient();
  const { performance, viewer, order } = await createPaidOrder(app);
  await app.request(viewer).post(`/orders/${order.id}/refund`).expect(200);
  await app.runBackgroundWork();

  await admin.post(`/staff/shows/${performance.showId}/unpublish`).expect(204);

  expect(await listPublicShows(app)).toEqual([]);
});

it("unpublishes a show whose tickets are in the past", async () => {
  const { app } = await createAdminClient();
  const { performance } = await createPaidOrder(app);
  app.clock.advance(11 * DAY_MS);

  await app
    .request(await createStaff(app))
    .post(`/staff/shows/${performance.showId}/unpublish`)
    .expect(204);

  expect(await listPublicShows(app)).toEqual([]);
});

it("deletes an unused draft", async () => {
  const { app, admin } = await createAdminClient();
  const draft = await createShow(app, { published: false });

  await admin.delete(`/staff/shows/${draft.id}`).expect(204);

  await admin.get(`/staff/shows/${draft.id}`).expect(404);
});

it("refuses to delete a published show", async () => {
  const { app, admin } = await createAdminClient();
  const show = await createShow(app);

  expect((await admin.delete(`/staff/shows/${show.id}`).expect(409)).body.code).toBe("show_in_use");
});

it("refuses to delete a draft with a performance", async () => {
  const { app, admin } = await createAdminClient();
  const draft = await createShow(app, { published: false });
  await createPerformance(app, { showId: draft.id });

  expect((await admin.delete(`/staff/shows/${draft.id}`).expect(409)).body.code).toBe(
    "show_in_use",
  );
});
