import { and, desc, eq, inArray, isNull, notInArray, or } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { authorBlocks, posts } from "../../db/schema/discussions.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { type CursorQuery, formatCursor, isOlderThanCursor } from "../../http/cursor.ts";
import type { Locale } from "../../lib/locale.ts";
import { getPublishedShow } from "../catalog/shows.ts";
import { authorColumns, type AuthorProfile, describeAuthor } from "./describeAuthor.ts";
import type { Post, PostPage } from "./schemas.ts";

export type PostRow = typeof posts.$inferSelect;

/** `userId` is null for a guest. */
type Reader = { userId: string | null; locale: Locale };

export function serializePost(post: PostRow, author: AuthorProfile | null, reader: Reader): Post {
  return {
    id: post.id,
    showId: post.showId,
    ...describeAuthor(author, reader.locale),
    text: post.text,
    createdAt: post.createdAt.toISOString(),
    isOwn: reader.userId !== null && post.userId === reader.userId,
  };
}

async function listBlockedAuthorIds(db: Queryable, userId: string): Promise<string[]> {
  const blocks = await db.select().from(authorBlocks).where(eq(authorBlocks.userId, userId));
  return blocks.map(({ authorId }) => authorId);
}

/** One page of a show's thread, newest first, without hidden posts and blocked authors. */
export async function listPosts(
  db: Queryable,
  { showId, cursor, limit, reader }: CursorQuery & { showId: string; reader: Reader },
): Promise<PostPage> {
  await getPublishedShow(db, showId);
  const blockedIds = reader.userId ? await listBlockedAuthorIds(db, reader.userId) : [];
  const isInThread = and(eq(posts.showId, showId), eq(posts.hidden, false));

  const rows = await db
    .select({ post: posts, author: authorColumns })
    .from(posts, { forceIndex: "posts_thread" })
    .leftJoin(profiles, eq(profiles.userId, posts.userId))
    .where(
      and(
        isInThread,
        or(isNull(posts.userId), notInArray(posts.userId, blockedIds)),
        cursor ? isOlderThanCursor(posts, cursor) : undefined,
      ),
    )
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(limit + 1);
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);

  // Two counts, so that the large one reads only the index and not every post's author.
  const postCount = await db.$count(posts, isInThread);
  const blockedPostCount = await db.$count(
    posts,
    and(isInThread, inArray(posts.userId, blockedIds)),
  );
  return {
    items: pageRows.map(({ post, author }) => serializePost(post, author, reader)),
    total: postCount - blockedPostCount,
    nextCursor: lastRow && rows.length > limit ? formatCursor(lastRow.post) : null,
  };
}
