import path from "node:path";
import { expect, type Page } from "@playwright/test";
import type { Order, Performance, Show } from "@/lib/api/generated/types.gen";
import { chooseOption, confirmDialog, fillEnglishText } from "./support/adminSteps";
import { test } from "./support/fixtures";
import { ROOT_DIRECTORY } from "./support/paths";
import { findPerformance } from "./support/purchases";

const POSTER_PATH = path.join(ROOT_DIRECTORY, "src/assets/images/icon.png");
const NEXT_YEAR = new Date().getFullYear() + 1;

// The browser's zone differs from every venue's.
test.use({
  serverName: "publishing",
  timezoneId: "America/New_York",
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
});

async function fillPerformanceForm(page: Page): Promise<void> {
  await chooseOption(page, "Show", "Hamlet");
  await chooseOption(page, "City", "Bishkek");
  await chooseOption(page, "Hall", "Main hall");
  await page.getByLabel("Start").fill(`${NEXT_YEAR}-05-14T19:00`);
  await fillEnglishText(page, "Venue name", "Opera House");
  await expect(
    page.getByRole("region", { name: "Prices by zone" }).getByRole("textbox").first(),
  ).toBeVisible();
}

test("adds a city", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/cities/create");

  await fillEnglishText(page, "Name", "Osh");
  await chooseOption(page, "Country", "Kyrgyzstan");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("row", { name: "Osh" })).toContainText("Bishkek (UTC+6)");
});

test("loads the font's Kazakh letters before a form needs them", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/shows/create");
  await expect(page.getByLabel("Duration")).toBeVisible();

  await expect
    .poll(() => page.evaluate(() => document.fonts.check('1em "Onest Variable"', "Ә")))
    .toBe(true);
});

test("publishes a show with a poster", async ({ page, api, openAdmin }) => {
  const title = "Uncle Vanya";
  await openAdmin("admin", "/shows/create");
  await fillEnglishText(page, "Title", title);
  await page.getByLabel("Duration").fill("150");
  await page.locator("input[type=file]").setInputFiles(POSTER_PATH);
  await expect(page.getByRole("img", { name: "Poster" })).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: "Publish" }).click();
  await confirmDialog(page, "Publish");

  await expect(page.getByRole("button", { name: "Unpublish" })).toBeVisible();
  expect(await api.list<Show>("/shows")).toContainEqual(
    expect.objectContaining({ title, posterUrl: expect.stringContaining("/posters/") }),
  );
});

test("shows markup in a show's title as text", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/shows/create");
  await fillEnglishText(page, "Title", "<i>Ivanov</i>");
  await page.getByLabel("Duration").fill("150");

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("<i>Ivanov</i>");
});

test("offers to clear a performance search without results", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/performances");
  await page.getByPlaceholder("Search").fill("Atlantis");

  await page.getByRole("button", { name: "Clear filters" }).click();

  await expect(page.getByRole("table")).toBeVisible();
});

test("explains why an SVG cannot be a poster", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/shows/create");

  await page.locator("input[type=file]").setInputFiles(POSTER_PATH.replace(".png", ".svg"));

  await expect(page.getByRole("alert")).toContainText("Upload a JPEG, PNG or WebP image");
});

test("explains why a show with tickets cannot be unpublished", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/shows/kyz-zhibek");

  await page.getByRole("button", { name: "Unpublish" }).click();
  await confirmDialog(page, "Unpublish");

  await expect(page.getByRole("dialog")).toContainText("Viewers hold valid tickets");
});

test("creates a performance at the typed venue time", async ({ page, api, openAdmin }) => {
  await openAdmin("admin", "/performances/create");
  await fillPerformanceForm(page);
  for (const priceInput of await page
    .getByRole("region", { name: "Prices by zone" })
    .getByRole("textbox")
    .all()) {
    await priceInput.fill("12 500");
  }

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText(`14 May ${NEXT_YEAR}, 19:00 (UTC+6)`)).toBeVisible();
  expect(await api.list<Performance>("/performances")).toContainEqual(
    expect.objectContaining({
      startsAt: `${NEXT_YEAR}-05-14T19:00:00+06:00`,
      priceByZone: expect.objectContaining({ A: 12_500 }),
    }),
  );
});

