import { act, screen, waitFor } from "@testing-library/react-native";
import { getVenueTimeInDays, getVenueTimeInHours } from "@dev/apiServer/fixtures/dates";
import { createSeatState } from "@dev/apiServer/fixtures/purchases";
import { createErrorResponse } from "@dev/apiServer/route";
import { completeSignIn } from "@dev/testing/completeSignIn";
import {
  pressContinue,
  renderCheckout,
  renderSeatMap,
  SEAT_MAP_ROUTE,
  selectSeatsInList,
} from "@dev/testing/purchaseSteps";
import { setFontScale } from "@dev/testing/setFontScale";

function refreshAvailability(app) {
  return act(() => app.queryClient.invalidateQueries());
}

describe("selection", () => {
  it("shows the count and total of the selected seats", async () => {
    const app = await renderSeatMap();
    await selectSeatsInList(app, 6, [12, 13]);

    expect(screen.getByText("2 of 6")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue · 16 000 ₸" })).toBeEnabled();
  });

  it("shows the total without a separator at 200% text", async () => {
    setFontScale(2);
    const app = await renderSeatMap();
    await selectSeatsInList(app, 6, [12, 13]);

    expect(screen.getByRole("button", { name: "Continue 16 000 ₸" })).toBeOnTheScreen();
  });

  it("refuses a seventh seat with a limit message", async () => {
    const app = await renderSeatMap();
    await selectSeatsInList(app, 6, [1, 2, 3, 4, 5, 6, 7]);

    expect(screen.getByText("You can choose up to 6 seats per order")).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: /seat 7,/ })).not.toBeChecked();
  });

  it("deselects a seat from its chip", async () => {
    const app = await renderSeatMap();
    await selectSeatsInList(app, 6, [12]);

    await app.user.press(screen.getByRole("button", { name: "Remove Stalls, row 6, seat 12" }));

    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("lists only free seats", async () => {
    const app = await renderSeatMap();
    await selectSeatsInList(app, 2, []);

    expect(screen.getAllByRole("checkbox")).toHaveLength(12);
  });

  it("says when the list has no free seat", async () => {
    const app = await renderSeatMap({
      prepare({ state }) {
        state.purchases.seatStates = state.halls[0].seats.map(({ seatId }) =>
          createSeatState({ seatId }),
        );
      },
    });

    await app.user.press(await screen.findByRole("button", { name: "Show seats as a list" }));

    expect(screen.getByText("No free seats here")).toBeOnTheScreen();
  });

  it("removes and announces only the selected seat that someone takes", async () => {
    const app = await renderSeatMap();
    await selectSeatsInList(app, 6, [12, 13]);

    app.server.state.purchases.seatStates.push(createSeatState({ seatId: "stalls-6-12" }));

    expect(await screen.findByText("Seat no longer available Row 6, seat 12")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue · 8 000 ₸" })).toBeOnTheScreen();
  });

  it("keeps the viewer's own held seats selected after a restart", async () => {
    const app = await renderCheckout();
    const { holds, seatStates } = app.server.state.purchases;
    const [{ seatIds, expiresAt }] = holds;
    seatStates.push(
      ...seatIds.map((seatId) =>
        createSeatState({ seatId, state: "held", holdExpiresAt: expiresAt }),
      ),
    );

    await refreshAvailability(await app.restart(SEAT_MAP_ROUTE));

    expect(await screen.findByText("2 of 6")).toBeOnTheScreen();
  });
});

describe("Continue", () => {
  async function continueWithResponse(response) {
    const app = await renderSeatMap();
    await selectSeatsInList(app, 6, [12, 13]);
    const restoreRoute = app.server.override("POST /holds", response);
    await pressContinue(app);
    return { app, restoreRoute };
  }

  it("holds a guest's selection once, after sign-in", async () => {
    const app = await renderSeatMap({ signedIn: false });
    await selectSeatsInList(app, 6, [12, 13]);
    await pressContinue(app);

    await completeSignIn(app);

    await waitFor(() => expect(app.getRoute().name).toBe("Checkout"));
    expect(app.server.getRequests("POST /holds")).toMatchObject([
      { body: { seatIds: ["stalls-6-12", "stalls-6-13"] } },
    ]);
  });

  it("drops the taken seat and refreshes the map on 409", async () => {
    await continueWithResponse((_request, state) => {
      state.purchases.seatStates.push(createSeatState({ seatId: "stalls-6-1" }));
      return createErrorResponse(409, "seat_unavailable", "Taken", { seatIds: ["stalls-6-12"] });
    });

    expect(await screen.findByText(/^Seat no longer available/)).toBeOnTheScreen();
    expect(screen.getByText("1 of 6")).toBeOnTheScreen();
    expect(await screen.findByText("13 free seats", {}, { timeout: 3000 })).toBeOnTheScreen();
  });

  it("is disabled for the Retry-After of a 429", async () => {
    const response = createErrorResponse(429, "rate_limited", "Too many attempts.");
    await continueWithResponse({ ...response, headers: { "retry-after": "600" } });

    expect(await screen.findByText("Too many attempts.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Continue/ })).toBeDisabled();
  });

  it("can be repeated after a 503", async () => {
    const { app, restoreRoute } = await continueWithResponse({ status: 503 });
    await screen.findByText(/Sahna is busy right now/);

    restoreRoute();
    await pressContinue(app);

    await waitFor(() => expect(app.getRoute().name).toBe("Checkout"));
  });

  it("is disabled while offline", async () => {
    const app = await renderSeatMap();
    await selectSeatsInList(app, 6, [12]);

    await app.setOnline(false);

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Continue/ })).toBeDisabled();
  });
});

