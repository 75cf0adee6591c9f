import { subHours } from "date-fns";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createCity, createHall, createPerformance, createShow } from "../../../test/factories.ts";
import { createHold, createPaidOrder } from "../../../test/purchases.ts";
import { resizePoster, storePoster } from "./posters.ts";

describe("catalog text", () => {
  it.each([
    ["kk", "Қыз Жібек"],
    ["ru-RU,ru;q=0.9", "Кыз Жибек"],
    ["de, en;q=0.5", "Kyz Zhibek"],
    ["de", "Кыз Жибек"],
  ])("follows Accept-Language %s", async (header, expectedTitle) => {
    const app = await createTestApp();
    await createShow(app);
    const response = await app.request().get("/shows").set("Accept-Language", header);
    expect(response.body.items).toMatchObject([{ title: expectedTitle }]);
  });

  it("falls back to a translation that exists", async () => {
    const app = await createTestApp();
    await createShow(app, { title: { kk: "Әңгіме 🎭", ru: "", en: "" } });
    expect((await app.request().get("/shows")).body.items).toMatchObject([{ title: "Әңгіме 🎭" }]);
  });

  it("translates a hall's section names", async () => {
    const app = await createTestApp();
    const hall = await createHall(app, { seatCount: 1 });
    const response = await app.request().get(`/halls/${hall.id}`).set("Accept-Language", "ru");
    expect(response.body).toMatchObject({
      name: "Большой зал",
      seats: [{ seatId: "s1", section: "Партер" }],
    });
  });
});

describe("GET /performances", () => {
  it.each([
    ["Asia/Almaty", "2027-03-06T18:00:00+05:00"],
    ["Asia/Bishkek", "2027-03-06T19:00:00+06:00"],
    ["Europe/Moscow", "2027-03-06T16:00:00+03:00"],
  ])("writes the offset of %s into startsAt", async (timeZone, expectedStartsAt) => {
    const app = await createTestApp();
    const city = await createCity(app, { timeZone });
    await createPerformance(app, { cityId: city.id, startsAt: new Date("2027-03-06T13:00:00Z") });
    expect((await app.request().get("/performances")).body.items).toMatchObject([
      { startsAt: expectedStartsAt },
    ]);
  });

  it("leaves out a performance that has started", async () => {
    const app = await createTestApp();
    await createPerformance(app, { startsAt: subHours(app.clock.now(), 1) });
    expect((await app.request().get("/performances")).body.items).toEqual([]);
  });

  it("is not sold out while the last seat is only held", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app, {
      hallId: (await createHall(app, { seatCount: 1 })).id,
    });
    await createHold(app, { performance });
    expect((await app.request().get("/performances")).body.items).toMatchObject([
      { isSoldOut: false },
    ]);
  });

  it("is sold out when the last seat is paid", async () => {
    const app = await createTestApp();
    const performance = await createPerformance(app, {
      hallId: (await createHall(app, { seatCount: 1 })).id,
    });
    await createPaidOrder(app, { performance });
    expect((await app.request().get("/performances")).body.items).toMatchObject([
      { isSoldOut: true },
    ]);
  });
});

describe("an unpublished show", () => {
  it.each(["/shows", "/performances"])("is not listed by %s", async (path) => {
    const app = await createTestApp();
    await createPerformance(app, { showId: (await createShow(app, { published: false })).id });
    expect((await app.request().get(path)).body.items).toEqual([]);
  });

  it.each(["/shows/draft", "/performances/premiere", "/performances/premiere/seats"])(
    "is 404 at %s",
    async (path) => {
      const app = await createTestApp();
      await createShow(app, { id: "draft", published: false });
      await createPerformance(app, { id: "premiere", showId: "draft" });
      expect((await app.request().get(path)).status).toBe(404);
    },
  );
});

describe("posters", () => {
  it("serves a resized image at an immutable URL", async () => {
    const app = await createTestApp();
    const image = await sharp({
      create: { width: 3000, height: 4000, channels: 3, background: "red" },
    })
      .png()
      .toBuffer();
    await createShow(app, {
      posterId: await storePoster(app.db, await resizePoster(image), app.clock.now()),
    });

    const [{ posterUrl }] = (await app.request().get("/shows")).body.items;
    const response = await app.request().get(new URL(posterUrl).pathname).expect(200);

    expect(response.headers["cache-control"]).toContain("immutable");
    expect(await sharp(response.body).metadata()).toMatchObject({ format: "jpeg", width: 1280 });
  });
});
