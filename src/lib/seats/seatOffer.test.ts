import { createHall } from "@dev/apiServer/fixtures/catalog";
import { createSeatOffer } from "./seatOffer";

const { seats } = createHall();
const [seat] = seats;
const priceByZone = { A: 12000, B: 8000, C: 8000, unused: 500 };
const ownHold = { seatIds: [seat.seatId], expiresAt: "2027-03-06T10:10:00.000Z" };

function getStatusWhenHeldUntil(holdExpiresAt) {
  const seatStates = [{ seatId: seat.seatId, state: "held", holdExpiresAt }];
  return createSeatOffer({ seats, priceByZone, seatStates, ownHold }).getStatus(seat);
}

it("lists the hall's distinct prices, highest first", () => {
  expect(createSeatOffer({ seats, priceByZone, seatStates: [] }).prices).toEqual([12000, 8000]);
});

it("treats a seat in the viewer's own hold as free", () => {
  expect(getStatusWhenHeldUntil(ownHold.expiresAt)).toBe("free");
});

it("treats another viewer's later hold on that seat as held", () => {
  expect(getStatusWhenHeldUntil("2027-03-06T10:21:00.000Z")).toBe("held");
});

it("treats a seat whose zone has no price as sold", () => {
  expect(createSeatOffer({ seats, priceByZone: {}, seatStates: [] }).getStatus(seat)).toBe("sold");
});
