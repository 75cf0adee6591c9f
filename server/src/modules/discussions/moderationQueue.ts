import { and, eq, inArray, isNotNull, isNull, or } from "drizzle-orm";
import type { Queryable } from "../../db/client.ts";
import { shows } from "../../db/schema/catalog.ts";
import { postAuthors, postReports, posts } from "../../db/schema/discussions.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { requireFound } from "../../http/errors.ts";
import {
  containsText,
  getPageOffset,
  getPageOrder,
  type PageQuery,
} from "../../http/pagination.ts";
import { type CappedPage, countCappedTotal, deriveTotal } from "../../lib/cappedTotal.ts";
import type { ModeratedPost, ModeratedPostQuery, Suspension } from "./schemas.ts";

const contactColumns = { email: profiles.email, displayName: profiles.displayName };
const isReportOpen = isNull(postReports.resolvedAt);

export async function listModeratedPosts(
  db: Queryable,
  query: ModeratedPostQuery,
): Promise<CappedPage<ModeratedPost>> {
  const reportedIds = db.select({ id: postReports.postId }).from(postReports).where(isReportOpen);
  const conditionByState = {
    reported: inArray(posts.id, reportedIds),
    hidden: eq(posts.hidden, true),
    all: undefined,
  };
  const condition = and(
    conditionByState[query.state],
    query.showId ? eq(posts.showId, query.showId) : undefined,
    query.userId ? eq(posts.userId, query.userId) : undefined,
    query.q ? containsText(posts.text, query.q) : undefined,
  );
  const order = [
    getPageOrder(query, { createdAt: posts.createdAt }),
    getPageOrder(query, { id: posts.id }),
  ];
  // The page is chosen before the joins: joining first took 2 s at 200,000 posts.
  const page = db
    .select({ id: posts.id })
    // A rare text is four times slower to find in the order of that index than by a table scan.
    .from(posts, { ignoreIndex: query.q ? ["posts_created_at"] : [] })
    .where(condition)
    .orderBy(...order)
    .limit(query.perPage)
    .offset(getPageOffset(query))
    .as("page");
  const openReportCount = db.$count(
    postReports,
    and(eq(postReports.postId, posts.id), isReportOpen),
  );
  const rows = await db
    .select({
      post: posts,
      showTitle: shows.title,
      author: { userId: profiles.userId, ...contactColumns },
      suspendedAt: postAuthors.suspendedAt,
      openReportCount,
    })
    .from(page)
    .innerJoin(posts, eq(posts.id, page.id))
    .innerJoin(shows, eq(shows.id, posts.showId))
    .leftJoin(profiles, eq(profiles.userId, posts.userId))
    .leftJoin(postAuthors, eq(postAuthors.userId, posts.userId))
    .orderBy(...order);
  const total =
    deriveTotal(query, rows.length) ??
    (await countCappedTotal(db, query, { table: posts, condition }));
  return {
    items: rows.map(({ post, author, suspendedAt, ...details }) => ({
      ...post,
      ...details,
      author: author && { ...author, isSuspended: suspendedAt !== null },
      createdAt: post.createdAt.toISOString(),
    })),
    ...total,
  };
}

export async function listSuspensions(
  db: Queryable,
  query: PageQuery,
): Promise<{ items: Suspension[]; total: number }> {
  const { q } = query;
  const condition = and(
    isNotNull(postAuthors.suspendedAt),
    q
      ? or(containsText(profiles.email, q.toLowerCase()), containsText(profiles.displayName, q))
      : undefined,
  );
  const rows = await db
    .select({ id: postAuthors.userId, ...contactColumns, suspendedAt: postAuthors.suspendedAt })
    .from(postAuthors)
    .innerJoin(profiles, eq(profiles.userId, postAuthors.userId))
    .where(condition)
    .orderBy(getPageOrder(query, { suspendedAt: postAuthors.suspendedAt }), postAuthors.userId)
    .limit(query.perPage)
    .offset(getPageOffset(query));
  const matches = db
    .select({ id: postAuthors.userId })
    .from(postAuthors)
    .innerJoin(profiles, eq(profiles.userId, postAuthors.userId))
    .where(condition)
    .as("matches");
  return {
    items: rows.map((row) => ({
      ...row,
      suspendedAt: requireFound(row.suspendedAt).toISOString(),
    })),
    total: deriveTotal(query, rows.length)?.total ?? (await db.$count(matches)),
  };
}
