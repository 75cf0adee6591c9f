import { cursorQuerySchema } from "../../http/cursor.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { createListSchema, idParamsSchema } from "../../http/schemas.ts";
import { acceptPostingRules, getPostingStatus } from "./postAuthors.ts";
import { listPosts } from "./readPosts.ts";
import {
  blockPostAuthor,
  deleteAuthorBlock,
  listAuthorBlocks,
  reportPost,
} from "./reportsAndBlocks.ts";
import {
  authorBlockSchema,
  postingStatusSchema,
  postInputSchema,
  postPageSchema,
  postSchema,
} from "./schemas.ts";
import { createPost, deleteOwnPost } from "./writePosts.ts";

export const discussionRoutes = [
  defineRoute({
    operationId: "listPosts",
    summary: "A page of a show's discussion, newest first",
    method: "get",
    path: "/shows/:id/posts",
    access: "optionalViewer",
    params: idParamsSchema,
    query: cursorQuerySchema,
    response: { status: 200, schema: postPageSchema },
    handle: ({ context, viewer, params, query, locale }) =>
      listPosts(context.db, {
        ...query,
        showId: params.id,
        reader: { userId: viewer?.userId ?? null, locale },
      }),
  }),
  defineRoute({
    operationId: "createPost",
    summary: "Post in a show's discussion",
    method: "post",
    path: "/shows/:id/posts",
    access: "viewer",
    params: idParamsSchema,
    body: postInputSchema,
    response: { status: 201, schema: postSchema },
    handle: ({ context, viewer, params, body, locale }) =>
      createPost(context, { ...body, showId: params.id, userId: viewer.userId, locale }),
  }),
  defineRoute({
    operationId: "deletePost",
    summary: "Delete the viewer's own post",
    method: "delete",
    path: "/posts/:id",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, viewer, params }) => deleteOwnPost(context.db, viewer.userId, params.id),
  }),
  defineRoute({
    operationId: "reportPost",
    summary: "Report a post to the moderators",
    method: "post",
    path: "/posts/:id/report",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, viewer, params }) =>
      reportPost(context, { userId: viewer.userId, postId: params.id }),
  }),
  defineRoute({
    operationId: "blockPostAuthor",
    summary: "Hide every post of this post's author from the viewer",
    method: "post",
    path: "/posts/:id/block-author",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, viewer, params }) =>
      blockPostAuthor(context, { userId: viewer.userId, postId: params.id }),
  }),
  defineRoute({
    operationId: "listAuthorBlocks",
    summary: "The authors that the viewer has blocked",
    method: "get",
    path: "/me/author-blocks",
    access: "viewer",
    response: { status: 200, schema: createListSchema(authorBlockSchema) },
    handle: async ({ context, viewer, locale }) => ({
      items: await listAuthorBlocks(context.db, viewer.userId, locale),
    }),
  }),
  defineRoute({
    operationId: "deleteAuthorBlock",
    summary: "Unblock an author",
    method: "delete",
    path: "/me/author-blocks/:id",
    access: "viewer",
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ context, viewer, params }) =>
      deleteAuthorBlock(context.db, viewer.userId, params.id),
  }),
  defineRoute({
    operationId: "getPostingStatus",
    summary: "Whether the viewer has accepted the posting rules or is suspended",
    method: "get",
    path: "/me/posting",
    access: "viewer",
    response: { status: 200, schema: postingStatusSchema },
    handle: ({ context, viewer }) => getPostingStatus(context.db, viewer.userId),
  }),
  defineRoute({
    operationId: "acceptPostingRules",
    summary: "Record that the viewer accepts the posting rules",
    method: "post",
    path: "/me/posting/accept-rules",
    access: "viewer",
    response: { status: 200, schema: postingStatusSchema },
    async handle({ context, viewer }) {
      await acceptPostingRules(context, viewer.userId);
      return getPostingStatus(context.db, viewer.userId);
    },
  }),
];
