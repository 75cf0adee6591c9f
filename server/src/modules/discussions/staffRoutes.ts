import { defineRoute } from "../../http/defineRoute.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { cappedTotalShape } from "../../lib/cappedTotal.ts";
import { dismissReports, setPostHidden, setPostingSuspended } from "./moderate.ts";
import { listModeratedPosts, listSuspensions } from "./moderationQueue.ts";
import { moderatedPostQuerySchema, moderatedPostSchema, suspensionSchema } from "./schemas.ts";

const moderatorRoles = ["admin", "support"] as const;

export const moderationRoutes = [
  defineRoute({
    operationId: "listModeratedPosts",
    summary: "Posts with their authors and open reports, searched by text",
    method: "get",
    path: "/staff/posts",
    access: moderatorRoles,
    query: moderatedPostQuerySchema,
    response: {
      status: 200,
      schema: createPageSchema(moderatedPostSchema).extend(cappedTotalShape),
    },
    handle: ({ context, query }) => listModeratedPosts(context.db, query),
  }),
  defineRoute({
    operationId: "hidePost",
    summary: "Hide a post and resolve its reports",
    method: "post",
    path: "/staff/posts/:id/hide",
    access: moderatorRoles,
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, staff, params }) =>
      setPostHidden(context, { staffId: staff.id, postId: params.id, hidden: true }),
  }),
  defineRoute({
    operationId: "restorePost",
    summary: "Show a hidden post again",
    method: "post",
    path: "/staff/posts/:id/restore",
    access: moderatorRoles,
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, staff, params }) =>
      setPostHidden(context, { staffId: staff.id, postId: params.id, hidden: false }),
  }),
  defineRoute({
    operationId: "dismissPostReports",
    summary: "Resolve a post's reports and keep the post",
    method: "post",
    path: "/staff/posts/:id/dismiss-reports",
    access: moderatorRoles,
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, staff, params }) =>
      dismissReports(context, { staffId: staff.id, postId: params.id }),
  }),
  defineRoute({
    operationId: "listPostingSuspensions",
    summary: "Viewers whose posting is suspended, searched by name or e-mail address",
    method: "get",
    path: "/staff/posting-suspensions",
    access: moderatorRoles,
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(suspensionSchema) },
    handle: ({ context, query }) => listSuspensions(context.db, query),
  }),
  defineRoute({
    operationId: "suspendPosting",
    summary: "Stop the viewer with this userId from posting",
    method: "put",
    path: "/staff/posting-suspensions/:id",
    access: moderatorRoles,
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, staff, params }) =>
      setPostingSuspended(context, { staffId: staff.id, userId: params.id, isSuspended: true }),
  }),
  defineRoute({
    operationId: "resumePosting",
    summary: "Let the viewer with this userId post again",
    method: "delete",
    path: "/staff/posting-suspensions/:id",
    access: moderatorRoles,
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, staff, params }) =>
      setPostingSuspended(context, { staffId: staff.id, userId: params.id, isSuspended: false }),
  }),
];
