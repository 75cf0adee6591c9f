import { getVenueTimeInDays } from "@dev/apiServer/fixtures/dates";
import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { renderApp } from "@dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";
import { signOut } from "@/store/sessionThunks";

async function renderWithReminders() {
  const app = await renderApp({
    route: "NotificationSettings",
    signedIn: true,
    prepare: (server) => (server.state.tickets = createTickets()),
  });
  const pushState = app.services.pushService.state;
  await waitFor(() => expect(pushState.reminders).toHaveLength(2));
  return { app, pushState };
}

async function returnToForeground(app) {
  await app.setAppState("background");
  await app.setAppState("active");
}

it("follows a reschedule", async () => {
  const { app, pushState } = await renderWithReminders();
  const startsAt = getVenueTimeInDays(20, "18:30");
  app.server.state.tickets = createTickets({ performance: { startsAt, status: "rescheduled" } });

  await returnToForeground(app);

  await waitFor(() =>
    expect(pushState.reminders[0].fireAt).toBe(Date.parse(startsAt) - 86_400_000),
  );
});

it("follows a refund", async () => {
  const { app, pushState } = await renderWithReminders();
  app.server.state.tickets = createTickets({ order: { status: "refund_requested" } });

  await returnToForeground(app);

  await waitFor(() => expect(pushState.reminders).toEqual([]));
});

it("follows the toggle", async () => {
  const { app, pushState } = await renderWithReminders();

  await app.user.press(await screen.findByRole("switch", { name: "Ticket reminders" }));

  await waitFor(() => expect(pushState.reminders).toEqual([]));
});

it("clears the reminders on sign-out", async () => {
  const { app, pushState } = await renderWithReminders();

  await app.store.dispatch(signOut());

  expect(pushState).toMatchObject({ reminders: [], isRegistered: false });
});

it("schedules from the stored tickets after an offline start", async () => {
  const { app, pushState } = await renderWithReminders();
  pushState.reminders = [];

  await app.restart({ offline: true });

  await waitFor(() => expect(pushState.reminders).toHaveLength(2));
});
