import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, serverName: "reports" });

test("lists a purchase in the ledger", async ({ page, signInViewer, buyTickets, openAdmin }) => {
  const order = await buyTickets({ viewer: await signInViewer() });

  await openAdmin("admin", "/ledger");

  await expect(page.getByRole("row", { name: order.number })).toContainText("Payment");
});

test("filters the ledger by performance", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/ledger");

  await page.getByRole("combobox", { name: "Performance" }).fill("Seagull");
  await page
    .getByRole("option", { name: /Seagull.*Almaty/ })
    .first()
    .click();

  await expect(page.getByRole("row", { name: "Seagull" }).first()).toBeVisible();
  await expect(
    page.getByRole("row", { name: /Payment|Refund/ }).filter({ hasNotText: "Seagull" }),
  ).toHaveCount(0);
});

test("downloads the ledger with its byte order mark", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/ledger");

  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export CSV" }).click();

  const csv = await readFile(await (await downloadPromise).path(), "utf8");
  expect(csv).toMatch(/^\uFEFFTime \(UTC\+5\);.*\r\n.*;Payment;\d+;#/);
});

test("explains a period that ends before it starts", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/dashboard");

  await page.getByLabel("To", { exact: true }).fill("2020-01-01");

  await expect(page.getByText("Choose a period of 1 to 366 days.")).toBeVisible();
});

test("shows the box office the dashboard without the ledger", async ({ page, openAdmin }) => {
  await openAdmin("box_office", "/dashboard");

  await expect(
    page.getByRole("region", { name: "Sales by day" }).getByRole("application"),
  ).toBeVisible();
  await expect(page.getByRole("navigation").getByText("Ledger")).toBeHidden();
});

test("filters tour planning by city", async ({ page, openAdmin }) => {
  await openAdmin("admin", "/tour-planning");
  await expect(page.getByRole("table")).toBeVisible();

  await page.getByRole("combobox", { name: "City" }).click();
  await page.getByRole("option", { name: "Aktau" }).click();

  await expect(page.getByRole("row", { name: "Aktau" }).first()).toBeVisible();
  await expect(page.getByRole("row").filter({ hasNotText: "Aktau" })).toHaveText([/Show and city/]);
});
