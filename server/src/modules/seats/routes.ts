import { defineRoute } from "../../http/defineRoute.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { getPublishedPerformanceDetails } from "../catalog/performanceDetails.ts";
import { createHold } from "./createHold.ts";
import { releaseHold } from "./holds.ts";
import { holdRequestSchema, holdSchema, seatStateSchema } from "./schemas.ts";
import { getSeatIds, listSeatStates } from "./seatStates.ts";

export const seatRoutes = [
  defineRoute({
    operationId: "listSeatStates",
    summary: "The seats that are not free, at most one second stale",
    method: "get",
    path: "/performances/:id/seats",
    access: "public",
    isCached: true,
    params: idParamsSchema,
    response: { status: 200, schema: createListSchema(seatStateSchema) },
    async handle({ context: { db, clock }, params }) {
      await getPublishedPerformanceDetails(db, params.id);
      return { items: await listSeatStates(db, params.id, clock.now()) };
    },
  }),
  defineRoute({
    operationId: "createHold",
    summary: "Hold one to six seats for ten minutes; 409 seat_unavailable names the taken seatIds",
    method: "post",
    path: "/holds",
    access: "viewer",
    body: holdRequestSchema,
    response: { status: 201, schema: holdSchema },
    async handle({ context, viewer, body }) {
      const hold = await createHold(context, { ...body, userId: viewer.userId });
      return { ...hold, seatIds: getSeatIds(hold), expiresAt: hold.expiresAt.toISOString() };
    },
  }),
  defineRoute({
    operationId: "releaseHold",
    summary: "Give up a hold",
    method: "delete",
    path: "/holds/:id",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, viewer, params }) =>
      releaseHold(context, { userId: viewer.userId, holdId: params.id }),
  }),
];
