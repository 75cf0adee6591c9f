import { createProfile } from "@dev/apiServer/fixtures/profile";
import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { planReminders } from "./planReminders";

const STARTS_AT = "2027-03-06T19:00:00+06:00";

function planFor(tickets, overrides = {}) {
  const now = Date.parse("2027-03-01T00:00:00Z");
  return planReminders({ tickets, profile: createProfile(), language: "en", now, ...overrides });
}

function createOrder(options = {}) {
  return createTickets({
    ...options,
    performance: { startsAt: STARTS_AT, ...options.performance },
  });
}

it("reminds a day and two hours before the start, once per order", () => {
  const reminders = planFor(createOrder({ seatCount: 4 }));

  expect(reminders).toMatchObject([
    { title: "Tomorrow: Kyz Zhibek", fireAt: Date.parse("2027-03-05T19:00:00+06:00") },
    { title: "In two hours: Kyz Zhibek", fireAt: Date.parse("2027-03-06T17:00:00+06:00") },
  ]);
});

it("names the venue's time in the given language", () => {
  const [reminder] = planFor(createOrder(), { language: "kk" });

  expect(reminder.body).toMatch(/^19:00 · .*Билетті ашу/);
});

it("omits a reminder whose time has passed", () => {
  const now = Date.parse("2027-03-06T12:00:00+06:00");

  expect(planFor(createOrder(), { now })).toMatchObject([{ title: "In two hours: Kyz Zhibek" }]);
});

it.each([
  ["a requested refund", { order: { status: "refund_requested" } }],
  ["a completed refund", { order: { status: "refunded" }, ticket: { status: "refunded" } }],
  ["a cancelled performance", { performance: { status: "cancelled" } }],
  ["used tickets", { ticket: { status: "used" } }],
])("plans nothing for %s", (_description, options) => {
  expect(planFor(createOrder(options))).toEqual([]);
});

it("plans nothing when the topic is off", () => {
  expect(
    planFor(createOrder(), { profile: createProfile({ notifyTopics: ["new_shows"] }) }),
  ).toEqual([]);
});

it("keeps the 60 soonest", () => {
  const tickets = Array.from({ length: 31 }, (_, index) => 31 - index).flatMap((day) =>
    createOrder({
      orderId: `may-${day}`,
      performance: { startsAt: `2027-05-${String(day).padStart(2, "0")}T19:00:00+05:00` },
    }),
  );

  const orderIds = planFor(tickets).map(({ orderId }) => orderId);

  expect(orderIds).toHaveLength(60);
  expect(orderIds).not.toContain("may-31");
});