test("asks for the price of every zone", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/performances/create");
  await fillPerformanceForm(page);

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("region", { name: "Prices by zone" })).toContainText(
    "Enter a price in whole tenge",
  );
});

test("changes a price of a performance with sales", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/performances/kyz-zhibek-almaty-1");

  await page.getByRole("textbox", { name: "A", exact: true }).fill("21000");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("region", { name: "Prices by zone" })).toContainText("21 000 ₸");
});

test("duplicates a performance to another date", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/performances/kyz-zhibek-almaty-1/show");

  await page.getByRole("button", { name: "Duplicate" }).click();
  await page.getByLabel("New date and time").fill(`${NEXT_YEAR}-06-01T18:00`);
  await confirmDialog(page, "Duplicate");

  await expect(page.getByText(`1 Jun ${NEXT_YEAR}, 18:00 (UTC+5)`)).toBeVisible();
  await expect(page.getByRole("group", { name: "Tickets" })).toHaveText("Tickets0");
});

test.describe("a performance with one order of two tickets", () => {
  let performanceCount = 0;
  let purchase: { performanceId: string; email: string; token: string; order: Order };

  test.beforeEach(async ({ api, signInStaff, signInViewer, buyTickets, openAdmin }) => {
    performanceCount += 1;
    const { id: performanceId } = await api.post<{ id: string }>(
      `/staff/performances/${(await findPerformance(api)).id}/duplicate`,
      {
        token: (await signInStaff("admin")).token,
        body: { localStartsAt: `${NEXT_YEAR}-07-0${performanceCount}T19:00` },
      },
    );
    const viewer = await signInViewer();
    purchase = { ...viewer, performanceId, order: await buyTickets({ viewer, performanceId }) };
    await openAdmin("admin", `/performances/${performanceId}/show`);
  });

  test("shows who a reschedule affects", async ({ page }) => {
    await page.getByRole("button", { name: "Reschedule" }).click();

    await expect(page.getByRole("dialog").getByRole("group")).toContainText([
      "Viewers1",
      "Tickets2",
      /Paid[\d\s]+₸/,
    ]);
  });

  test("e-mails the new time to the holder", async ({ page, advanceClock, readEmails }) => {
    await page.getByRole("button", { name: "Reschedule" }).click();
    await page.getByLabel("New date and time").fill(`${NEXT_YEAR}-08-20T18:30`);
    await confirmDialog(page, "Reschedule and notify");

    await expect(page.getByText(`20 Aug ${NEXT_YEAR}, 18:30`)).toBeVisible();
    await advanceClock(0);
    await expect
      .poll(async () => (await readEmails(purchase.email)).map((email) => email.text).join())
      .toContain(`20 August ${NEXT_YEAR}, 18:30`);
  });

  test("refunds the order on cancellation and shows the progress", async ({
    page,
    api,
    advanceClock,
  }) => {
    await page.getByRole("button", { name: "Cancel performance" }).click();
    await expect(page.getByLabel("Refund all orders now")).toBeChecked();
    await confirmDialog(page, "Cancel performance");
    await expect(page.getByRole("region", { name: "Refunds" })).toBeVisible();

    await advanceClock(0);

    await expect(page.getByRole("group", { name: "Orders refunded" })).toContainText("1 of 1");
    expect(
      await api.get<Order>(`/orders/${purchase.order.id}`, { token: purchase.token }),
    ).toMatchObject({ status: "refunded" });
  });

  test("starts the refunds later and lists a failed one", async ({
    page,
    advanceClock,
    setPaymentFaults,
  }) => {
    await setPaymentFaults({ refund: "unavailable" });
    await page.getByRole("button", { name: "Cancel performance" }).click();
    await page.getByLabel("Refund all orders now").uncheck();
    await confirmDialog(page, "Cancel performance");

    await page.getByRole("button", { name: "Refund all orders now" }).click();
    await confirmDialog(page, "Refund all orders now");
    await expect(page.getByText("Refunds are under way")).toBeVisible();
    await advanceClock(0);

    await expect(
      page.getByRole("listitem").filter({ hasText: purchase.order.number }),
    ).toContainText("the payment provider didn't respond");
  });
});
