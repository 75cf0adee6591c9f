/** @jest-environment ./dev/testing/moscowEnvironment.js */
import { screen, waitFor } from "@testing-library/react-native";
import { getVenueTimeInHours } from "@dev/apiServer/fixtures/dates";
import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { createErrorResponse } from "@dev/apiServer/route";
import { renderTicketDetail } from "@dev/testing/renderTicketDetail";

const HOUR_MS = 60 * 60 * 1000;

const getRefundButton = () => screen.getByRole("button", { name: "Request refund" });
const getSupportButton = () => screen.getByRole("button", { name: "Contact support" });

function renderHoursBeforeStart(hourCount, performance = {}) {
  const startsAt = getVenueTimeInHours(hourCount);
  return renderTicketDetail(createTickets({ performance: { startsAt, ...performance } }));
}

async function confirmRefund(app) {
  await app.user.press(getRefundButton());
  await app.user.press(screen.getByRole("button", { name: /^Refund 16\s000\s₸$/ }));
}

afterEach(() => jest.spyOn(Date, "now").mockRestore());

describe("a Bishkek performance on a phone in Moscow time", () => {
  const performance = { cityId: "bishkek", startsAt: "2027-03-06T19:00:00+06:00" };

  function setSecondsBeforeStart(seconds) {
    jest.spyOn(Date, "now").mockReturnValue(Date.parse(performance.startsAt) - seconds * 1000);
  }

  it("shows the start and the deadline in Bishkek time", async () => {
    setSecondsBeforeStart(300_000);
    await renderTicketDetail(createTickets({ performance }));

    expect(new Date(performance.startsAt).getHours()).toBe(16);
    expect(screen.getByText("Sat 6 March, 19:00")).toBeOnTheScreen();
    expect(screen.getByText("Full refund until 3 March, 19:00")).toBeOnTheScreen();
  });

  it("is refundable 259,200 s before the start and not one second later", async () => {
    setSecondsBeforeStart(259_200);
    await renderTicketDetail(createTickets({ performance }));
    expect(getRefundButton()).toBeEnabled();

    setSecondsBeforeStart(259_199);

    await waitFor(() => expect(getSupportButton()).toBeDisabled());
  });
});

it("follows the server's clock when the phone's is behind", async () => {
  const app = await renderHoursBeforeStart(80);
  app.server.state.clockOffsetMs = 10 * HOUR_MS;

  await app.queryClient.invalidateQueries();

  await waitFor(() => expect(getSupportButton()).toBeDisabled());
});

it("names every ticket and the amount before sending the request", async () => {
  const app = await renderHoursBeforeStart(80);

  await app.user.press(getRefundButton());

  expect(screen.getAllByText(/^8\s000\s₸$/)).toHaveLength(2);
  expect(screen.getByText("Stalls, row 6, seat 13")).toBeOnTheScreen();
  expect(screen.getByText(/^16\s000\s₸$/)).toBeOnTheScreen();
  expect(app.server.getRequests("POST /orders/:id/refund")).toHaveLength(0);
});

it("shows the refund's progress until it completes", async () => {
  const app = await renderHoursBeforeStart(80);
  await confirmRefund(app);
  await screen.findByLabelText("Step 2 of 3: Processing");
  await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));

  app.server.state.tickets = createTickets({
    order: { status: "refunded" },
    ticket: { status: "refunded" },
  });

  expect(await screen.findByText("Refunded", {}, { timeout: 20_000 })).toBeOnTheScreen();
});

it("shows the server's reason for a refused refund", async () => {
  const app = await renderHoursBeforeStart(80);
  app.server.override(
    "POST /orders/:id/refund",
    createErrorResponse(409, "ticket_used", "A ticket from this order has been used."),
  );

  await confirmRefund(app);

  expect(await screen.findByText("A ticket from this order has been used.")).toBeOnTheScreen();
});

it("closes the confirmation when a refund was accepted but its response was lost", async () => {
  const app = await renderHoursBeforeStart(80);
  app.server.override("POST /orders/:id/refund", (_request, state) => {
    state.tickets = createTickets({ order: { status: "refund_requested" } });
    return { status: 504 };
  });

  await confirmRefund(app);

  await waitFor(() => expect(screen.queryByText("Refund this order?")).not.toBeOnTheScreen());
});

it("offers a prefilled support request inside 72 hours", async () => {
  const app = await renderHoursBeforeStart(70);

  await app.user.press(screen.getByText("Write to us"));

  expect(app.getRoute()).toEqual({
    name: "NewSupportThread",
    params: { topic: "refund", orderId: "order-1" },
  });
});

it("allows a refund inside 72 hours when the performance is cancelled", async () => {
  await renderHoursBeforeStart(2, { status: "cancelled" });

  expect(getRefundButton()).toBeEnabled();
});

it("disables the refund while offline", async () => {
  const app = await renderHoursBeforeStart(80);

  await app.setOnline(false);

  expect(getRefundButton()).toBeDisabled();
});
