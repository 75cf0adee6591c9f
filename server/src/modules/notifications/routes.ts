import { cursorQuerySchema } from "../../http/cursor.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { listNotifications, markNotificationsRead } from "./inbox.ts";
import { registerDevice } from "./registerDevice.ts";
import { deviceInputSchema, notificationPageSchema, readInputSchema } from "./schemas.ts";

export const notificationRoutes = [
  defineRoute({
    operationId: "listNotifications",
    summary: "A page of the viewer's inbox, newest first",
    method: "get",
    path: "/me/notifications",
    access: "viewer",
    query: cursorQuerySchema,
    response: { status: 200, schema: notificationPageSchema },
    handle: ({ context, viewer, query, locale }) =>
      listNotifications(context.db, { ...query, userId: viewer.userId, locale }),
  }),
  defineRoute({
    operationId: "markNotificationsRead",
    summary: "Mark some or all of the viewer's notifications as read",
    method: "post",
    path: "/me/notifications/read",
    access: "viewer",
    body: readInputSchema,
    response: { status: 204 },
    handle: ({ context: { db, clock }, viewer, body }) =>
      markNotificationsRead(db, { ...body, userId: viewer.userId, now: clock.now() }),
  }),
  defineRoute({
    operationId: "registerDevice",
    summary: "Register the phone of this session, until sign-out",
    method: "put",
    path: "/me/device",
    access: "viewer",
    body: deviceInputSchema,
    response: { status: 204 },
    handle: ({ context: { db, clock }, viewer, body }) =>
      registerDevice(db, { ...viewer, ...body, now: clock.now() }),
  }),
];
