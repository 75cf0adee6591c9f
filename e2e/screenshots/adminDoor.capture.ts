import { expect } from "@playwright/test";
import type { Ticket } from "@/lib/api/generated/types.gen";
import { createEmailAddress } from "../support/accounts";
import { findPerformance } from "../support/purchases";
import {
  admitAtEntrance,
  listTickets,
  openScanner,
  scanByKeyboard,
  SCANNER_PATH,
} from "../support/scanner";
import { describeAdminVariants, test } from "../support/scenarios";

test.use({ serverName: "door-screenshots" });

describeAdminVariants(() => {
  for (const [name, width, height, colorScheme] of [
    ["390", 390, 844, "light"],
    ["320-dark", 320, 640, "dark"],
  ] as const) {
    test.describe(name, () => {
      test.use({ viewport: { width, height }, colorScheme });

      test("scanner", async ({
        page,
        context,
        api,
        adminUrl,
        openAdmin,
        signInStaff,
        signInViewer,
        testViewer,
        buyTickets,
        capture,
      }) => {
        const viewer = await signInViewer();
        const { performanceId } = await buyTickets({ viewer, seatCount: 3 });
        const [first, second, third] = (await listTickets(api, viewer)) as [Ticket, Ticket, Ticket];
        async function captureResult(input: string, state: string): Promise<void> {
          await scanByKeyboard(page, input);
          await expect(page.getByRole("alertdialog")).toBeVisible();
          await capture(`scanner-${name}-${state}`);
          if (state !== "accepted") await page.getByRole("alertdialog").getByRole("button").click();
          await expect(page.getByRole("alertdialog")).toBeHidden();
        }

        await openAdmin(null, SCANNER_PATH);
        await expect(page.getByRole("textbox")).toBeVisible();
        await capture(`scanner-${name}-sign-in`);
        await page.getByRole("textbox").fill(createEmailAddress("yerlan"));
        await page.keyboard.press("Enter");
        await page.locator("[autocomplete=one-time-code]").fill("482915");
        await page.keyboard.press("Enter");
        await expect(page.getByRole("alert")).toBeVisible();
        await capture(`scanner-${name}-wrong-code`);
        await openAdmin("admin", SCANNER_PATH);
        await page.getByRole("radio").first().check();
        await capture(`scanner-${name}-setup`);

        const session = await signInStaff("scanner");
        await openScanner(page, adminUrl, { session, performanceId });
        await captureResult(first.qrPayload, "accepted");
        await captureResult(first.code, "already-used");
        await captureResult("https://example.kz/menu", "unknown");
        await capture(`scanner-${name}-door`);

        const refundedViewer = await signInViewer();
        const order = await buyTickets({ viewer: refundedViewer, performanceId, seatCount: 1 });
        const [refundedTicket] = (await listTickets(api, refundedViewer)) as [Ticket];
        await api.post(`/orders/${order.id}/refund`, { token: refundedViewer.token });
        await captureResult(refundedTicket.code, "refunded");
        const otherTickets = await listTickets(api, testViewer);
        const otherTicket = otherTickets.find(
          ({ status, performance }) => status === "valid" && performance.id !== performanceId,
        );
        await captureResult(String(otherTicket?.code), "other-performance");

        await context.setOffline(true);
        await admitAtEntrance(api, session, second, "South");
        await scanByKeyboard(page, second.code);
        await scanByKeyboard(page, third.code);
        await expect(page.getByRole("status")).toContainText(": 2");
        await page
          .getByRole("button", { name: /Undo|Отменить/ })
          .first()
          .click();
        await capture(`scanner-${name}-offline-undo`);
        await page.keyboard.press("Escape");
        await context.setOffline(false);
        await page.getByRole("alert").scrollIntoViewIfNeeded();
        await capture(`scanner-${name}-conflict`);
      });

      test("camera", async ({ page, api, adminUrl, signInStaff, capture }) => {
        const startButton = page.getByRole("button", { name: /camera|камеру/ });
        const { id: performanceId } = await findPerformance(api);
        await openScanner(page, adminUrl, { session: await signInStaff("scanner"), performanceId });
        await startButton.click();
        await expect(page.getByRole("alert")).toBeVisible();
        await capture(`scanner-${name}-camera-error`);

        await page.evaluate(() => {
          const canvas = document.createElement("canvas");
          canvas.getContext("2d")?.fillRect(0, 0, canvas.width, canvas.height);
          navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
        });
        await startButton.click();
        await expect(page.locator("video")).toBeVisible();
        await capture(`scanner-${name}-camera`);
      });
    });
  }
});
