import type {
  AuthorBlock,
  Post,
  PostInput,
  PostingStatus,
  PostPage,
} from "@/lib/api/generated/types.gen";
import { createPost } from "../fixtures/posts";
import { definePublicRoute, defineViewerRoute } from "../route";

const DEFAULT_PAGE_SIZE = 20;

// A block has the id of the post that led to it, and hides only that post.
export const postRoutes = [
  definePublicRoute<PostPage>("GET /shows/:id/posts", ({ params, query }, state) => {
    const posts = state.posts.filter(
      (post) => post.showId === params.id && !state.authorBlocks.some(({ id }) => id === post.id),
    );
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
    const nextCursor = endIndex < posts.length ? String(endIndex) : null;
    return { body: { items: posts.slice(startIndex, endIndex), total: posts.length, nextCursor } };
  }),

  defineViewerRoute<Post, PostInput>("POST /shows/:id/posts", ({ params, body }, state) => {
    const createdAt = new Date().toISOString();
    const post = createPost({ ...body, showId: params.id, isOwn: true, createdAt });
    state.posts.unshift(post);
    return { status: 201, body: post };
  }),

  defineViewerRoute("DELETE /posts/:id", ({ params }, state) => {
    state.posts = state.posts.filter(({ id }) => id !== params.id);
    return {};
  }),

  defineViewerRoute("POST /posts/:id/report", () => ({})),

  defineViewerRoute("POST /posts/:id/block-author", ({ params }, state) => {
    const post = state.posts.find(({ id }) => id === params.id);
    if (post) state.authorBlocks.unshift({ ...post, postText: post.text });
    return {};
  }),

  defineViewerRoute<{ items: AuthorBlock[] }>("GET /me/author-blocks", (_request, state) => ({
    body: { items: state.authorBlocks },
  })),

  defineViewerRoute("DELETE /me/author-blocks/:id", ({ params }, state) => {
    state.authorBlocks = state.authorBlocks.filter(({ id }) => id !== params.id);
    return {};
  }),

  defineViewerRoute<PostingStatus>("GET /me/posting", (_request, state) => ({
    body: state.postingStatus,
  })),

  defineViewerRoute<PostingStatus>("POST /me/posting/accept-rules", (_request, state) => {
    state.postingStatus.hasAcceptedRules = true;
    return { body: state.postingStatus };
  }),
];
