import path from "node:path";
import { expect, type Page } from "@playwright/test";
import type { Performance } from "@/lib/api/generated/types.gen";
import { createEmailAddress } from "./support/accounts";
import { chooseOption, confirmDialog, fillEnglishText } from "./support/adminSteps";
import { runWithFakeCamera } from "./support/fakeCamera";
import { test } from "./support/fixtures";
import { ROOT_DIRECTORY } from "./support/paths";
import { getTotalButton, loadSeatMap, payAtCheckout, selectSeats } from "./support/purchaseSteps";
import { openScanner } from "./support/scanner";

const HALL_CSV =
  "Section;Row;From;To;Zone\r\nStalls;1;1;24;A\r\nStalls;2;1;24;A\r\nStalls;3;1;24;A";
const DAY_MS = 24 * 60 * 60 * 1000;

test.use({ database: "empty", serverName: "first-tour" });

async function addCity(page: Page): Promise<void> {
  await fillEnglishText(page, "Name", "Taraz");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("row", { name: "Taraz" })).toBeVisible();
}

async function importHall(page: Page): Promise<void> {
  const file = { name: "hall.csv", mimeType: "text/csv", buffer: Buffer.from(HALL_CSV) };
  await page.getByLabel("Seating plan file").setInputFiles(file);
  await page.getByRole("textbox", { name: "English", exact: true }).fill("Small hall");
  await page.getByRole("button", { name: "Save hall" }).click();
  await expect(page.getByRole("row", { name: "Small hall" })).toBeVisible();
}

async function publishShow(page: Page): Promise<void> {
  await fillEnglishText(page, "Title", "Uncle Vanya");
  await page.getByLabel("Duration").fill("150");
  await page
    .locator("input[type=file]")
    .setInputFiles(path.join(ROOT_DIRECTORY, "src/assets/images/icon.png"));
  await expect(page.getByRole("img", { name: "Poster" })).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Publish" }).click();
  await confirmDialog(page, "Publish");
  await expect(page.getByRole("button", { name: "Unpublish" })).toBeVisible();
}

async function addPerformance(page: Page): Promise<void> {
  const date = new Date(Date.now() + 2 * DAY_MS).toISOString().slice(0, 10);
  await chooseOption(page, "Show", "Uncle Vanya");
  await chooseOption(page, "City", "Taraz");
  await chooseOption(page, "Hall", "Small hall");
  await page.getByLabel("Start").fill(`${date}T19:00`);
  await fillEnglishText(page, "Venue name", "City Theatre");
  await page.getByRole("region", { name: "Prices by zone" }).getByRole("textbox").fill("5000");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("19:00 (UTC+5)").first()).toBeVisible();
}

test("staff publish a tour on an empty database and admit a viewer who bought in the app", async ({
  page,
  api,
  adminUrl,
  openAdmin,
  openApp,
  readSignInCode,
  signInStaff,
}) => {
  test.slow();

  await test.step("staff publish", async () => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await openAdmin("admin", "/cities/create");
    await addCity(page);
    await page.goto(`${adminUrl}#/halls/create`);
    await importHall(page);
    await page.goto(`${adminUrl}#/shows/create`);
    await publishShow(page);
    await page.goto(`${adminUrl}#/performances/create`);
    await addPerformance(page);
  });
  const [performance] = await api.list<Performance>("/performances");
  const performanceId = performance?.id ?? "";

  await test.step("a new viewer buys a ticket", async () => {
    const email = createEmailAddress();
    await page.setViewportSize({ width: 390, height: 844 });
    await openApp();
    await page.getByText("Taraz").tap();
    await page.getByRole("button", { name: /Uncle Vanya/ }).tap();
    await page.getByRole("button", { name: /^Buy/ }).tap();
    await selectSeats(page, await loadSeatMap(api, performanceId), 1);
    await getTotalButton(page).tap();
    await page.getByRole("textbox", { name: "E-mail" }).fill(email);
    await page.getByRole("button", { name: "Send code" }).tap();
    await page.getByRole("textbox", { name: "6-digit code" }).fill(await readSignInCode(email));
    await expect(page.getByRole("button", { name: /^Pay/ })).toBeEnabled();
    await payAtCheckout(page);
    await page.getByRole("button", { name: "Open ticket" }).tap();
    await expect(page.getByLabel("Ticket QR code")).toBeVisible();
  });

  await runWithFakeCamera(await page.screenshot(), async (doorPage) => {
    await openScanner(doorPage, adminUrl, { session: await signInStaff("scanner"), performanceId });
    await doorPage.getByRole("button", { name: "Turn on the camera" }).click();
    await expect(doorPage.getByRole("alertdialog", { name: "Admit" })).toContainText("Stalls");
  });
});
