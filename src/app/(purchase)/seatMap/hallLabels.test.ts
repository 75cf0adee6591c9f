import { createHall } from "@dev/apiServer/fixtures/catalog";
import { createHallLayout } from "@/lib/seats/hallLayout";
import { createHallLabels } from "./hallLabels";

function listTexts(seats, scale) {
  const layout = createHallLayout(seats);
  const region = { x: 0, y: 0, width: layout.width, height: layout.height };
  return createHallLabels(layout, { scale, region, stageText: "STAGE" }).map(({ text }) => text);
}

const rowSeats = createHall().seats.filter((seat) => seat.row === "4");

it("labels the stage, the section and both ends of a row", () => {
  expect(listTexts(rowSeats, 0.5)).toEqual(["STAGE", "STALLS", "4", "4"]);
});

it("repeats a row's label in its aisle when zoomed in", () => {
  expect(listTexts(rowSeats, 1.4)).toEqual(["STAGE", "STALLS", "4", "4", "4"]);
});

it("omits row labels that would cover a neighbouring section's seats", () => {
  const sideSeats = rowSeats.map((seat) => ({
    ...seat,
    section: "Box",
    row: "9",
    x: seat.x + 460,
  }));

  expect(listTexts([...rowSeats, ...sideSeats], 0.3)).toEqual(["STAGE", "STALLS", "BOX", "4", "9"]);
});
