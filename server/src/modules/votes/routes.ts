import { z } from "zod";
import { runTransaction } from "../../db/transaction.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { createListSchema, idSchema } from "../../http/schemas.ts";
import { voteInputSchema, voteSchema, voteTotalSchema } from "./schemas.ts";
import { castVote, listVotesOfViewer, withdrawVote } from "./viewerVotes.ts";
import { listVoteTotals } from "./voteTotals.ts";

const TOTALS_PATH = "/votes/totals";

export const voteRoutes = [
  defineRoute({
    operationId: "listVoteTotals",
    summary: "Vote totals of published shows, by show and city",
    method: "get",
    path: TOTALS_PATH,
    access: "public",
    isCached: true,
    response: { status: 200, schema: createListSchema(voteTotalSchema) },
    handle: async ({ context: { db, clock } }) => ({
      items: await listVoteTotals(db, clock.now()),
    }),
  }),
  defineRoute({
    operationId: "listMyVotes",
    summary: "The viewer's votes for published shows, the latest first",
    method: "get",
    path: "/me/votes",
    access: "viewer",
    response: { status: 200, schema: createListSchema(voteSchema) },
    handle: async ({ context, viewer }) => ({
      items: await listVotesOfViewer(context.db, viewer.userId),
    }),
  }),
  defineRoute({
    operationId: "castVote",
    summary: "Vote for a show; the level comes from the viewer's tickets",
    method: "put",
    path: "/votes",
    access: "viewer",
    body: voteInputSchema,
    invalidates: [TOTALS_PATH],
    response: { status: 200, schema: voteSchema },
    handle: ({ context: { db, clock }, viewer, body }) =>
      runTransaction(db, (tx) =>
        castVote(tx, { ...body, userId: viewer.userId, now: clock.now() }),
      ),
  }),
  defineRoute({
    operationId: "withdrawVote",
    summary: "Withdraw the viewer's vote for a show",
    method: "delete",
    path: "/votes/:showId",
    access: "viewer",
    params: z.object({ showId: idSchema }),
    invalidates: [TOTALS_PATH],
    response: { status: 204 },
    handle: ({ context, viewer, params }) =>
      runTransaction(context.db, (tx) =>
        withdrawVote(tx, { userId: viewer.userId, showId: params.showId }),
      ),
  }),
];
