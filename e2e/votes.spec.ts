import { expect } from "@playwright/test";
import type { Ticket, Vote } from "@/lib/api/generated/types.gen";
import { createEmailAddress } from "./support/accounts";
import { test } from "./support/fixtures";
import { checkInTicket } from "./support/tickets";

test("acceptance 3: a guest's Want opens sign-in and is saved at weight 1", async ({
  page,
  api,
  openApp,
  readSignInCode,
}) => {
  const email = createEmailAddress();
  await openApp({ city: "almaty", path: "/playbill/kyz-zhibek" });

  await page.getByRole("button", { name: "Want", exact: true }).tap();
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).tap();
  const verification = page.waitForResponse("**/auth/verify");
  await page.getByRole("textbox", { name: "6-digit code" }).fill(await readSignInCode(email));

  await expect(page.getByText("Your vote counts ×1. A ticket makes it ×2.")).toBeVisible();
  const { token } = await (await verification).json();
  expect(await api.list<Vote>("/me/votes", { token })).toMatchObject([
    { showId: "kyz-zhibek", cityId: "almaty", level: "want", weight: 1 },
  ]);
});

test("acceptance 9: a scan gives Attended, 30 points and a post-show prompt", async ({
  page,
  api,
  openApp,
  signInViewer,
  signInStaff,
  buyTickets,
}) => {
  const viewer = await signInViewer();
  const performanceId = "kyz-zhibek-almaty-1";
  await buyTickets({ viewer, performanceId, seatCount: 1 });
  await openApp({ city: "almaty", viewer });
  await page.getByRole("tab", { name: "Cabinet" }).tap();
  await expect(page.getByText("25 points")).toBeVisible();

  const [ticket] = await api.list<Ticket>("/me/tickets", { token: viewer.token });
  const { token } = await signInStaff("scanner");
  await checkInTicket(api, { token, performanceId, input: ticket?.qrPayload });
  await page.reload();
  await page.getByRole("tab", { name: "Cabinet" }).tap();

  await expect(page.getByText("55 points")).toBeVisible();
  await page.getByRole("button", { name: /^How was Kyz Zhibek\?/ }).tap();
  await expect(page.getByRole("button", { name: "Attended" })).toHaveAttribute(
    "aria-selected",
    "true",
  );
});

test("counts a wish on the city's wish list", async ({ page, openApp, signInViewer }) => {
  await openApp({ city: "almaty", viewer: await signInViewer() });
  await page.getByRole("tab", { name: "Award" }).tap();
  await page.getByRole("button", { name: /^Wish list/ }).tap();
  const row = page.getByRole("button", { name: /^The Government Inspector/ });
  const wishCount = Number(/(\d+) wish/.exec(await row.innerText())?.[1] ?? 0);

  await page.getByRole("button", { name: "Want The Government Inspector here" }).tap();

  await expect(row).toContainText(`${wishCount + 1} wish`);
});
