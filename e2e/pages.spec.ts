import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("shows the poster of a festival link", async ({ page, server }) => {
  await page.goto(`${server.apiUrl}/playbill/kyz-zhibek`);

  await expect(page.getByRole("img", { name: "Kyz Zhibek" })).not.toHaveJSProperty(
    "naturalWidth",
    0,
  );
});

test("loads every resource from the server's own host", async ({ page, server }) => {
  const results = new Set<string>();
  page.on("response", (response) =>
    results.add(`${new URL(response.url()).origin} ${response.status()}`),
  );

  await page.goto(`${server.apiUrl}/playbill/kyz-zhibek?lang=kk`);
  await page.waitForFunction(() => document.fonts.status === "loaded");

  expect([...results]).toEqual([`${server.apiUrl} 200`]);
});

test("keeps the longest title word whole on a small phone", async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`${server.apiUrl}/legal/privacy?lang=ru`);
  await page.waitForFunction(() => document.fonts.status === "loaded");

  const lineCount = await page
    .getByRole("heading", { name: "Политика конфиденциальности" })
    .evaluate((title) => title.clientHeight / parseFloat(getComputedStyle(title).lineHeight));

  expect(Math.round(lineCount)).toBe(2);
});

test("keeps the chosen language when following a link", async ({ page, server }) => {
  await page.goto(`${server.apiUrl}/legal/privacy`);

  await page.getByRole("link", { name: "ҚАЗ" }).tap();
  await page.getByRole("link", { name: "Пайдалану шарттары" }).tap();

  await expect(page.getByRole("heading", { name: "Ақшаны қайтару" })).toBeVisible();
});
