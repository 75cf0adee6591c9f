import jsQr from "jsqr";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import {
  createCity,
  createPerformance,
  createShow,
  createViewer,
} from "../../../test/factories.ts";
import { createPaidOrder, getTickets } from "../../../test/purchases.ts";

describe("GET /me/tickets", () => {
  it("carries all that the ticket shows offline", async () => {
    const app = await createTestApp();
    const { tickets } = await createPaidOrder(app, { seatIds: ["s12"] });
    expect(tickets).toMatchObject([
      {
        section: "Stalls",
        row: "2",
        label: "2",
        performance: {
          showTitle: "Kyz Zhibek",
          cityName: "Almaty",
          hallName: "Main hall",
          startsAt: "2027-03-11T15:00:00+05:00",
          refundDeadline: "2027-03-08T15:00:00+05:00",
        },
      },
    ]);
  });

  it("lists no ticket of another viewer", async () => {
    const app = await createTestApp();
    await createPaidOrder(app);
    expect(await getTickets(app, await createViewer(app))).toEqual([]);
  });
});

describe("POST /tickets/:id/replace-codes", () => {
  it("changes both the QR payload and the short code", async () => {
    const app = await createTestApp();
    const {
      viewer,
      tickets: [ticket],
    } = await createPaidOrder(app);
    const { body } = await app
      .request(viewer)
      .post(`/tickets/${ticket?.id}/replace-codes`)
      .expect(200);
    expect(body.qrPayload).not.toBe(ticket?.qrPayload);
    expect(body.code).not.toBe(ticket?.code);
  });

  it("returns 409 once a refund is requested", async () => {
    const app = await createTestApp();
    const { viewer, order, tickets } = await createPaidOrder(app);
    await app.request(viewer).post(`/orders/${order.id}/refund`).expect(200);
    expect(
      (await app.request(viewer).post(`/tickets/${tickets[0]?.id}/replace-codes`)).status,
    ).toBe(409);
  });

  it("returns 404 for another viewer's ticket", async () => {
    const app = await createTestApp();
    const { tickets } = await createPaidOrder(app);
    expect(
      (await app.request(await createViewer(app)).post(`/tickets/${tickets[0]?.id}/replace-codes`))
        .status,
    ).toBe(404);
  });
});

describe("the ticket e-mail", () => {
  it("has a QR image and the short code of each seat", async () => {
    const app = await createTestApp();
    const { tickets } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
    await app.runBackgroundWork();
    expect(app.emails[0]?.attachments?.map(({ cid }) => cid)).toEqual(tickets.map(({ id }) => id));
    expect(app.emails[0]?.text).toContain(`Stalls, row 1, seat 2\n${tickets[1]?.code}`);
  });

  it("has a QR image that decodes to the ticket's payload", async () => {
    const app = await createTestApp();
    const { tickets } = await createPaidOrder(app);
    await app.runBackgroundWork();
    const image = sharp(app.emails[0]?.attachments?.[0]?.content).ensureAlpha().raw();
    const { data, info } = await image.toBuffer({ resolveWithObject: true });
    expect(jsQr(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(
      tickets[0]?.qrPayload,
    );
  });

  it("is in the viewer's language, with the venue's time", async () => {
    const app = await createTestApp();
    const city = await createCity(app, { timeZone: "Asia/Bishkek" });
    const performance = await createPerformance(app, {
      cityId: city.id,
      startsAt: new Date("2027-03-06T19:00:00+06:00"),
    });
    await createPaidOrder(app, { performance, viewer: await createViewer(app, { locale: "kk" }) });
    await app.runBackgroundWork();
    expect(app.emails).toMatchObject([
      {
        subject: "Сіздің билеттеріңіз: Қыз Жібек",
        text: expect.stringContaining("6 наурыз, сенбі, 19:00"),
      },
    ]);
  });

  it("shows markup in a title as text", async () => {
    const app = await createTestApp();
    const show = await createShow(app, { title: { kk: "", ru: "", en: "<b>Hamlet</b>" } });
    await createPaidOrder(app, { performance: await createPerformance(app, { showId: show.id }) });
    await app.runBackgroundWork();
    expect(app.emails[0]?.html).toContain("&lt;b&gt;Hamlet&lt;/b&gt;");
  });
});
