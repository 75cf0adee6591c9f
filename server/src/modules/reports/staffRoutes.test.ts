import { describe, expect, it } from "vitest";
import { createInvitation } from "../../../test/boxOffice.ts";
import { checkInTicket } from "../../../test/checkIns.ts";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import { createCity, createPerformance, createShow, createStaff } from "../../../test/factories.ts";
import { createPaidOrder } from "../../../test/purchases.ts";
import { getReport, TEST_PERIOD } from "../../../test/reports.ts";
import { castVote, refundOrder, withdrawVote } from "../../../test/votes.ts";
import { shows } from "../../db/schema/catalog.ts";

/** Two sold tickets of which one is scanned, one invitation and one refunded ticket. */
async function createPerformanceWithSales(app: TestApp) {
  const { performance, tickets } = await createPaidOrder(app, { seatIds: ["s1", "s2"] });
  await checkInTicket(app, tickets[0]!);
  await createInvitation(app, { performance, seatIds: ["s3"] });
  const { viewer, order } = await createPaidOrder(app, { performance, seatIds: ["s4"] });
  await refundOrder(app, viewer, order);
  return performance;
}

describe("the performance report", () => {
  it("counts seats, tickets, attendance and revenue", async () => {
    const app = await createTestApp();
    await createPerformanceWithSales(app);

    expect((await getReport(app, "performances")).items).toMatchObject([
      { seatCount: 20, ticketCount: 3, invitationCount: 1, attendedCount: 1, revenueKzt: 10_000 },
    ]);
  });

  it("lists past performances from the latest", async () => {
    const app = await createTestApp();
    await createPerformance(app);
    await createPerformance(app, { id: "earlier", startsAt: new Date("2027-01-01T14:00:00Z") });
    await createPerformance(app, { id: "later", startsAt: new Date("2027-02-01T14:00:00Z") });

    expect((await getReport(app, "performances", { period: "past" })).items).toMatchObject([
      { id: "later" },
      { id: "earlier" },
    ]);
  });

  it("is empty without performances", async () => {
    expect(await getReport(await createTestApp(), "performances")).toEqual({ items: [], total: 0 });
  });
});

describe("tour planning", () => {
  it("sums the tickets and attendance of a show's performances in a city", async () => {
    const app = await createTestApp();
    const { showId, cityId } = await createPerformanceWithSales(app);
    await createPaidOrder(app, { performance: await createPerformance(app, { showId, cityId }) });

    expect((await getReport(app, "tour-planning")).items).toMatchObject([
      { ticketCount: 4, attendedCount: 1, nextStartsAt: "2027-03-11T15:00:00+05:00" },
    ]);
  });

  it("counts a Want as a wish only in a city without an upcoming performance", async () => {
    const app = await createTestApp();
    const { showId, cityId } = await createPerformance(app);
    const otherCity = await createCity(app, { name: { kk: "", ru: "", en: "Aktau" } });
    await castVote(app, { showId, cityId });
    await castVote(app, { showId, cityId: otherCity.id });

    expect((await getReport(app, "tour-planning")).items).toMatchObject([
      { cityName: "Aktau", wishCount: 1, score: 1, nextStartsAt: null },
      { cityName: "Almaty", wishCount: 0, score: 1 },
    ]);
  });

  it.each(["ticketCount", "attendedCount", "score"])("sorts by %s before paging", async (sort) => {
    const app = await createTestApp();
    await castVote(app, { showId: (await createShow(app)).id, cityId: (await createCity(app)).id });
    const { showId, cityId } = await createPerformanceWithSales(app);

    expect(await getReport(app, "tour-planning", { sort, perPage: 1 })).toMatchObject({
      items: [{ id: `${showId}:${cityId}`, ticketCount: 3 }],
      total: 2,
    });
  });

  it("omits a row whose only vote was withdrawn", async () => {
    const app = await createTestApp();
    const target = { showId: (await createShow(app)).id, cityId: (await createCity(app)).id };
    await withdrawVote(app, (await castVote(app, target)).viewer, target.showId);

    expect(await getReport(app, "tour-planning")).toEqual({ items: [], total: 0 });
  });

  it("gives an unpublished show no score", async () => {
    const app = await createTestApp();
    await castVote(app, await createPerformance(app));
    await app.db.update(shows).set({ published: false });

    expect((await getReport(app, "tour-planning")).items).toMatchObject([{ score: 0 }]);
  });

  it("filters by city and show", async () => {
    const app = await createTestApp();
    const { showId, cityId } = await createPerformance(app);
    await createPerformance(app, { showId });
    await createPerformance(app, { cityId, showId: (await createShow(app)).id });

    expect(await getReport(app, "tour-planning", { showId, cityId })).toMatchObject({
      items: [{ id: `${showId}:${cityId}`, nextStartsAt: expect.any(String) }],
      total: 1,
    });
  });
});

it.each([
  ["box_office", "sales", 200],
  ["box_office", "performances", 200],
  ["box_office", "ledger", 403],
  ["box_office", "ledger/totals", 403],
  ["box_office", "ledger/csv", 403],
  ["box_office", "tour-planning", 403],
  ["support", "sales", 403],
  ["scanner", "performances", 403],
] as const)("answers %s at %s with %i", async (role, path, expectedStatus) => {
  const app = await createTestApp();

  await app
    .request(await createStaff(app, role))
    .get(`/staff/reports/${path}`)
    .query(TEST_PERIOD)
    .expect(expectedStatus);
});
