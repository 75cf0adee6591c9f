import { createTickets } from "@dev/apiServer/fixtures/tickets";
import {
  getOrderState,
  getRefundAvailability,
  groupTicketsByOrder,
  splitOrdersByTime,
} from "./ticketOrders";

const startsAt = "2027-03-06T19:00:00+06:00";
const startTime = Date.parse(startsAt);
const MINUTE_MS = 60_000;

function createOrder(options = {}) {
  const performance = { startsAt, ...options.performance };
  return groupTicketsByOrder(createTickets({ ...options, performance }))[0];
}

function createOrderOn(day, options = {}) {
  const performance = { startsAt: `2027-03-${day}T19:00:00+06:00` };
  return createOrder({ orderId: day, performance, ...options });
}

describe("getRefundAvailability", () => {
  it.each([
    [259_200, "allowed"],
    [259_199, "deadlinePassed"],
  ])("%d s before the start is %s", (seconds, expected) => {
    expect(getRefundAvailability(createOrder(), startTime - seconds * 1000)).toBe(expected);
  });

  it("allows a cancelled performance after its start", () => {
    const order = createOrder({ performance: { status: "cancelled" } });

    expect(getRefundAvailability(order, startTime + MINUTE_MS)).toBe("allowed");
  });

  it("refuses an order with one used ticket", () => {
    const order = createOrder();
    order.tickets[1].status = "used";

    expect(getRefundAvailability(order, 0)).toBe("ticketUsed");
  });

  it.each([{ kind: "invitation" }, { status: "refund_requested" }, { status: "refunded" }])(
    "does not apply to an order with %j",
    (order) => {
      expect(getRefundAvailability(createOrder({ order }), 0)).toBe("notApplicable");
    },
  );
});

describe("splitOrdersByTime", () => {
  it("sorts upcoming orders soonest first and past orders latest first", () => {
    const orders = ["20", "01", "10", "03"].map((day) => createOrderOn(day));

    const { upcoming, past } = splitOrdersByTime(orders, startTime);

    expect(upcoming.map(({ id }) => id)).toEqual(["10", "20"]);
    expect(past.map(({ id }) => id)).toEqual(["03", "01"]);
  });

  it("keeps an order upcoming until its performance ends", () => {
    const orders = [createOrder({ show: { durationMin: 140 } })];

    expect(splitOrdersByTime(orders, startTime + 139 * MINUTE_MS).upcoming).toEqual(orders);
    expect(splitOrdersByTime(orders, startTime + 140 * MINUTE_MS).past).toEqual(orders);
  });

  it("lists a refunded order as past", () => {
    const orders = [createOrderOn("20", { order: { status: "refunded" } })];

    expect(splitOrdersByTime(orders, startTime).past).toEqual(orders);
  });
});

it("reports an order as valid while one of its tickets is unused", () => {
  const order = createOrder();
  order.tickets[0].status = "used";

  expect(getOrderState(order, startTime)).toBe("valid");
});

it("sorts an order's tickets by seat number", () => {
  const tickets = ["12a", "9", "12"].flatMap((label) =>
    createTickets({ seatCount: 1, ticket: { label } }),
  );

  const [order] = groupTicketsByOrder(tickets);

  expect(order.tickets.map(({ label }) => label)).toEqual(["9", "12", "12a"]);
});
