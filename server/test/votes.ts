import type { Vote, VoteTotal } from "../src/modules/votes/schemas.ts";
import type { TestApp } from "./createTestApp.ts";
import { createViewer, type TestViewer } from "./factories.ts";

type Target = { showId: string; cityId: string };

/** Votes through the API, as a new viewer unless given one. */
export async function castVote(app: TestApp, { showId, cityId }: Target, viewer?: TestViewer) {
  const voter = viewer ?? (await createViewer(app));
  const response = await app.request(voter).put("/votes").send({ showId, cityId }).expect(200);
  return { viewer: voter, vote: response.body as Vote };
}

export async function withdrawVote(app: TestApp, viewer: TestViewer, showId: string) {
  await app.request(viewer).delete(`/votes/${showId}`).expect(204);
}

export async function getVotes(app: TestApp, viewer: TestViewer): Promise<Vote[]> {
  return (await app.request(viewer).get("/me/votes").expect(200)).body.items;
}

export async function getVoteTotals(app: TestApp): Promise<VoteTotal[]> {
  return (await app.request().get("/votes/totals").expect(200)).body.items;
}

export async function getPoints(app: TestApp, viewer: TestViewer): Promise<number> {
  return (await app.request(viewer).get("/me").expect(200)).body.points;
}

/** Requests a refund and lets it complete. */
export async function refundOrder(app: TestApp, viewer: TestViewer, order: { id: string }) {
  await app.request(viewer).post(`/orders/${order.id}/refund`).expect(200);
  await app.runBackgroundWork();
}
