import { createPerformance } from "@dev/apiServer/fixtures/catalog";
import { createErrorResponse } from "@dev/apiServer/route";
import { completeSignIn } from "@dev/testing/completeSignIn";
import { renderApp } from "@dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";

const ALERT = { performanceId: "kyz-zhibek-almaty", createdAt: "2027-01-01T00:00:00Z" };

function renderSoldOutShow({ signedIn = true, seatAlerts = [] } = {}) {
  return renderApp({
    route: "Show",
    params: { showId: "kyz-zhibek" },
    signedIn,
    prepare: ({ state }) =>
      Object.assign(state, { seatAlerts, performances: [createPerformance({ isSoldOut: true })] }),
  });
}

async function pressButton(app, name) {
  await app.user.press(await screen.findByRole("button", { name }));
}

it("turns the alert on", async () => {
  const app = await renderSoldOutShow();

  await pressButton(app, "Notify me");

  expect(await screen.findByText("Alert on")).toBeOnTheScreen();
  expect(app.server.state.seatAlerts).toMatchObject([{ performanceId: ALERT.performanceId }]);
});

it("turns the alert off", async () => {
  const app = await renderSoldOutShow({ seatAlerts: [ALERT] });

  await pressButton(app, /Alert on/);

  expect(await screen.findByText("Notify me")).toBeOnTheScreen();
  expect(app.server.state.seatAlerts).toEqual([]);
});

it("turns the alert on once after a guest signs in", async () => {
  const app = await renderSoldOutShow({ signedIn: false });

  await pressButton(app, "Notify me");
  await completeSignIn(app);

  expect(await screen.findByText("Alert on")).toBeOnTheScreen();
  expect(app.server.state.seatAlerts).toHaveLength(1);
});

it("asks for notification permission when the alert is turned on", async () => {
  const app = await renderSoldOutShow();

  await pressButton(app, "Notify me");

  await waitFor(() => expect(app.services.pushService.state.requestCount).toBe(1));
});

it("gives way to Buy when seats are on sale again", async () => {
  const app = await renderSoldOutShow();
  await screen.findByText("Notify me");
  app.server.state.performances = [createPerformance()];
  app.server.override(
    "PUT /performances/:id/seat-alert",
    createErrorResponse(409, "not_sold_out", "Seats are on sale again."),
  );

  await pressButton(app, "Notify me");

  expect(await screen.findByText("Seats are on sale again.")).toBeOnTheScreen();
  expect(await screen.findByText("Buy")).toBeOnTheScreen();
});

it("is disabled offline", async () => {
  const app = await renderSoldOutShow();
  await screen.findByText("Notify me");

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Notify me" })).toBeDisabled();
});