describe("Find best seats", () => {
  async function findSeats(count, freeSeatIds) {
    const app = await renderSeatMap({
      prepare: ({ state }) => {
        const soldSeats = state.halls[0].seats.filter(
          ({ seatId }) => !freeSeatIds.includes(seatId),
        );
        state.purchases.seatStates = soldSeats.map(({ seatId }) => createSeatState({ seatId }));
      },
    });
    await app.user.press(await screen.findByRole("button", { name: "Find best seats" }));
    await app.user.press(screen.getByRole("tab", { name: String(count) }));
    await app.user.press(screen.getByRole("button", { name: "Find seats" }));
    return app;
  }

  it("selects seats side by side", async () => {
    await findSeats(2, ["stalls-1-1", "stalls-5-3", "stalls-5-4"]);

    expect(screen.getByText("Row 5, seat 3")).toBeOnTheScreen();
    expect(screen.getByText("Row 5, seat 4")).toBeOnTheScreen();
  });

  it("offers the closest split before selecting it", async () => {
    const app = await findSeats(3, ["stalls-4-3", "stalls-5-3", "stalls-5-4"]);
    expect(screen.getByText(/There aren't enough seats side by side/)).toBeOnTheScreen();

    await app.user.press(screen.getByRole("button", { name: "Choose these seats" }));

    expect(screen.getByText("3 of 6")).toBeOnTheScreen();
  });

  it("returns from a split to the same search", async () => {
    const app = await findSeats(3, ["stalls-4-3", "stalls-5-3", "stalls-5-4"]);

    await app.user.press(screen.getByRole("button", { name: "Change the search" }));

    expect(screen.getByRole("tab", { name: "3" })).toBeSelected();
  });

  it("says when too few seats are free", async () => {
    await findSeats(2, ["stalls-1-1"]);

    expect(screen.getByText(/Not enough free seats/)).toBeOnTheScreen();
  });
});

describe("without a map", () => {
  it.each([
    ["Sales haven't opened yet", { salesOpenAt: getVenueTimeInDays(2) }],
    ["Sales have closed", { startsAt: getVenueTimeInHours(-1) }],
    ["This performance is cancelled", { status: "cancelled" }],
    ["Sold out", { isSoldOut: true }],
  ])("shows %j", async (expectedTitle, changes) => {
    await renderSeatMap({ prepare: ({ state }) => Object.assign(state.performances[0], changes) });

    expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });

  it("subscribes to freed seats when sold out", async () => {
    const app = await renderSeatMap({
      prepare: ({ state }) => (state.performances[0].isSoldOut = true),
    });

    await app.user.press(await screen.findByRole("button", { name: "Notify me" }));

    await waitFor(() =>
      expect(app.server.getRequests("PUT /performances/:id/seat-alert")).toHaveLength(1),
    );
  });

  it("shows the offline state", async () => {
    await renderSeatMap({ offline: true });

    expect(await screen.findByRole("heading", { name: "You're offline" })).toBeOnTheScreen();
  });

  it("retries after a 503", async () => {
    let restoreRoute;
    const app = await renderSeatMap({
      prepare: (server) => (restoreRoute = server.override("GET /halls/:id", { status: 503 })),
    });
    await screen.findByText("Sahna is busy right now");

    restoreRoute();
    await app.user.press(screen.getByRole("button", { name: "Try again" }));

    expect(await screen.findByText("Choose up to 6 seats")).toBeOnTheScreen();
  });
});
