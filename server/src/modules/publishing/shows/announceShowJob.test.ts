import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import {
  createCity,
  createPerformance,
  createShow,
  createViewer,
} from "../../../../test/factories.ts";
import { createAdminClient, createPerformanceInput } from "../../../../test/publishing.ts";
import { notifications } from "../../../db/schema/notifications.ts";

async function createTourStop({ published }) {
  const { app, admin } = await createAdminClient();
  const tourStop = {
    showId: (await createShow(app, { published })).id,
    cityId: (await createCity(app)).id,
  };
  return {
    app,
    admin,
    ...tourStop,
    async addPerformance() {
      await admin
        .post("/staff/performances")
        .send(await createPerformanceInput(app, tourStop))
        .expect(201);
      await app.runBackgroundWork();
    },
    async publish() {
      await admin.post(`/staff/shows/${tourStop.showId}/publish`).expect(204);
      await app.runBackgroundWork();
    },
    listInbox: (viewer) =>
      app.db.select().from(notifications).where(eq(notifications.userId, viewer.userId)),
  };
}

it("notifies a viewer of the city on publication, with the venue time", async () => {
  const { app, showId, cityId, addPerformance, publish, listInbox } = await createTourStop({
    published: false,
  });
  const viewer = await createViewer(app, { cityId });
  await addPerformance();

  await publish();

  expect(await listInbox(viewer)).toMatchObject([
    {
      topic: "new_shows",
      title: { en: "New on the playbill: Kyz Zhibek" },
      body: { en: "Almaty · Saturday 20 March 2027, 19:00" },
      target: { screen: "show", id: showId },
    },
  ]);
});

it("does not announce a draft", async () => {
  const { app, cityId, addPerformance, listInbox } = await createTourStop({ published: false });
  const viewer = await createViewer(app, { cityId });

  await addPerformance();

  expect(await listInbox(viewer)).toEqual([]);
});

it.each(["another city", "the same city"])(
  "notifies once a viewer from %s who wished for the show there",
  async (home) => {
    const { app, showId, cityId, addPerformance, listInbox } = await createTourStop({
      published: true,
    });
    const viewer = await createViewer(app, {
      cityId: home === "the same city" ? cityId : (await createCity(app)).id,
    });
    await app.request(viewer).put("/votes").send({ showId, cityId }).expect(200);

    await addPerformance();

    expect(await listInbox(viewer)).toHaveLength(1);
  },
);

it("does not notify a viewer of another city", async () => {
  const { app, addPerformance, listInbox } = await createTourStop({ published: true });
  const viewer = await createViewer(app, { cityId: (await createCity(app)).id });

  await addPerformance();

  expect(await listInbox(viewer)).toEqual([]);
});

it("does not notify a viewer who turned the topic off", async () => {
  const { app, cityId, addPerformance, listInbox } = await createTourStop({ published: true });
  const viewer = await createViewer(app, { cityId, notifyTopics: [] });

  await addPerformance();

  expect(await listInbox(viewer)).toEqual([]);
});

it("does not announce a second performance in the city", async () => {
  const { app, showId, cityId, addPerformance, listInbox } = await createTourStop({
    published: true,
  });
  const viewer = await createViewer(app, { cityId });
  await createPerformance(app, { showId, cityId });

  await addPerformance();

  expect(await listInbox(viewer)).toEqual([]);
});

it("does not repeat the notification when the show is republished", async () => {
  const { app, admin, showId, cityId, addPerformance, publish, listInbox } = await createTourStop({
    published: true,
  });
  const viewer = await createViewer(app, { cityId });
  await addPerformance();
  await admin.post(`/staff/shows/${showId}/unpublish`).expect(204);

  await publish();

  expect(await listInbox(viewer)).toHaveLength(1);
});
