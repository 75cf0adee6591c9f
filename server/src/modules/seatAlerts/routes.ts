import { defineRoute } from "../../http/defineRoute.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { seatAlertSchema } from "./schemas.ts";
import { createSeatAlert, deleteSeatAlert, listSeatAlerts } from "./subscriptions.ts";

export const seatAlertRoutes = [
  defineRoute({
    operationId: "listSeatAlerts",
    summary: "The sold-out performances that the viewer waits for",
    method: "get",
    path: "/me/seat-alerts",
    access: "viewer",
    response: { status: 200, schema: createListSchema(seatAlertSchema) },
    handle: async ({ context, viewer }) => ({
      items: await listSeatAlerts(context.db, viewer.userId),
    }),
  }),
  defineRoute({
    operationId: "createSeatAlert",
    summary: "Ask for one notice when a sold-out performance has seats again",
    method: "put",
    path: "/performances/:id/seat-alert",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, viewer, params }) =>
      createSeatAlert(context, { userId: viewer.userId, performanceId: params.id }),
  }),
  defineRoute({
    operationId: "deleteSeatAlert",
    summary: "Turn off a sold-out alert",
    method: "delete",
    path: "/performances/:id/seat-alert",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 204 },
    async handle({ context, viewer, params }) {
      await deleteSeatAlert(context.db, { userId: viewer.userId, performanceId: params.id });
    },
  }),
];
