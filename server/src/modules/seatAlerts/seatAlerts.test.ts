import { describe, expect, it } from "vitest";
import { changeSeats } from "../../../test/boxOffice.ts";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import {
  createHall,
  createPerformance,
  createShow,
  createStaff,
  createViewer,
  type TestViewer,
} from "../../../test/factories.ts";
import { createSeatAlert, getInbox } from "../../../test/notifications.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { refundOrder } from "../../../test/votes.ts";
import { DAY_MS } from "../../lib/clock.ts";
import { sendDueSeatAlerts } from "./processSeatAlerts.ts";

async function getAlerts(app: TestApp, viewer: TestViewer) {
  return (await app.request(viewer).get("/me/seat-alerts").expect(200)).body.items;
}

async function countNotices(app: TestApp, viewer: TestViewer) {
  return {
    notifications: (await getInbox(app, viewer)).items.length,
    emails: app.emails.filter(({ to }) => to === viewer.email).length,
  };
}

describe("PUT /performances/:id/seat-alert", () => {
  it("keeps one alert when repeated", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createSeatAlert(app);

    await app.request(viewer).put(`/performances/${performance.id}/seat-alert`).expect(204);

    expect(await getAlerts(app, viewer)).toMatchObject([{ performanceId: performance.id }]);
  });

  it("returns 409 while seats are on sale", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app);

    const response = await app
      .request(await createViewer(app))
      .put(`/performances/${performance.id}/seat-alert`);

    expect(response).toMatchObject({ status: 409, body: { code: "not_sold_out" } });
  });

  it("returns 409 for a cancelled performance", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app, { status: "cancelled" });

    const response = await app
      .request(await createViewer(app))
      .put(`/performances/${performance.id}/seat-alert`);

    expect(response).toMatchObject({ status: 409, body: { code: "sales_closed" } });
  });

  it("returns 404 for an unpublished show", async () => {
    const app = await createTestApp();
    const show = await createShow(app, { published: false });
    const performance = await createPerformance(app, { showId: show.id });

    const response = await app
      .request(await createViewer(app))
      .put(`/performances/${performance.id}/seat-alert`);

    expect(response.status).toBe(404);
  });
});

describe("the periodic tasks", () => {
  it("send nothing while the performance is sold out", async () => {
    const app = await createTestApp();
    const { viewer } = await createSeatAlert(app);

    await app.runBackgroundWork();

    expect(await countNotices(app, viewer)).toEqual({ notifications: 0, emails: 0 });
    expect(await getAlerts(app, viewer)).toHaveLength(1);
  });

  it("notify every subscriber once when a refund frees a seat", async () => {
    const app = await createTestApp();
    const hall = await createHall(app, { seatCount: 1 });
    const performance = await createPerformance(app, { hallId: hall.id });
    const { viewer: buyer, order } = await createPaidOrder(app, { performance });
    const subscribers = [await createViewer(app), await createViewer(app, { notifyTopics: [] })];
    for (const subscriber of subscribers) {
      await app.request(subscriber).put(`/performances/${performance.id}/seat-alert`).expect(204);
    }

    await refundOrder(app, buyer, order);
    await app.runBackgroundWork();
    await app.runBackgroundWork();

    for (const subscriber of subscribers) {
      expect(await countNotices(app, subscriber)).toEqual({ notifications: 1, emails: 1 });
    }
  });

  it("e-mail the venue's time and the show's link in the viewer's language", async () => {
    const app = await createTestApp();
    const { performance } = await createSeatAlert(app, await createViewer(app, { locale: "kk" }));

    await changeSeats(app, "release", { performance, seatIds: ["s1"] });
    await app.runBackgroundWork();

    expect(app.emails).toMatchObject([{ subject: "Бос орындар шықты: Қыз Жібек" }]);
    expect(app.emails[0]?.text).toContain("15:00");
    expect(app.emails[0]?.text).toContain(`/playbill/${performance.showId}`);
  });

  it("notify once when several instances run at the same time", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createSeatAlert(app);
    await changeSeats(app, "release", { performance, seatIds: ["s1"] });

    await Promise.all(Array.from({ length: 5 }, () => sendDueSeatAlerts(app.context)));
    await app.runBackgroundWork();

    expect(await countNotices(app, viewer)).toEqual({ notifications: 1, emails: 1 });
  });

  it("notify again after a new subscription", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createSeatAlert(app);
    const seats = { performance, seatIds: ["s1"] };
    await changeSeats(app, "release", seats);
    await app.runBackgroundWork();

    await changeSeats(app, "block", seats);
    await app.request(viewer).put(`/performances/${performance.id}/seat-alert`).expect(204);
    await changeSeats(app, "release", seats);
    await app.runBackgroundWork();

    expect(await countNotices(app, viewer)).toEqual({ notifications: 2, emails: 2 });
  });

  it("send nothing after the alert is turned off", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createSeatAlert(app);

    await app.request(viewer).delete(`/performances/${performance.id}/seat-alert`).expect(204);
    await changeSeats(app, "release", { performance, seatIds: ["s1"] });
    await app.runBackgroundWork();

    expect(await countNotices(app, viewer)).toEqual({ notifications: 0, emails: 0 });
  });

  it("drop the alert of a performance that has started", async () => {
    const app = await createTestApp();
    const { viewer } = await createSeatAlert(app);

    await app.runBackgroundWork(10 * DAY_MS);

    expect(await getAlerts(app, viewer)).toEqual([]);
  });

  it("drop the alert of a cancelled performance without a notice", async () => {
    const app = await createTestApp();
    const { viewer, performance } = await createSeatAlert(app);
    await changeSeats(app, "release", { performance, seatIds: ["s1"] });

    await app
      .request(await createStaff(app))
      .post(`/staff/performances/${performance.id}/cancel`)
      .send({});
    await app.runBackgroundWork();

    expect(await getAlerts(app, viewer)).toEqual([]);
    expect(await countNotices(app, viewer)).toEqual({ notifications: 0, emails: 0 });
  });
});
