import { subHours } from "date-fns";
import { expect, it } from "vitest";
import {
  createCity,
  createPerformance,
  createShow,
  createViewer,
} from "../../../../test/factories.ts";
import { createAdminClient } from "../../../../test/publishing.ts";
import { createPaidOrder, createPendingOrder, getTickets } from "../../../../test/purchases.ts";
import { shows } from "../../../db/schema/catalog.ts";
import { notifications } from "../../../db/schema/notifications.ts";

function reschedulePerformance(admin, performance, localStartsAt = "2027-03-20T19:00") {
  return admin.post(`/staff/performances/${performance.id}/reschedule`).send({ localStartsAt });
}

async function deliverNotices(app, subjectPart = "rescheduled") {
  await app.runBackgroundWork();
  return app.emails.filter((email) => email.subject.includes(subjectPart));
}

it("counts the viewers, tickets and money of paid orders only", async () => {
  const { app, admin } = await createAdminClient();
  const { performance, viewer } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
  await createPaidOrder(app, { performance, viewer, seatIds: ["s3"] });
  await createPaidOrder(app, { performance, seatIds: ["s4"] });
  await createPendingOrder(app, { performance, seatIds: ["s5"] });

  const response = await admin.get(`/staff/performances/${performance.id}/impact`).expect(200);

  expect(response.body).toEqual({ viewerCount: 2, ticketCount: 4, amountKzt: 20_000 });
});

it("records the new and the previous start", async () => {
  const { app, admin } = await createAdminClient();
  const performance = await createPerformance(app);

  await reschedulePerformance(admin, performance).expect(204);

  expect((await app.request().get("/performances")).body.items).toMatchObject([
    {
      status: "rescheduled",
      startsAt: "2027-03-20T19:00:00+05:00",
      previousStartsAt: "2027-03-11T15:00:00+05:00",
    },
  ]);
});

it("keeps seats and QR codes", async () => {
  const { app, admin } = await createAdminClient();
  const { performance, viewer, tickets } = await createPaidOrder(app);

  await reschedulePerformance(admin, performance).expect(204);

  expect(await getTickets(app, viewer)).toMatchObject([
    { seatId: "s1", qrPayload: tickets[0].qrPayload, status: "valid" },
  ]);
});

it("moves the refund deadline", async () => {
  const { app, admin } = await createAdminClient();
  const { performance, viewer, order } = await createPaidOrder(app);

  await reschedulePerformance(admin, performance, "2027-03-03T19:00").expect(204);

  await app.request(viewer).post(`/orders/${order.id}/refund`).expect(409);
});

it.each(["2027-03-01T14:59", "2027-03-11T15:00"])(
  "rejects the past or unchanged start %s",
  async (localStartsAt) => {
    const { app, admin } = await createAdminClient();

    const response = await reschedulePerformance(
      admin,
      await createPerformance(app),
      localStartsAt,
    ).expect(400);

    expect(response.body.fields).toHaveProperty("localStartsAt");
  },
);

it("refuses to reschedule a cancelled performance", async () => {
  const { app, admin } = await createAdminClient();

  await reschedulePerformance(admin, await createPerformance(app, { status: "cancelled" })).expect(
    409,
  );
});

it.each([
  [11, 204],
  [12, 409],
])("answers a reschedule %i hours after the start with %i", async (hourCount, expectedStatus) => {
  const { app, admin } = await createAdminClient();
  const startsAt = subHours(app.clock.now(), hourCount);

  await reschedulePerformance(admin, await createPerformance(app, { startsAt })).expect(
    expectedStatus,
  );
});

it("e-mails both venue times and the refund deadline in the viewer's language", async () => {
  const { app, admin } = await createAdminClient();
  const city = await createCity(app, { timeZone: "Asia/Bishkek" });
  const performance = await createPerformance(app, { cityId: city.id });
  await createPaidOrder(app, { performance, viewer: await createViewer(app, { locale: "ru" }) });

  await reschedulePerformance(admin, performance).expect(204);

  const [email] = await deliverNotices(app, "перенесён");
  expect(email.text).toContain("Новая дата: суббота, 20 марта 2027, 19:00");
  expect(email.text).toContain("Прежняя дата: четверг, 11 марта 2027, 16:00");
  expect(email.text).toContain("Крайний срок: среда, 17 марта 2027, 19:00");
});

it("points to support when the new start leaves no time for a refund", async () => {
  const { app, admin } = await createAdminClient();
  const { performance } = await createPaidOrder(app);

  await reschedulePerformance(admin, performance, "2027-03-03T19:00").expect(204);

  expect(await deliverNotices(app)).toMatchObject([
    { text: expect.stringContaining("write to Support") },
  ]);
});

it("sends one e-mail and one notification per holder, whatever the toggles", async () => {
  const { app, admin } = await createAdminClient();
  const viewer = await createViewer(app, { notifyTopics: [] });
  const { performance } = await createPaidOrder(app, { viewer });
  await createPaidOrder(app, { performance, viewer, seatIds: ["s2"] });
  await createPendingOrder(app, { performance, seatIds: ["s3"] });

  await reschedulePerformance(admin, performance).expect(204);

  expect(await deliverNotices(app)).toMatchObject([{ to: viewer.email }]);
  expect(await app.db.select().from(notifications)).toMatchObject([
    { userId: viewer.userId, topic: null },
  ]);
});

it("skips a notice that a later reschedule has replaced", async () => {
  const { app, admin } = await createAdminClient();
  const { performance } = await createPaidOrder(app);

  await reschedulePerformance(admin, performance, "2027-03-20T19:00").expect(204);
  await reschedulePerformance(admin, performance, "2027-03-21T19:00").expect(204);

  expect(await deliverNotices(app)).toMatchObject([
    { text: expect.stringContaining("New date: Sunday 21 March") },
  ]);
});

it("escapes markup in the title of an e-mail", async () => {
  const { app, admin } = await createAdminClient();
  const show = await createShow(app, { title: { kk: "", ru: "", en: "<i>Hamlet</i>" } });
  const { performance } = await createPaidOrder(app, {
    performance: await createPerformance(app, { showId: show.id }),
  });

  await reschedulePerformance(admin, performance).expect(204);

  const [email] = await deliverNotices(app);
  expect(email.html).toContain("&lt;i&gt;Hamlet");
  expect(email.html).not.toContain("<i>");
});

it("refuses to give an unpublished show valid future tickets", async () => {
  const { app, admin } = await createAdminClient();
  const { performance } = await createPaidOrder(app);
  await app.db.update(shows).set({ published: false });

  const response = await reschedulePerformance(admin, performance);

  expect([response.status, response.body.code]).toEqual([409, "show_not_published"]);
});
