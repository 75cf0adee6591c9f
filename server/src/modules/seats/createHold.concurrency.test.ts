import { describe, expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";
import { createPerformance, createViewer } from "../../../test/factories.ts";
import { runOnInstances } from "../../../test/instances.ts";
import { getSeatStates } from "../../../test/purchases.ts";
import { holds, performanceSeats } from "../../db/schema/seats.ts";
import { createHold } from "./createHold.ts";

async function createRequests(seatIdsByRequest: string[][]) {
  const app = await createTestApp();
  const performance = await createPerformance(app);
  const requests = await Promise.all(
    seatIdsByRequest.map(async (seatIds) => ({
      userId: (await createViewer(app)).userId,
      performanceId: performance.id,
      seatIds,
    })),
  );
  const sendBatch = () =>
    Promise.all(
      requests.map((request) => createHold(app.context, request).catch((error) => error)),
    );
  return { app, performance, requests, sendBatch };
}

describe("holds in one batch", () => {
  it("marks each seat with its own hold, viewer and expiry", async () => {
    const { app, sendBatch } = await createRequests([["s3", "s1"], ["s2"]]);

    const [first, second] = await sendBatch();

    const seats = await app.db.select().from(performanceSeats).orderBy(performanceSeats.seatId);
    expect(seats.filter((seat) => seat.state === "held")).toMatchObject(
      [first, second, first].map((hold) => ({
        holdId: hold.id,
        holdUserId: hold.userId,
        holdExpiresAt: hold.expiresAt,
      })),
    );
  });

  it("refuses the later of two requests for one seat", async () => {
    const { sendBatch } = await createRequests([["s1"], ["s1", "s2"]]);
    expect(await sendBatch()).toMatchObject([{ totalKzt: 5000 }, { details: { seatIds: ["s1"] } }]);
  });

  it("leaves the free seats of a refused request to the next one", async () => {
    const { sendBatch } = await createRequests([["s1"], ["s1", "s2"], ["s2"]]);
    expect((await sendBatch())[2]).toMatchObject({ seats: [{ seatId: "s2" }] });
  });

  it("stores the other holds when one names an unknown seat", async () => {
    const { app, performance, sendBatch } = await createRequests([["s1", "unknown"], ["s2"]]);
    await sendBatch();
    expect(await getSeatStates(app, performance)).toEqual({ s2: "held" });
  });
});

describe("holds on several instances", () => {
  it("gives a seat to one viewer", async () => {
    const { app, requests } = await createRequests(Array(4).fill(["s1"]));
    await runOnInstances(app, (context, index) => createHold(context, requests[index]!));
    expect(await app.db.$count(holds)).toBe(1);
  });

  it("leaves a viewer one hold", async () => {
    const { app, performance, requests } = await createRequests([[]]);
    await runOnInstances(app, (context, index) =>
      createHold(context, { ...requests[0]!, seatIds: [`s${index + 1}`] }),
    );
    expect(Object.keys(await getSeatStates(app, performance))).toHaveLength(1);
  });
});
