import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

// The admin test replaces the current season.
test.use({ serverName: "award" });

test("shows the ranking after an offline start", async ({ page, openApp, setOffline }) => {
  await openApp({ city: "almaty" });
  await page.getByRole("tab", { name: "Award" }).tap();
  const firstRow = page.getByRole("button", { name: /^1\. / });
  const expectedText = await firstRow.innerText();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("lastVotedAt"));

  await setOffline(true);
  await page.reload();
  await page.getByRole("tab", { name: "Award" }).tap();

  await expect(firstRow).toHaveText(expectedText, { useInnerText: true });
});

test.describe("admin", () => {
  test.use({ viewport: { width: 1280, height: 800 }, timezoneId: "UTC" });

  test("a season created and closed by staff gives its winner's voter an award", async ({
    page,
    api,
    openAdmin,
    openApp,
    signInViewer,
  }) => {
    const viewer = await signInViewer();
    await api.put("/votes", {
      token: viewer.token,
      body: { showId: "kyz-zhibek", cityId: "almaty" },
    });
    const formatInputTime = (offsetMs: number) =>
      new Date(Date.now() + offsetMs).toISOString().slice(0, 16);
    await openAdmin("admin", "/seasons");

    await page.getByRole("link", { name: "Add a season" }).click();
    await page.getByRole("textbox", { name: "English" }).fill("Spring season");
    await page.getByLabel("Starts").fill(formatInputTime(-3_600_000));
    await page.getByLabel("Ends").fill(formatInputTime(3_600_000));
    await page.getByRole("button", { name: "Save" }).click();
    await page.getByRole("checkbox", { name: "Hamlet" }).check();
    await page.getByRole("checkbox", { name: "Kyz Zhibek" }).check();
    await page.getByRole("button", { name: "Save finalists" }).click();
    await page.getByRole("button", { name: "Close the season" }).click();
    await page.getByRole("dialog").getByRole("button", { name: "Close the season" }).click();
    await expect(page.getByRole("region", { name: "Winner" })).toContainText("Kyz Zhibek");

    await openApp({ city: "almaty", viewer });
    await page.getByRole("tab", { name: "Award" }).tap();
    await expect(page.getByLabel("Winner of the season, Kyz Zhibek")).toBeVisible();
    await page.getByRole("tab", { name: "Cabinet" }).tap();
    await expect(page.getByText("Spring season · You voted for the winner")).toBeVisible();
  });
});
