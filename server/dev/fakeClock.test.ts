import { expect, it } from "vitest";
import { createFakeClock } from "./fakeClock.ts";

it("moves a frozen clock by exactly the advanced duration", () => {
  const clock = createFakeClock({ frozenAt: new Date("2027-03-01T10:00:00Z") });

  clock.advance(1500);

  expect(clock.now()).toEqual(new Date("2027-03-01T10:00:01.500Z"));
});

it("runs from the time that was set", () => {
  const clock = createFakeClock();

  clock.setTime(new Date("2040-06-01T00:00:00Z"));

  expect(clock.now().toISOString()).toMatch(/^2040-06-01T00:00/);
});
