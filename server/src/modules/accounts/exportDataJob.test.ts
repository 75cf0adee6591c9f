import { describe, expect, it } from "vitest";
import { createPost, createSupportThread } from "../../../test/community.ts";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createViewer, type TestViewer } from "../../../test/factories.ts";
import { createSeatAlert } from "../../../test/notifications.ts";
import { createPaidOrder } from "../../../test/purchases.ts";

const KAZAKH_TEXT = "Әғқңөұүһі 🎭";

function listExports(app: TestApp) {
  return app.emails.flatMap(({ to, attachments = [] }) =>
    attachments
      .filter(({ contentType }) => contentType === "application/json")
      .map(({ content }) => ({ to, data: JSON.parse(content.toString()) })),
  );
}

async function exportData(app: TestApp, viewer: TestViewer) {
  await app.request(viewer).post("/me/export").expect(202);
  await app.runBackgroundWork();
  return listExports(app).at(-1);
}

describe("POST /me/export", () => {
  it("e-mails every kind of the viewer's data as JSON", async () => {
    const app = await createTestApp();
    const { viewer, order, performance } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
    const { post } = await createPost(app, { viewer });
    const { thread } = await createSupportThread(app, { viewer });
    const alert = await createSeatAlert(app, viewer);

    expect(await exportData(app, viewer)).toMatchObject({
      to: viewer.email,
      data: {
        profile: { email: viewer.email },
        orders: [{ id: order.id, totalKzt: 10_000 }],
        tickets: [{ seatId: "s1" }, { seatId: "s2" }],
        votes: [{ showId: performance.showId, level: "with_ticket", weight: 2 }],
        posts: [{ id: post.id }],
        threads: [{ id: thread.id }],
        seatAlerts: [{ performanceId: alert.performance.id, showTitle: "Kyz Zhibek" }],
      },
    });
  });

  it("keeps Kazakh letters and emoji", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app, { displayName: KAZAKH_TEXT });
    await createPost(app, { viewer, text: KAZAKH_TEXT });
    await createSupportThread(app, { viewer, text: KAZAKH_TEXT });

    expect((await exportData(app, viewer))?.data).toMatchObject({
      profile: { displayName: KAZAKH_TEXT },
      posts: [{ text: KAZAKH_TEXT }],
      threads: [{ messages: [{ text: KAZAKH_TEXT }] }],
    });
  });

  it("omits other viewers' data", async () => {
    const app = await createTestApp();
    const { viewer: otherViewer } = await createPaidOrder(app);
    await createPost(app, { viewer: otherViewer });
    await createSupportThread(app, { viewer: otherViewer });

    const result = await exportData(app, await createViewer(app));

    expect(result?.data).toMatchObject({
      orders: [],
      tickets: [],
      votes: [],
      posts: [],
      threads: [],
    });
  });

  it("queues one export per viewer", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);

    await Promise.all([1, 2, 3].map(() => app.request(viewer).post("/me/export").expect(202)));
    await app.runBackgroundWork();

    expect(listExports(app)).toHaveLength(1);
  });

  it("accepts a new request once the export is sent", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);

    await exportData(app, viewer);
    await exportData(app, viewer);

    expect(listExports(app)).toHaveLength(2);
  });

  it("sends nothing when the account is deleted first", async () => {
    const app = await createTestApp();
    const viewer = await createViewer(app);
    await app.request(viewer).post("/me/export").expect(202);

    await app.request(viewer).delete("/me").expect(204);
    await app.runBackgroundWork();

    expect(listExports(app)).toEqual([]);
  });
});
