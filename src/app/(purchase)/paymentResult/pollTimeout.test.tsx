import { act, screen, waitFor } from "@testing-library/react-native";
import { finishPayment, renderPayment, updateLatestOrder } from "@dev/testing/purchaseSteps";

// A file of its own: switching timers between tests would drop the query persister's pending write.
jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate"] });

function countPolls(app) {
  return app.server.getRequests("GET /orders/:id").length;
}

/** Responses are real, so each must arrive before the clock passes its request's timeout. */
async function advanceSeconds(app, secondCount) {
  for (let second = 0; second < secondCount; second += 1) {
    await Promise.all(
      app.queryClient
        .getQueryCache()
        .findAll({ fetchStatus: "fetching" })
        .map((query) => query.promise),
    );
    await act(async () => jest.advanceTimersByTime(1000));
  }
}

async function renderPendingResult() {
  const app = await renderPayment();
  await finishPayment(app);
  return app;
}

it("polls about every 3 s", async () => {
  const app = await renderPendingResult();
  const initialCount = countPolls(app);

  await advanceSeconds(app, 30);

  expect(countPolls(app) - initialCount).toBeGreaterThanOrEqual(8);
  expect(countPolls(app) - initialCount).toBeLessThanOrEqual(13);
  expect(screen.getByText("Checking your payment")).toBeOnTheScreen();
});

it("shows Failure after 60 s, with a note that the order may still confirm", async () => {
  await advanceSeconds(await renderPendingResult(), 60);

  expect(screen.getByText("Payment not confirmed")).toBeOnTheScreen();
  expect(screen.getByText(/The order may still confirm/)).toBeOnTheScreen();
});

it("polls again for Check again", async () => {
  const app = await renderPendingResult();
  await advanceSeconds(app, 60);

  await app.user.press(screen.getByRole("button", { name: "Check again" }));
  expect(screen.getByText("Checking your payment")).toBeOnTheScreen();

  updateLatestOrder(app, { status: "paid" });
  await advanceSeconds(app, 5);
  await waitFor(() => expect(screen.getByText("Payment successful")).toBeOnTheScreen());
});
