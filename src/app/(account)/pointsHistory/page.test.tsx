import { createPointsEntry } from "@dev/apiServer/fixtures/rewards";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

function renderPointsHistory(pointsEntries) {
  return renderApp({
    route: "PointsHistory",
    signedIn: true,
    prepare: (server) => (server.state.pointsEntries = pointsEntries),
  });
}

it("shows an entry's points, show and date", async () => {
  await renderPointsHistory([createPointsEntry({ reason: "ticket", points: 80 })]);

  expect(await screen.findByText("+80")).toBeOnTheScreen();
  expect(screen.getByText("Kyz Zhibek")).toBeOnTheScreen();
  expect(screen.getByText("5 December 2026")).toBeOnTheScreen();
});

it("shows a refund as negative points", async () => {
  await renderPointsHistory([createPointsEntry({ reason: "ticket_refund", points: -80 })]);

  expect(await screen.findByText("Ticket refund")).toBeOnTheScreen();
  expect(screen.getByText("−80")).toBeOnTheScreen();
});

it("explains how to earn points when there are none", async () => {
  await renderPointsHistory([]);

  expect(await screen.findByText("No points yet")).toBeOnTheScreen();
  expect(screen.getByText("How to earn points")).toBeOnTheScreen();
});

it("asks a guest to sign in", async () => {
  await renderApp({ route: "PointsHistory" });

  expect(await screen.findByText("Sign in to see your points")).toBeOnTheScreen();
});

it("offers a retry when loading fails", async () => {
  await renderApp({
    route: "PointsHistory",
    signedIn: true,
    prepare: (server) => server.override("GET /me/points", { status: 503 }),
  });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
