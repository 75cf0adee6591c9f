import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createViewer } from "../../../test/factories.ts";
import { createNotification, getInbox } from "../../../test/notifications.ts";
import { devices } from "../../db/schema/notifications.ts";

describe("GET /me/notifications", () => {
  it("returns the text in the request's language", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app, { locale: "ru" });
    await createNotification(app, viewer);

    const response = await app
      .request(viewer)
      .get("/me/notifications")
      .set("Accept-Language", "kk");

    expect(response.body.items).toMatchObject([{ title: "Жаңа қойылым", isRead: false }]);
  });

  it("pages newest first through notifications of the same instant", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);
    for (const id of ["a", "b", "c"]) {
      await createNotification(app, viewer, { target: { screen: "show", id } });
    }

    const firstPage = await getInbox(app, viewer, { limit: 2 });
    const secondPage = await getInbox(app, viewer, { limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ target: { id: "c" } }, { target: { id: "b" } }]);
    expect(secondPage).toMatchObject({
      items: [{ target: { id: "a" } }],
      unreadCount: 3,
      nextCursor: null,
    });
  });

  it("omits other viewers' notifications", async () => {
    const app = await createTestApp();
    await createNotification(app, await createViewer(app));

    expect(await getInbox(app, await createViewer(app))).toMatchObject({
      items: [],
      unreadCount: 0,
    });
  });

  it("omits a topic that the viewer turned off", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);
    await app
      .request(viewer)
      .patch("/me")
      .send({ notifyTopics: ["award_results"] })
      .expect(200);

    for (const topic of ["new_shows", "award_results", null] as const) {
      await createNotification(app, viewer, { topic });
    }

    const { items } = await getInbox(app, viewer);
    expect(items.map(({ topic }) => topic)).toEqual([null, "award_results"]);
  });

  it("has one notification for a repeated event", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);

    await createNotification(app, viewer, { eventKey: "event" });
    await createNotification(app, viewer, { eventKey: "event" });

    expect((await getInbox(app, viewer)).items).toHaveLength(1);
  });

  it("returns 400 for a malformed cursor", async () => {
    const app = await createTestApp();

    const response = await app.request(await createViewer(app)).get("/me/notifications?cursor=x");

    expect(response.status).toBe(400);
  });
});

describe("POST /me/notifications/read", () => {
  async function createInbox() {
    const app = await createTestApp();
    const viewer = await createViewer(app);
    await createNotification(app, viewer);
    await createNotification(app, viewer);
    const ids = (await getInbox(app, viewer)).items.map(({ id }) => id);
    return { app, viewer, ids };
  }

  it("marks only the given ids", async () => {
    const { app, viewer, ids } = await createInbox();

    await app
      .request(viewer)
      .post("/me/notifications/read")
      .send({ ids: [ids[0]] })
      .expect(204);

    expect(await getInbox(app, viewer)).toMatchObject({
      items: [{ isRead: true }, { isRead: false }],
      unreadCount: 1,
    });
  });

  it("marks the whole inbox without ids", async () => {
    const { app, viewer } = await createInbox();

    await app.request(viewer).post("/me/notifications/read").send({}).expect(204);

    expect((await getInbox(app, viewer)).unreadCount).toBe(0);
  });

  it("ignores another viewer's ids", async () => {
    const { app, viewer, ids } = await createInbox();

    await app
      .request(await createViewer(app))
      .post("/me/notifications/read")
      .send({ ids })
      .expect(204);

    expect((await getInbox(app, viewer)).unreadCount).toBe(2);
  });
});

describe("PUT /me/device", () => {
  it("keeps one registration per session", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);

    await app.request(viewer).put("/me/device").send({ platform: "ios" }).expect(204);
    await app.request(viewer).put("/me/device").send({ platform: "ios" }).expect(204);

    expect(await app.db.select().from(devices)).toMatchObject([
      { userId: viewer.userId, platform: "ios" },
    ]);
  });

  it("ends the registration on sign-out", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);
    await app.request(viewer).put("/me/device").send({ platform: "android" }).expect(204);

    await app.request(viewer).post("/auth/sign-out").expect(204);

    expect(await app.db.$count(devices)).toBe(0);
  });
});
