import { subDays } from "date-fns";
import { describe, expect, it } from "vitest";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createCity, createHall, createPerformance, createShow } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { paymentPaths } from "../../adapters/paymentGateway.ts";
import { locales } from "../../lib/locale.ts";
import { legalDocumentNames, legalDocuments } from "./legal/legalDocuments.ts";

async function getHtml(app: TestApp, path: string, status = 200) {
  return (
    await app
      .request()
      .get(path)
      .expect("Content-Type", /text\/html/)
      .expect(status)
  ).text;
}

describe("the show page", () => {
  it("describes the show in Open Graph tags", async () => {
    const app = await createTestApp();
    await createShow(app, { id: "kyz-zhibek", posterId: "poster" });

    const html = await getHtml(app, "/playbill/kyz-zhibek");

    expect(html).toContain(`<meta property="og:title" content="Kyz Zhibek">`);
    expect(html).toContain(`<meta property="og:url" content="${app.url}/playbill/kyz-zhibek">`);
    expect(html).toContain(
      `<meta property="og:image" content="${app.url}/posters/poster/full.jpg">`,
    );
  });

  it("shows a date in the venue's time", async () => {
    const app = await createTestApp();
    const city = await createCity(app, { timeZone: "Asia/Bishkek" });
    const { showId } = await createPerformance(app, {
      cityId: city.id,
      startsAt: new Date("2027-03-06T13:00:00Z"),
    });

    expect(await getHtml(app, `/playbill/${showId}`)).toContain("Saturday, 19:00");
  });

  it("leaves out past and cancelled performances", async () => {
    const app = await createTestApp();
    const { showId } = await createPerformance(app, { status: "cancelled" });
    await createPerformance(app, { showId, startsAt: subDays(app.clock.now(), 1) });

    expect(await getHtml(app, `/playbill/${showId}`)).toContain("No dates yet");
  });

  it("marks a sold-out performance", async () => {
    const app = await createTestApp();
    const hall = await createHall(app, { seatCount: 1 });
    const performance = await createPerformance(app, { hallId: hall.id });
    await createPaidOrder(app, { performance });

    expect(await getHtml(app, `/playbill/${performance.showId}`)).toContain("Sold out");
  });

  it("shows markup in a title as text", async () => {
    const app = await createTestApp();
    const show = await createShow(app, {
      title: { kk: "", ru: "", en: `"><i>Abai</i> {{title}}` },
    });

    const html = await getHtml(app, `/playbill/${show.id}`);

    expect(html).toContain("&quot;&gt;&lt;i&gt;Abai&lt;/i&gt; {{title}}</h1>");
    expect(html).not.toContain("<i>");
  });

  it("links to the show in the app", async () => {
    const app = await createTestApp();
    await createShow(app, { id: "abai" });

    expect(await getHtml(app, "/playbill/abai")).toContain(`href="sahna://playbill/abai"`);
  });

  it("links only to the stores that are configured", async () => {
    const app = await createTestApp({ APP_STORE_URL: "https://store.example.kz/sahna" });
    const show = await createShow(app);

    const html = await getHtml(app, `/playbill/${show.id}`);

    expect(html).toContain(`href="https://store.example.kz/sahna">App Store`);
    expect(html).not.toContain("Google Play");
  });

  it.each(["draft", "unknown", encodeURIComponent("қыз жібек).")])(
    "returns the 404 page for the id %s",
    async (showId) => {
      const app = await createTestApp();
      await createShow(app, { id: "draft", published: false });

      const html = await getHtml(app, `/playbill/${showId}`, 404);

      expect(html).toContain("in the playbill");
      expect(html).not.toContain("Kyz Zhibek");
    },
  );
});

describe("the language of a page", () => {
  it.each([
    ["?lang=kk", "kk"],
    ["?lang=de", "en"],
    ["", "en"],
  ])("for the query '%s' and an English browser is %s", async (query, expectedLocale) => {
    const app = await createTestApp();

    expect(await getHtml(app, `/legal/terms${query}`)).toContain(`<html lang="${expectedLocale}">`);
  });
});

describe("the legal pages", () => {
  it.each(legalDocumentNames)("%s has the same clauses in every language", (name) => {
    const [kk, ru, en] = locales.map((locale) =>
      legalDocuments[name][locale].sections.map(({ id, paragraphs, items, steps }) => [
        id,
        paragraphs?.length,
        items?.length,
        steps?.length,
      ]),
    );

    expect([kk, ru]).toEqual([en, en]);
  });

  it("name the configured organiser", async () => {
    const app = await createTestApp({
      ORGANISER_NAME: "ТОО Сахна",
      ORGANISER_BIN: "123456789012",
      ORGANISER_ADDRESS: "43 Abay Ave",
      ORGANISER_EMAIL: "legal@example.kz",
    });

    expect(await getHtml(app, "/legal/privacy")).toMatch(
      /ТОО Сахна.*BIN 123456789012.*43 Abay Ave.*mailto:legal@example.kz/s,
    );
  });

  it("fall back to the address in MAIL_FROM", async () => {
    const app = await createTestApp({ MAIL_FROM: "Sahna <tickets@example.kz>" });

    expect(await getHtml(app, "/legal/account-deletion")).toContain(
      `href="mailto:tickets@example.kz"`,
    );
  });
});

it.each([paymentPaths.success, paymentPaths.failure])(
  "sends the payer back to the app from %s",
  async (path) => {
    const app = await createTestApp();

    expect(await getHtml(app, `${path}?pg_order_id=1`)).toContain("Return to the Sahna app");
  },
);

it("serves no file outside a font's directory", async () => {
  const app = await createTestApp();

  await app.request().get("/fonts/onest/files/..%2Fpackage.json").expect(404);
});
