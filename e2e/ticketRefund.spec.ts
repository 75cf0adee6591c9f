import { expect } from "@playwright/test";
import type { Performance } from "@/lib/api/generated/types.gen";
import { test } from "./support/ticketFixtures";

const HOUR_MS = 60 * 60 * 1000;

test.use({ serverName: "refund-deadline" });

test("acceptance 8: a refund completes at 80 hours and is disabled at 70 hours", async ({
  page,
  api,
  openPurchase,
  advanceClock,
}) => {
  const performance = await api.get<Performance>("/performances/abai-almaty-1");
  const refundButton = page.getByRole("button", { name: "Request refund" });
  await advanceClock(Date.parse(performance.startsAt) - 80 * HOUR_MS - Date.now());
  const { order, viewer } = await openPurchase(performance.id);

  await refundButton.tap();
  const response = page.waitForResponse(`**/orders/${order.id}/refund`);
  await page.getByRole("button", { name: /^Refund .*₸$/ }).tap();
  expect(await (await response).json()).toMatchObject({ status: "refund_requested" });

  await advanceClock(0);
  await expect(page.getByText(/was sent back to your card/).first()).toBeVisible({
    timeout: 20_000,
  });
  expect(await api.get(`/orders/${order.id}`, viewer)).toMatchObject({ status: "refunded" });

  await advanceClock(10 * HOUR_MS);
  await openPurchase(performance.id);
  await expect(page.getByRole("button", { name: "Contact support" })).toBeDisabled();
});
