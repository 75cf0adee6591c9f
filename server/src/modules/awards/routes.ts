import { defineRoute } from "../../http/defineRoute.ts";
import { createListSchema } from "../../http/schemas.ts";
import { findCurrentSeason } from "./readSeasons.ts";
import { awardSchema, viewerAwardSchema } from "./schemas.ts";
import { listViewerAwards } from "./viewerAwards.ts";

export const awardRoutes = [
  defineRoute({
    operationId: "getAward",
    summary: "The current season of the Audience Award, or null before the first",
    method: "get",
    path: "/award",
    access: "public",
    isCached: true,
    response: { status: 200, schema: awardSchema },
    handle: async ({ context: { db, clock }, locale }) => ({
      season: await findCurrentSeason(db, clock.now(), locale),
    }),
  }),
  defineRoute({
    operationId: "listMyAwards",
    summary: "Winners that the viewer voted for, the latest first",
    method: "get",
    path: "/me/awards",
    access: "viewer",
    response: { status: 200, schema: createListSchema(viewerAwardSchema) },
    handle: async ({ context, viewer, locale }) => ({
      items: await listViewerAwards(context.db, viewer.userId, locale),
    }),
  }),
];
