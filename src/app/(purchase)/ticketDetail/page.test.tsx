import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { getVenueTimeInDays } from "@dev/apiServer/fixtures/dates";
import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { renderApp } from "@dev/testing/renderApp";
import { renderTicketDetail } from "@dev/testing/renderTicketDetail";

const queryQrCode = () => screen.queryByRole("img", { name: "Ticket QR code" });
const getButton = (name) => screen.getByRole("button", { name });

it("shows the QR code, seat, hall, age rating and status", async () => {
  const tickets = createTickets({ seatCount: 1 });
  await renderTicketDetail(tickets);

  expect(screen.UNSAFE_getByType(QRCode).props).toEqual({ value: tickets[0].qrPayload, size: 220 });
  expect(screen.getByLabelText("Seat 12")).toBeOnTheScreen();
  for (const text of ["Valid", "K7M4-9212", "Almaty time · 12+", /Main hall · 43 Abay Ave/])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

function swipeToSecondTicket() {
  fireEvent.scroll(screen.getByTestId("ticket-pager"), {
    nativeEvent: { contentOffset: { x: Dimensions.get("window").width } },
  });
}

it("moves to the next ticket on a swipe", async () => {
  await renderTicketDetail(createTickets());

  swipeToSecondTicket();

  expect(screen.getByText("K7M4-9213")).toBeOnTheScreen();
  expect(screen.queryByText("K7M4-9212")).toBeNull();
});

it("announces the ticket's position to screen readers", async () => {
  await renderTicketDetail(createTickets());

  swipeToSecondTicket();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Ticket 2 of 2");
});

it("opens on the requested ticket", async () => {
  await renderTicketDetail(createTickets(), "order-1-13");

  expect(screen.getByText("K7M4-9213")).toBeOnTheScreen();
});

describe("states", () => {
  const refunded = { ticket: { status: "refunded" } };

  it.each([
    ["Used", { ticket: { status: "used", scannedAt: "2027-03-06T18:42:00+05:00" } }, /18:42/],
    ["Refund in progress", { order: { status: "refund_requested" } }, /16\s000\s₸ is on its way/],
    ["Refunded", { ...refunded, order: { status: "refunded" } }, /16\s000\s₸ was sent back/],
    ["Cancelled", { performance: { status: "cancelled" } }, /You can get a full refund/],
    ["Invitation withdrawn", { ...refunded, order: { kind: "invitation" } }, /no longer works/],
  ])("%s replaces the QR code with an explanation", async (label, options, explanation) => {
    await renderTicketDetail(createTickets(options));

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(queryQrCode()).toBeNull();
    expect(screen.queryByText("Send as PDF")).toBeNull();
  });

  it("keeps the QR code of a rescheduled ticket and shows both times", async () => {
    const performance = {
      status: "rescheduled",
      startsAt: getVenueTimeInDays(10, "20:15"),
      previousStartsAt: "2027-03-06T19:00:00+05:00",
    };
    await renderTicketDetail(createTickets({ performance }));

    expect(screen.getByText(/^\w+ \d+ \w+, 20:15$/)).toBeOnTheScreen();
    expect(screen.getByText("Was Sat 6 March, 19:00")).toBeOnTheScreen();
    expect(queryQrCode()).toBeOnTheScreen();
  });

  it("offers no refund for an invitation", async () => {
    await renderTicketDetail(createTickets({ order: { kind: "invitation", totalKzt: 0 } }));

    expect(screen.getByText("Invitation")).toBeOnTheScreen();
    expect(screen.queryByText("Request refund")).toBeNull();
  });

  it("reports an order that the viewer does not have", async () => {
    await renderApp({ route: "TicketDetail", params: { orderId: "unknown" }, signedIn: true });

    expect(await screen.findByText("Ticket not found")).toBeOnTheScreen();
  });

  it("asks a guest to sign in", async () => {
    await renderApp({ route: "TicketDetail", params: { orderId: "order-1" } });

    expect(await screen.findByText("Your tickets live here")).toBeOnTheScreen();
  });
});

describe("scan mode", () => {
  it("ends when the screen loses focus", async () => {
    const app = await renderTicketDetail(createTickets());
    await waitFor(() => expect(app.services.display.isScanModeEnabled).toBe(true));

    await app.navigate("Show", { showId: "kyz-zhibek" });

    expect(app.services.display.isScanModeEnabled).toBe(false);
  });

  it("pauses while the app is in the background", async () => {
    const app = await renderTicketDetail(createTickets());

    await app.setAppState("background");
    expect(app.services.display.isScanModeEnabled).toBe(false);
    await app.setAppState("active");

    expect(app.services.display.isScanModeEnabled).toBe(true);
  });

  it("stays off for a ticket without a QR code", async () => {
    const app = await renderTicketDetail(createTickets({ ticket: { status: "used" } }));

    expect(app.services.display.isScanModeEnabled).toBe(false);
  });
});

describe("PDF", () => {
  it.each([
    [/^Send as PDF/, "sharedDocuments"],
    ["Print", "printedDocuments"],
  ])("%s exports only the visible seat, offline too", async (name, records) => {
    const app = await renderTicketDetail(createTickets(), "order-1-13");
    await app.setOnline(false);

    await app.user.press(getButton(name));

    await waitFor(() => expect(app.services.sharing[records]).toHaveLength(1));
    expect(app.services.sharing[records][0].html).toContain("K7M4-9213");
    expect(app.services.sharing[records][0].html).not.toContain("K7M4-9212");
  });

  it("reports a failed export", async () => {
    const app = await renderTicketDetail(createTickets());
    app.services.sharing.sharePdf = () => Promise.reject(new Error("Disk full"));

    await app.user.press(getButton(/^Send as PDF/));

    expect(await screen.findByText("Couldn't prepare the ticket. Try again.")).toBeOnTheScreen();
  });
});

describe("Replace QR code", () => {
  it("shows the new code after confirmation", async () => {
    const app = await renderTicketDetail(createTickets());

    await app.user.press(getButton(/^Replace QR code/));
    await app.user.press(getButton("Replace"));

    await screen.findByText("The ticket has a new QR code");
    expect(screen.getByText(app.server.state.tickets[0].code)).toBeOnTheScreen();
    expect(screen.queryByText("K7M4-9212")).toBeNull();
  });

  it("sends nothing when the confirmation is cancelled", async () => {
    const app = await renderTicketDetail(createTickets());

    await app.user.press(getButton(/^Replace QR code/));
    await app.user.press(getButton("Cancel"));

    expect(app.server.getRequests("POST /tickets/:id/replace-codes")).toHaveLength(0);
  });

  it("is disabled offline", async () => {
    const app = await renderTicketDetail(createTickets());

    await app.setOnline(false);

    expect(getButton("Replace QR code, You're offline")).toBeDisabled();
  });
});

it("fills the calendar form with the instant and the venue's address", async () => {
  const performance = { cityId: "bishkek", startsAt: "2099-03-06T19:00:00+06:00" };
  const app = await renderTicketDetail(createTickets({ seatCount: 1, performance }));

  await app.user.press(getButton("Add to calendar"));

  expect(app.services.calendar.events).toEqual([
    {
      title: "Kyz Zhibek",
      startDate: new Date("2099-03-06T13:00:00Z"),
      endDate: new Date("2099-03-06T15:20:00Z"),
      location: "Festival Stage, 43 Abay Ave, Bishkek",
      notes: "Main hall\nStalls, row 6, seat 12",
    },
  ]);
});
