import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import type { PaymentOutcome } from "@/app/(purchase)/paymentResult/paymentOutcome";
import type { Order } from "@/lib/api/generated/types.gen";
import { describeAppVariants, test } from "../support/scenarios";
import { editResponses } from "../support/screenStates";

const orderChangesByOutcome = {
  seats_unavailable: {
    status: "failed",
    failureReason: "seats_unavailable",
    refundStatus: "pending",
  },
  paid_too_late: { status: "expired", failureReason: "paid_too_late", refundStatus: "completed" },
  performance_cancelled: {
    status: "failed",
    failureReason: "performance_cancelled",
    refundStatus: "pending",
  },
  account_deleted: {
    status: "failed",
    failureReason: "account_deleted",
    refundStatus: "completed",
  },
  refunded: { status: "refunded", refundStatus: "completed" },
  expired: { status: "expired" },
} satisfies Partial<Record<PaymentOutcome, Partial<Order>>>;

const outcomes = Object.keys(orderChangesByOutcome) as (keyof typeof orderChangesByOutcome)[];

describeAppVariants(() => {
  for (const outcome of outcomes) {
    test(
      outcome,
      async ({ page, t, signInViewer, buyTickets, openApp, openScreen, setOffline, capture }) => {
        const viewer = await signInViewer();
        const order = await buyTickets({ viewer, seatCount: 1 });
        await editResponses(page, /^\/orders\//, (name, value) =>
          name === "" ? { ...order, ...orderChangesByOutcome[outcome] } : value,
        );
        await openApp({ city: "almaty", viewer });
        await openScreen("PaymentResult", { orderId: order.id });
        await expect(page.getByText(t(`checkout:outcomes.${outcome}.message`))).toBeVisible();
        // One outcome also shows the offline banner.
        await setOffline(outcome === "expired");
        await capture(`payment-${outcome.replaceAll("_", "-")}`);
      },
    );
  }

  test("unknown order", async ({ page, t, testViewer, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty", viewer: testViewer });
    await openScreen("PaymentResult", { orderId: randomUUID() });
    await expect(page.getByText(t("checkout:notFound.title"))).toBeVisible();
    await capture("payment-not-found");
  });

  test("signed out", async ({ page, t, openApp, openScreen, capture }) => {
    await openApp({ city: "almaty" });
    await openScreen("PaymentResult", { orderId: "unknown" });
    await expect(page.getByText(t("checkout:signedOut.title"))).toBeVisible();
    await capture("payment-signed-out");
  });
});
