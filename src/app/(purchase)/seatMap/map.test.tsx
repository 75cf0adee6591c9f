import { act, fireEvent, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import Svg, { Path } from "react-native-svg";
import { createHall } from "@dev/apiServer/fixtures/catalog";
import { renderSeatMap } from "@dev/testing/purchaseSteps";
import { createHallLayout } from "@/lib/seats/hallLayout";
import { createFitCamera } from "./camera";
import * as seatPaths from "./seatPaths";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(),
}));

const phoneViewport = { width: 360, height: 480 };
/** Wide enough for the fixture hall's seats to be tapped without zooming. */
const tabletViewport = { width: 760, height: 900 };
const hidden = { includeHiddenElements: true };

function createSeats(rowCount, seatsPerRow) {
  const [seat] = createHall().seats;
  return Array.from({ length: rowCount * seatsPerRow }, (_, index) => {
    const [row, column] = [Math.floor(index / seatsPerRow), index % seatsPerRow];
    return { ...seat, seatId: `s${index}`, row: String(row + 1), x: column * 30, y: row * 36 };
  });
}

async function renderMap(viewport, seats = createHall().seats) {
  const app = await renderSeatMap({ prepare: ({ state }) => (state.halls[0].seats = seats) });
  fireEvent(await screen.findByTestId("hall-viewport"), "layout", {
    nativeEvent: { layout: viewport },
  });
  return app;
}

function tapAt(point) {
  return act(async () => fireGestureHandler(getByGestureTestId("seat-map-tap"), [point]));
}

function tapSeat(viewport, seatId) {
  const layout = createHallLayout(createHall().seats);
  const { x, y, scale } = createFitCamera(layout, viewport);
  const seat = layout.seatsById.get(seatId);
  return tapAt({ x: x + seat.x * scale, y: y + seat.y * scale });
}

it("zooms in and shows numbers instead of selecting when seats are too small", async () => {
  await renderMap(phoneViewport);
  expect(screen.queryByTestId("seat-number-stalls-6-12", hidden)).toBeNull();

  await tapSeat(phoneViewport, "stalls-6-12");

  expect(await screen.findByTestId("seat-number-stalls-6-12", hidden)).toBeTruthy();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

it("returns to the whole hall", async () => {
  const app = await renderMap(phoneViewport);
  await tapSeat(phoneViewport, "stalls-6-12");

  await app.user.press(await screen.findByRole("button", { name: "Show the whole hall" }));

  expect(screen.queryByTestId("seat-number-stalls-6-12", hidden)).toBeNull();
});

it("selects the tapped seat with haptic feedback", async () => {
  await renderMap(tabletViewport);

  await tapSeat(tabletViewport, "stalls-6-12");

  expect(await screen.findByText("Row 6, seat 12")).toBeOnTheScreen();
  expect(selectionAsync).toHaveBeenCalled();
});

it.each([
  ["stalls-2-1", "This seat is sold"],
  ["stalls-2-2", /This seat is held/],
])("explains why %s cannot be selected", async (seatId, expectedMessage) => {
  await renderMap(tabletViewport);

  await tapSeat(tabletViewport, seatId);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("does not rebuild the hall's paths when a seat is selected", async () => {
  await renderMap(tabletViewport);
  const buildSeatPaths = jest.spyOn(seatPaths, "buildSeatPaths");

  await tapSeat(tabletViewport, "stalls-6-12");
  await screen.findByText("Row 6, seat 12");

  expect(buildSeatPaths).not.toHaveBeenCalled();
});

it("dims the other prices when a price chip is selected", async () => {
  const app = await renderMap(phoneViewport);

  await app.user.press(screen.getByRole("button", { name: "8 000 ₸" }));

  expect(screen.getByTestId("seats-at-12000", hidden).props.strokeOpacity).toBeLessThan(0.5);
  expect(screen.getByTestId("seats-at-8000", hidden).props.strokeOpacity).toBe(1);
});

it("draws a zoomed hall of 10,000 seats with few nodes and screen-sized bitmaps", async () => {
  await renderMap(phoneViewport, createSeats(100, 100));

  await tapAt({ x: 180, y: 240 });

  expect((await screen.findAllByTestId(/^seat-number/, hidden)).length).toBeLessThan(150);
  expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThan(20);
  for (const { props } of screen.UNSAFE_getAllByType(Svg)) {
    expect(Math.max(props.width, props.height)).toBeLessThan(2 * phoneViewport.height);
  }
});
