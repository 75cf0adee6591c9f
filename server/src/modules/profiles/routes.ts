import { defineRoute } from "../../http/defineRoute.ts";
import { getProfile, updateProfile } from "./profiles.ts";
import { profileChangesSchema, profileSchema } from "./schemas.ts";

export const profileRoutes = [
  defineRoute({
    operationId: "getProfile",
    summary: "The viewer's profile",
    method: "get",
    path: "/me",
    access: "viewer",
    response: { status: 200, schema: profileSchema },
    handle: ({ context, viewer }) => getProfile(context.db, viewer.userId),
  }),
  defineRoute({
    operationId: "updateProfile",
    summary: "Change the given fields of the viewer's profile",
    method: "patch",
    path: "/me",
    access: "viewer",
    body: profileChangesSchema,
    response: { status: 200, schema: profileSchema },
    async handle({ context, viewer, body }) {
      await updateProfile(context.db, viewer.userId, body);
      return getProfile(context.db, viewer.userId);
    },
  }),
];
