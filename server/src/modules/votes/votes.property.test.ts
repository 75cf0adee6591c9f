import fc from "fast-check";
import { expect, it } from "vitest";
import { checkInTicket, undoCheckIn } from "../../../test/checkIns.ts";
import { createTestApp, type TestApp } from "../../../test/createTestApp.ts";
import {
  createCity,
  createPerformance,
  createViewer,
  type TestPerformance,
  type TestViewer,
} from "../../../test/factories.ts";
import { createPaidOrder, getTickets } from "../../../test/purchases.ts";
import {
  castVote,
  getPoints,
  getVotes,
  getVoteTotals,
  refundOrder,
  withdrawVote,
} from "../../../test/votes.ts";
import type { Ticket } from "../orders/schemas.ts";

type Action = "vote" | "withdraw" | "purchase" | "checkIn" | "undo" | "refund";
type Step = { action: Action; viewerIndex: number; targetIndex: number };

/** `hasVote` and `hasEverVoted` are the only facts that the tickets do not determine. */
type ViewerModel = {
  viewer: TestViewer;
  hasVote: boolean;
  hasEverVoted: boolean;
  checkIns: { id: string }[];
};
type Scenario = { performances: TestPerformance[]; models: ViewerModel[]; soldSeatCount: number };

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  action: fc.constantFrom("vote", "withdraw", "purchase", "checkIn", "undo", "refund"),
  viewerIndex: fc.nat(1),
  targetIndex: fc.nat(5),
});

function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** One show in two cities, and two viewers. */
async function createScenario(app: TestApp): Promise<Scenario> {
  const first = await createPerformance(app);
  const { showId, hallId } = first;
  const second = await createPerformance(app, {
    showId,
    hallId,
    cityId: (await createCity(app)).id,
  });
  const viewers = [await createViewer(app), await createViewer(app)];
  return {
    performances: [first, second],
    models: viewers.map((viewer) => ({
      viewer,
      hasVote: false,
      hasEverVoted: false,
      checkIns: [],
    })),
    soldSeatCount: 0,
  };
}

/** Does nothing when the step has no target, such as an undo before any check-in. */
async function runStep(app: TestApp, scenario: Scenario, step: Step) {
  const model = selectItem(scenario.models, step.viewerIndex);
  const performance = selectItem(scenario.performances, step.targetIndex);
  if (!model || !performance) throw new Error("The scenario has no viewers or performances");
  const { viewer } = model;
  const tickets = await getTickets(app, viewer);
  const validTicket = selectItem(
    tickets.filter(({ status }) => status === "valid"),
    step.targetIndex,
  );

  if (step.action === "vote") {
    await castVote(app, performance, viewer);
    model.hasVote = true;
  } else if (step.action === "withdraw") {
    await withdrawVote(app, viewer, performance.showId);
    model.hasVote = false;
  } else if (step.action === "purchase" && scenario.soldSeatCount < 18) {
    const seatCount = step.targetIndex < 3 ? 1 : 2;
    const seatIds = Array.from({ length: seatCount }, () => `s${++scenario.soldSeatCount}`);
    await createPaidOrder(app, { viewer, performance, seatIds });
    model.hasVote = true;
  } else if (step.action === "checkIn" && validTicket) {
    model.checkIns.push(await checkInTicket(app, validTicket));
    model.hasVote = true;
  } else if (step.action === "undo") {
    const [checkIn] = model.checkIns.splice(step.targetIndex % model.checkIns.length, 1);
    if (checkIn) await undoCheckIn(app, checkIn);
  } else if (step.action === "refund" && validTicket) {
    const { orderId } = validTicket;
    const isUsed = tickets.some((ticket) => ticket.orderId === orderId && ticket.status === "used");
    if (!isUsed) await refundOrder(app, viewer, { id: orderId });
  }
  model.hasEverVoted ||= model.hasVote;
}

function deriveLevel(tickets: Ticket[]) {
  if (tickets.some(({ status }) => status === "used")) return { level: "attended", weight: 3 };
  if (tickets.some(({ status }) => status === "valid")) return { level: "with_ticket", weight: 2 };
  return { level: "want", weight: 1 };
}

function derivePoints(tickets: Ticket[], hasEverVoted: boolean) {
  const paidCount = tickets.filter(({ status }) => status !== "refunded").length;
  const attendedIds = new Set(
    tickets.filter(({ status }) => status === "used").map(({ performance }) => performance.id),
  );
  return (hasEverVoted ? 5 : 0) + 20 * paidCount + 30 * attendedIds.size;
}

async function expectDerivedState(app: TestApp, { models, performances }: Scenario) {
  const expectedScoreByCity: Record<string, number> = {};
  for (const { viewer, hasVote, hasEverVoted } of models) {
    const [tickets, votes, points] = await Promise.all([
      getTickets(app, viewer),
      getVotes(app, viewer),
      getPoints(app, viewer),
    ]);
    expect(votes).toMatchObject(hasVote ? [deriveLevel(tickets)] : []);
    expect(points).toBe(derivePoints(tickets, hasEverVoted));
    for (const { cityId, weight } of votes) {
      expectedScoreByCity[cityId] = (expectedScoreByCity[cityId] ?? 0) + weight;
    }
  }
  const totals = (await getVoteTotals(app)).filter(
    ({ showId }) => showId === performances[0]?.showId,
  );
  expect(Object.fromEntries(totals.map(({ cityId, score }) => [cityId, score]))).toEqual(
    expectedScoreByCity,
  );
}

it("keeps levels, points and totals equal to those derived from the tickets", async () => {
  const app = await createTestApp();

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }), async (steps) => {
      const scenario = await createScenario(app);
      for (const step of steps) {
        await runStep(app, scenario, step);
        await expectDerivedState(app, scenario);
      }
    }),
    { seed: 2027, numRuns: 10, endOnFailure: true },
  );
}, 120_000);
