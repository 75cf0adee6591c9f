import { defineRoute } from "../../http/defineRoute.ts";
import { createListSchema } from "../../http/schemas.ts";
import { getBadgeProgress } from "./badges.ts";
import { listPointsEntries } from "./pointsHistory.ts";
import { badgeProgressSchema, pointsEntrySchema } from "./schemas.ts";

export const rewardRoutes = [
  defineRoute({
    operationId: "listMyPointsEntries",
    summary: "The viewer's points ledger, the latest entry first",
    method: "get",
    path: "/me/points",
    access: "viewer",
    response: { status: 200, schema: createListSchema(pointsEntrySchema) },
    handle: async ({ context, viewer, locale }) => ({
      items: await listPointsEntries(context.db, viewer.userId, locale),
    }),
  }),
  defineRoute({
    operationId: "listMyBadges",
    summary: "Every badge with the viewer's progress",
    method: "get",
    path: "/me/badges",
    access: "viewer",
    response: { status: 200, schema: createListSchema(badgeProgressSchema) },
    handle: async ({ context, viewer }) => ({
      items: await getBadgeProgress(context.db, viewer.userId),
    }),
  }),
];
